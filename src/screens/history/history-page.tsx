import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReadFailure } from '@/components/explanation';
import { DeleteRunDialog } from '@/components/overlays/delete-run-dialog';
import { Page } from '@/components/page';
import { NoRunsYet } from '@/components/run-card';
import type { ListedRun } from '@/db/run-reads';
import { useAllRuns } from '@/hooks/use-stored-runs';
import { SwipeableRun } from './swipeable-run';

export function HistoryPage() {
    const { t } = useTranslation();
    const { data: runs, error, refetch, fetchNextPage } = useAllRuns();
    const [runToDelete, setRunToDelete] = useState<ListedRun | null>(null);
    const closeDialog = () => setRunToDelete(null);
    return (
        <Page kind="tab" title={t('common:tabs.history')} hasOwnScroll>
            <View testID="history" style={{ flex: 1 }}>
                {error && <ReadFailure error={error} onRetry={refetch} />}
                {runs?.length === 0 && <NoRunsYet />}
                {!!runs?.length && (
                    <FlashList
                        data={runs}
                        keyExtractor={(run) => run.id}
                        renderItem={({ item }) => (
                            <SwipeableRun run={item} onDelete={setRunToDelete} />
                        )}
                        // A new run goes on top, where it must show and not push the list down.
                        maintainVisibleContentPosition={{ disabled: true }}
                        onEndReached={() => fetchNextPage({ cancelRefetch: false })}
                    />
                )}
            </View>
            {runToDelete && (
                <DeleteRunDialog run={runToDelete} onCancel={closeDialog} onDeleted={closeDialog} />
            )}
        </Page>
    );
}
