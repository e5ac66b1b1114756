import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/primitives/icon';
import { RunCard, openSummary } from '@/components/run-card';
import type { ListedRun } from '@/db/run-reads';
import { runName } from '@/format/run-name';

interface SwipeableRunProps {
    run: ListedRun;
    onDelete: (run: ListedRun) => void;
}

/** A swipe to the left asks to delete the run, and the row springs back behind the question. */
export function SwipeableRun({ run, onDelete }: SwipeableRunProps) {
    const { t } = useTranslation();
    const row = useRef<SwipeableMethods>(null);
    // A mouse ends its drag with a click, which must not open the run.
    const isSwiping = useRef(false);
    return (
        <View style={styles.row}>
            <Swipeable
                ref={row}
                overshootRight={false}
                renderRightActions={() => (
                    <View style={styles.bin}>
                        <Icon icon={Trash2} color="danger" size={24} />
                    </View>
                )}
                onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
                onSwipeableClose={() => (isSwiping.current = false)}
                onSwipeableWillOpen={() => {
                    row.current?.close();
                    onDelete(run);
                }}
            >
                <RunCard
                    run={run}
                    onPress={() => isSwiping.current || openSummary(run.id)}
                    accessibilityActions={[
                        {
                            name: 'delete',
                            label: t('history:deleteNamed', { name: runName(run, t) }),
                        },
                    ]}
                    onAccessibilityAction={() => onDelete(run)}
                />
            </Swipeable>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { paddingBottom: theme.gap(3) },
    bin: { width: theme.gap(22), alignItems: 'center', justifyContent: 'center' },
}));
