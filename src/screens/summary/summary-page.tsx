import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DarkStatusBar } from '@/components/dark-status-bar';
import { Explanation, ReadFailure } from '@/components/explanation';
import { Page, PageColumn } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { useSavedRun } from '@/hooks/use-stored-runs';
import type { StoredRun } from '@/db/run-reads';
import { RunCharts } from './charts/run-charts';
import { RunHeadline } from './components/run-headline';
import { RunToolbar } from './components/run-toolbar';
import { RunTotalsPanel } from './components/run-totals-panel';
import { SplitsPanel } from './components/splits-panel';
import { ZonesPanel } from './components/zones-panel';
import { FormSection } from './form/form-section';

export function SummaryPage({ id }: { id: string }) {
    const { t } = useTranslation();
    const { data: run, error, refetch, isPending } = useSavedRun(id);
    if (run) return <RunSummary {...run} />;
    if (isPending) return null;
    return (
        <Page title={t('common:tabs.history')}>
            {error ? (
                <ReadFailure error={error} onRetry={refetch} />
            ) : (
                <Explanation icon={SearchX} body={t('summary:gone')} />
            )}
        </Page>
    );
}

/** Each part leaves itself out when the run has no data for it. */
function RunSummary({ workout, analysis }: StoredRun) {
    // What is below the first screenful follows a frame later, so that the totals show at once.
    const isWhole = useDeferredValue(true, false);
    const { t } = useTranslation();
    return (
        <View style={styles.screen}>
            <DarkStatusBar />
            <View style={[styles.sides, styles.toolbar]}>
                <PageColumn>
                    <RunToolbar workout={workout} />
                </PageColumn>
            </View>
            <ScrollView testID="summary" keyboardShouldPersistTaps="handled">
                <View style={[styles.sides, styles.headline]}>
                    <PageColumn>
                        <RunHeadline workout={workout} />
                    </PageColumn>
                </View>
                <View style={[styles.sides, styles.details]}>
                    <PageColumn>
                        <RunTotalsPanel workout={workout} />
                        {analysis && <FormSection workout={workout} analysis={analysis} />}
                        {isWhole && analysis && (
                            <>
                                <SplitsPanel splits={analysis.splits} />
                                <RunCharts workout={workout} charts={analysis.charts} />
                                <ZonesPanel zoneMs={workout.zoneMs} />
                                <AppText variant="note" color="muted" isCentred>
                                    {`${t('common:podMayDiffer')} ${t('common:notMedical')}`}
                                </AppText>
                            </>
                        )}
                    </PageColumn>
                </View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme, { insets }) => ({
    screen: { flex: 1, backgroundColor: theme.colors.ground },
    sides: { paddingLeft: insets.left, paddingRight: insets.right },
    toolbar: {
        paddingTop: insets.top + theme.gap(2),
        paddingBottom: theme.gap(2),
        backgroundColor: theme.colors.accent,
    },
    headline: {
        paddingTop: theme.gap(1),
        paddingBottom: theme.gap(5),
        borderBottomLeftRadius: theme.corner.sheet,
        borderBottomRightRadius: theme.corner.sheet,
        backgroundColor: theme.colors.accent,
    },
    details: { paddingTop: theme.gap(3), paddingBottom: insets.bottom + theme.gap(8) },
}));
