import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import type { Metric } from '@/format/metric-table';
import { VALUE_LEADING, widthInEms } from '@/layout/text-fit';
import { scriptOf } from '@/model/scripts';
import { sum } from '@/running/statistics';
import { LiveText } from '../use-live';

/** Small words, or what the runner reads from a metre. With `live`, `figure` is only its shape. */
export type NotePart = string | { figure: string; live?: Metric; spoken?: string };

export interface NoteRoom {
    width: number;
    noteSize: number;
}

const WORDS_SHARE = 0.72;
const SPACE_EMS = 0.22;
/** Before it shrinks further than this, a note turns to a shorter wording. */
const LEAST_SHARE = 0.85;

const emsOf = (parts: NotePart[]) =>
    SPACE_EMS * (parts.length - 1) +
    sum(
        parts.map((part) =>
            typeof part === 'string' ? widthInEms(part) * WORDS_SHARE : widthInEms(part.figure),
        ),
    );

/** The line under a value, in the first of its wordings that fits. */
export function NoteLine({ wordings, width, noteSize }: NoteRoom & { wordings: NotePart[][] }) {
    const fits = (parts: NotePart[]) => emsOf(parts) * noteSize * LEAST_SHARE <= width;
    const parts = wordings.find(fits) ?? wordings.at(-1) ?? [];
    const size = Math.min(noteSize, width / emsOf(parts));
    return (
        <View testID="note" style={[styles.line, { gap: size * SPACE_EMS }]}>
            {parts.map((part, index) =>
                typeof part === 'string' ? (
                    <FittedLine
                        key={index}
                        text={part}
                        fontSize={size * WORDS_SHARE}
                        color="muted"
                    />
                ) : (
                    <FittedLine
                        key={index}
                        text={part.figure}
                        fontSize={size}
                        weight="heavy"
                        leading={VALUE_LEADING[scriptOf(part.figure)]}
                        role={part.spoken ? 'img' : undefined}
                        aria-label={part.spoken}
                    >
                        {part.live && <LiveText metric={part.live} />}
                    </FittedLine>
                ),
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
