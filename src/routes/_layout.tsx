import { AppProviders } from '@/screens/shell/app-providers';
import { AppShell } from '@/screens/shell/app-shell';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppRoot() {
    return (
        <AppProviders>
            <AppShell />
        </AppProviders>
    );
}
