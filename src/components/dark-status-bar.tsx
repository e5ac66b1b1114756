import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** For a screen with a lime header, in either theme, for as long as it is on top. */
export function DarkStatusBar() {
    return useIsFocused() ? <StatusBar style="dark" /> : null;
}
