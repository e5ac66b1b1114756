import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/explanation';
import { Page } from '@/components/page';
import { PillButton } from '@/components/primitives/pill-button';
import { useRunState } from '@/hooks/use-stores';
import { logError } from '@/model/log-error';
import { runtime } from '@/runtime';

/** Catches an error in one screen, so that it ends neither the app nor the run. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
    override state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    override componentDidCatch(error: unknown) {
        logError('drawing a screen', error);
    }

    override render() {
        if (!this.state.hasFailed) return this.props.children;
        return <ScreenFailure onRetry={() => this.setState({ hasFailed: false })} />;
    }
}

function ScreenFailure({ onRetry }: { onRetry: () => void }) {
    const { t } = useTranslation();
    const isRecording = useRunState(({ phase }) => phase !== 'idle');
    return (
        <Page title={t('common:appName')}>
            <Explanation
                icon={TriangleAlert}
                title={t('common:crash.title')}
                body={t(isRecording ? 'common:crash.stillRecording' : 'common:crash.body')}
            >
                <PillButton label={t('common:retry')} look="accent" onPress={onRetry} />
                {/* The broken screen may be the one with the Stop button. */}
                {isRecording && (
                    <PillButton
                        label={t('common:crash.saveRun')}
                        onPress={() => runtime.session.save().then(onRetry)}
                    />
                )}
            </Explanation>
        </Page>
    );
}
