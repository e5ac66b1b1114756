import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { useRunState } from '@/hooks/use-stores';
import type { Size } from '@/layout/size';
import type { RunState } from '@/stores/run-store';
import { fitParagraph } from '@/layout/text-fit';

const TEXT_SIZE = { quiet: 14, loud: 22 };
const SIDE_PADDING = 8;

/** The most pressing thing to say. */
function statusOf({ phase, view, writeFault }: RunState, isHinting: boolean) {
    if (isHinting) return 'holdToStop';
    if (writeFault) return writeFault === 'full' ? 'writeFault.full' : 'writeFault.other';
    if (phase === 'paused') return 'paused';
    if (phase !== 'running') return 'saving';
    return view?.isPodLost ? 'podLost' : 'recording';
}

/** Always there and always the same size, so that a warning moves nothing and covers nothing. */
export function StatusLine({ isHinting }: { isHinting: boolean }) {
    const { t } = useTranslation();
    const status = useRunState((state) => statusOf(state, isHinting));
    const [room, setRoom] = useState<Size | null>(null);
    const isQuiet = status === 'recording' || status === 'saving';
    const box = room && { width: room.width - 2 * SIDE_PADDING, height: room.height };
    return (
        <View
            testID="status"
            aria-live="polite"
            style={[styles.line, !isQuiet && styles.loud]}
            onLayout={({ nativeEvent: { layout } }) => setRoom(layout)}
        >
            {box && (
                <FittedLine
                    color={isQuiet ? 'onFill' : 'warning'}
                    {...fitParagraph(
                        t(`workout:${status}`),
                        box,
                        isQuiet ? TEXT_SIZE.quiet : TEXT_SIZE.loud,
                    )}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    line: {
        flex: 1,
        marginHorizontal: theme.gap(2),
        justifyContent: 'center',
        borderRadius: theme.gap(4),
    },
    loud: { backgroundColor: theme.colors.onFill },
}));
