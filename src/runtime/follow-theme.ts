import { Appearance } from 'react-native';
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles';
import { THEMES } from '@/theme/tokens';
import { runtime } from '.';

// The entry file imports this before any screen, so the first frame is in the right theme.

const { settings } = runtime.stores;

function chosenTheme(): keyof typeof THEMES {
    const { theme } = settings.getState();
    if (theme !== 'system') return theme;
    return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function follow(): void {
    if (UnistylesRuntime.themeName !== chosenTheme()) UnistylesRuntime.setTheme(chosenTheme());
}

StyleSheet.configure({ themes: THEMES, settings: { initialTheme: chosenTheme } });
settings.subscribe(follow);
Appearance.addChangeListener(follow);
