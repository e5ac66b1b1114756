import dayjs from 'dayjs';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { dateText } from '@/format/dates';
import { useBackup } from '@/hooks/use-backup';
import { useRunState } from '@/hooks/use-stores';
import { runtime } from '@/runtime';
import { BackupDialog } from './backup-dialog';

export function BackupRows() {
    const { t } = useTranslation();
    const lastMadeAt = useBackup((backup) => backup.lastMadeAt);
    const isRunOn = useRunState((run) => run.phase !== 'idle');
    const last =
        lastMadeAt === null
            ? t('backup:never')
            : t('backup:last', { date: dateText(dayjs(lastMadeAt), 'short', t) });
    return (
        <>
            <RowGroup>
                <ListRow
                    testID="back-up"
                    icon={Archive}
                    title={t('backup:backUp')}
                    detail={isRunOn ? t('backup:duringRun') : last}
                    disabled={isRunOn}
                    onPress={() => void runtime.backups.backUp()}
                />
                <ListRow
                    testID="restore"
                    icon={ArchiveRestore}
                    title={t('backup:restore')}
                    detail={t(isRunOn ? 'backup:duringRun' : 'backup:restoreDetail')}
                    disabled={isRunOn}
                    onPress={() => void runtime.backups.restore()}
                />
            </RowGroup>
            <BackupDialog />
        </>
    );
}
