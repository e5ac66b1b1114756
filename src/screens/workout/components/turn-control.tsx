import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FittedLine } from '@/components/primitives/fitted-line';
import { Icon } from '@/components/primitives/icon';
import { Tappable } from '@/components/primitives/tappable';

/** A phone that is tipping over, and a word. To a runner, a round arrow means a lap. */
export function TurnControl({ onPress }: { onPress: () => void }) {
    const { t } = useTranslation();
    return (
        <Tappable aria-label={t('workout:turn')} onPress={onPress} style={styles.button}>
            <View style={styles.tipped}>
                <Icon icon={Smartphone} size={22} />
            </View>
            <FittedLine text={t('workout:turnShort')} fontSize={12} />
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        width: theme.touch.workout,
        height: theme.touch.workout,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.corner.pill,
        backgroundColor: theme.colors.raised,
    },
    tipped: { transform: [{ rotate: '60deg' }] },
}));
