import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';
import { ColorsContext } from '@/hooks/use-colors';
import { runtime } from '@/runtime';
import { paperThemeOf } from '@/theme/paper-theme';

export function AppProviders({ children }: { children: ReactNode }) {
    return (
        <QueryClientProvider client={runtime.queries}>
            <I18nextProvider i18n={runtime.i18n}>
                <Themed>{children}</Themed>
            </I18nextProvider>
        </QueryClientProvider>
    );
}

function Themed({ children }: { children: ReactNode }) {
    const { theme } = useUnistyles();
    const { t } = useTranslation();
    const script = t('metrics:date.locale') === 'th' ? 'thai' : 'latin';
    const { ground } = theme.colors;
    // The window's own colour shows while the screen turns.
    useEffect(() => void setBackgroundColorAsync(ground), [ground]);
    return (
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: ground }}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <ThemeProvider theme={paperThemeOf(theme, script)}>
                <ColorsContext value={theme.colors}>{children}</ColorsContext>
            </ThemeProvider>
        </GestureHandlerRootView>
    );
}
