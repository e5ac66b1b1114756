import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { Icon } from '@/components/primitives/icon';
import type { Verdict } from '@/running/form/form-figures';

/** A verdict in words. A change stands out by weight alone, since neither way is the good one. */
export function ChangeNote({ verdict, text }: { verdict: Verdict; text: string }) {
    const isChange = verdict !== 'usual';
    return (
        <View style={styles.note}>
            {isChange && <Icon icon={verdict === 'higher' ? ArrowUp : ArrowDown} size={14} />}
            <AppText
                variant={isChange ? 'label' : 'note'}
                color={isChange ? 'text' : 'muted'}
                style={{ flexShrink: 1 }}
            >
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    note: { flexDirection: 'row', alignItems: 'center', gap: theme.gap(1), flexShrink: 1 },
}));
