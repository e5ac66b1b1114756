import { useFonts } from 'expo-font';
import { Stack, router } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { InterruptedRunDialog } from '@/components/overlays/interrupted-run-dialog';
import { NoticeBar } from '@/components/overlays/notice-bar';
import { PodConnectedCard } from '@/components/overlays/pod-connected-card';
import { useAppStatus, useSetting } from '@/hooks/use-stores';
import { logError } from '@/model/log-error';
import { runtime } from '@/runtime';
import { FONT_FILES } from '@/theme/font-files';
import { AwakeWhileUpdating } from './awake-while-updating';
import { DatabaseFaultPage } from './database-fault-page';
import { ErrorBoundary } from './error-boundary';

void preventAutoHideAsync();

/** Keeps the splash up until the fonts and the database are ready. */
export function AppShell() {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    useEffect(() => {
        if (fontError) logError('loading fonts', fontError);
    }, [fontError]);
    const database = useAppStatus((status) => status.database);
    const isReady = (hasFonts || fontError !== null) && database !== 'opening';
    useEffect(() => {
        if (isReady) hide();
    }, [isReady]);

    if (!isReady) return null;
    if (database !== 'open') return <DatabaseFaultPage fault={database} />;
    // Each screen has a boundary too. This one is for the navigator and what floats above it.
    return (
        <ErrorBoundary>
            <Screens />
        </ErrorBoundary>
    );
}

function Screens() {
    const { theme } = useUnistyles();
    const onboardingDone = useSetting((settings) => settings.onboardingDone);
    useEffect(() => runtime.notifier.onOpen(returnToRun), []);
    return (
        <>
            <Stack
                screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
                screenOptions={{
                    headerShown: false,
                    // From iOS 26 a swipe anywhere would go back, even on a chart or a slider.
                    fullScreenGestureEnabled: false,
                    contentStyle: { backgroundColor: theme.colors.ground },
                }}
            >
                <Stack.Protected guard={onboardingDone}>
                    <Stack.Screen name="(tabs)" />
                </Stack.Protected>
                <Stack.Protected guard={!onboardingDone}>
                    <Stack.Screen name="onboarding" />
                </Stack.Protected>
                {/* A wet thumb near the edge must not swipe the run away. */}
                <Stack.Screen
                    name="workout"
                    dangerouslySingular
                    options={{ gestureEnabled: false }}
                />
            </Stack>
            <PodConnectedCard />
            <AwakeWhileUpdating />
            <NoticeBar />
            <InterruptedRunDialog />
        </>
    );
}

function returnToRun(): void {
    if (runtime.stores.run.getState().phase !== 'idle') router.navigate('/workout');
}
