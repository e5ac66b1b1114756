import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { useRunState } from '@/hooks/use-stores';
import type { Size } from '@/layout/size';
import { fitParagraph } from '@/layout/text-fit';
import { IntervalClock, PauseClock } from './clocks';
import { runNotice, storageNotice } from './notices';

const NOTICE_SIZE = 22;
const SIDE_PADDING = 8;

/** Always there and always the same size, so that a warning moves nothing and covers nothing. */
export function StatusStrip({ isHinting }: { isHinting: boolean }) {
    const [room, setRoom] = useState<Size | null>(null);
    return (
        <View
            testID="status"
            style={styles.strip}
            onLayout={({ nativeEvent: { layout } }) => {
                // A covered screen has no size in a browser.
                if (layout.width > 0) setRoom(layout);
            }}
        >
            {room && <Status room={room} isHinting={isHinting} />}
        </View>
    );
}

function Status({ room, isHinting }: { room: Size; isHinting: boolean }) {
    const phase = useRunState((state) => state.phase);
    const ofRun = useRunState(runNotice);
    const ofStorage = useRunState(storageNotice);
    const second = isHinting ? 'workout:holdToStop' : ofStorage;
    if (ofRun || second)
        return <Banner room={room} notices={[ofRun, second].filter((key) => key !== null)} />;
    if (phase === 'running') return <IntervalClock room={room} />;
    return phase === 'paused' && <PauseClock room={room} />;
}

function Banner({ room, notices }: { room: Size; notices: ParseKeys[] }) {
    const { t } = useTranslation();
    const box = { width: room.width - 2 * SIDE_PADDING, height: room.height / notices.length };
    return (
        <View role="alert" aria-live="polite" style={styles.banner}>
            {notices.map((key) => (
                <FittedLine key={key} color="warning" {...fitParagraph(t(key), box, NOTICE_SIZE)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: {
        flex: 1,
        marginHorizontal: theme.gap(2),
        // A browser then lays out and paints only the strip when its clock ticks.
        _web: { contain: 'strict' },
    },
    banner: {
        flex: 1,
        justifyContent: 'center',
        borderRadius: theme.gap(4),
        backgroundColor: theme.colors.onFill,
    },
}));
