import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useRunsInNoBackup } from '@/hooks/use-backup';
import { REMIND_FROM_RUNS } from '@/model/backup';
import { runtime } from '@/runtime';
import { AppText } from './primitives/app-text';
import { Icon } from './primitives/icon';
import { Tappable } from './primitives/tappable';

/** Settings shows the progress, or why a backup has to wait. */
function backUpInSettings(): void {
    router.navigate('/settings');
    void runtime.backups.backUp();
}

/** One quiet line that leads to Back up. It shows only once enough runs are in no backup. */
export function BackupReminder() {
    const { t } = useTranslation();
    const { data: count = 0 } = useRunsInNoBackup();
    if (count < REMIND_FROM_RUNS) return null;
    return (
        <Tappable testID="backup-reminder" style={styles.line} onPress={backUpInSettings}>
            <AppText variant="note" color="muted" style={{ flexShrink: 1 }}>
                {t('backup:reminder', { count })}
            </AppText>
            <Icon icon={ChevronRight} color="muted" size={16} />
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.gap(1),
        paddingHorizontal: theme.gap(1),
    },
}));
