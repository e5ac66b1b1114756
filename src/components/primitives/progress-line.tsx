import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';

/** `done` goes from 0 to 1. The label is for screen readers. */
export function ProgressLine({ label, done }: { label: string; done: number }) {
    const { theme } = useUnistyles();
    const bar = { height: theme.gap(2), borderRadius: theme.corner.pill };
    return (
        // On the web, Paper's bar takes the whole height of its parent.
        <View style={bar}>
            <ProgressBar
                progress={done}
                aria-label={label}
                aria-valuenow={Math.floor(done * 100)}
                style={bar}
            />
        </View>
    );
}
