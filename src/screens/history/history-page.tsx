import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackupReminder } from '@/components/backup-reminder';
import { ReadFailure } from '@/components/explanation';
import { DeleteRunDialog } from '@/components/overlays/delete-run-dialog';
import { Page } from '@/components/page';
import { NoRunsYet } from '@/components/no-runs-yet';
import type { ListedRun } from '@/db/run-reads';
import { useRunsInNoBackup } from '@/hooks/use-backup';
import { useAllRuns } from '@/hooks/use-stored-runs';
import { useSetting } from '@/hooks/use-stores';
import { byWeek, type Week } from '@/model/calendar';
import { Overview } from './components/overview';
import { SwipeableRun } from './components/swipeable-run';
import { WeekHeader } from './components/week-header';

type Row = { key: string } & ({ run: ListedRun } | { week: Week; isWhole: boolean });

/** A week's header and two runs: as much as shows under the cards. */
const FIRST_ROWS = 3;
/** In points. It is FlashList's default on a phone, and half of its default in a browser. */
const DRAWN_AHEAD = 250;

export function HistoryPage() {
    const { t } = useTranslation();
    const { data: runs, error, refetch, fetchNextPage, hasNextPage } = useAllRuns();
    // Read with the first rows, or its line would arrive after them and push them down.
    const isReminderKnown = !useRunsInNoBackup().isPending;
    const withDemo = useSetting((settings) => settings.demoMode);
    const [runToDelete, setRunToDelete] = useState<ListedRun | null>(null);
    // The first rows are drawn by themselves, then the cards' contents, and then the other rows.
    const [isFilled, setIsFilled] = useState(false);
    const isWhole = useDeferredValue(isFilled);
    const closeDialog = () => setRunToDelete(null);
    return (
        <Page kind="tab" title={t('common:tabs.history')} hasOwnScroll>
            <View testID="history" style={{ flex: 1 }}>
                {error && <ReadFailure error={error} onRetry={refetch} />}
                {runs?.length === 0 && <NoRunsYet />}
                {!!runs?.length && isReminderKnown && (
                    <FlashList
                        data={rowsOf(runs, withDemo, hasNextPage).slice(
                            0,
                            isWhole ? undefined : FIRST_ROWS,
                        )}
                        onLoad={() => requestAnimationFrame(() => setIsFilled(true))}
                        drawDistance={DRAWN_AHEAD}
                        keyExtractor={({ key }) => key}
                        getItemType={(row) => ('run' in row ? 'run' : 'week')}
                        ListHeaderComponent={
                            <>
                                <Overview latestRuns={runs} isFilled={isFilled} />
                                <BackupReminder />
                            </>
                        }
                        renderItem={({ item }) =>
                            'run' in item ? (
                                <SwipeableRun run={item.run} onDelete={setRunToDelete} />
                            ) : (
                                <WeekHeader week={item.week} isWhole={item.isWhole} />
                            )
                        }
                        // A new run goes on top, where it must show and not push the list down.
                        maintainVisibleContentPosition={{ disabled: true }}
                        onEndReached={() => isWhole && fetchNextPage({ cancelRefetch: false })}
                    />
                )}
            </View>
            {runToDelete && (
                <DeleteRunDialog run={runToDelete} onCancel={closeDialog} onDeleted={closeDialog} />
            )}
        </Page>
    );
}

function rowsOf(runs: ListedRun[], withDemo: boolean, hasNextPage: boolean): Row[] {
    return byWeek(runs, withDemo).flatMap(({ week, runs: own }, index, weeks) => [
        // The oldest week may go on in a page that has not been read yet.
        {
            key: `week ${week.monday.valueOf()}`,
            week,
            isWhole: !hasNextPage || index < weeks.length - 1,
        },
        ...own.map((run) => ({ key: run.id, run })),
    ]);
}
