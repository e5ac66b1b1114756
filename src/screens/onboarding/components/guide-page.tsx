import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Illustration, type Scene } from '@/components/illustration';
import { AppText } from '@/components/primitives/app-text';
import { FormScroll } from '@/components/primitives/form-scroll';
import { useFontScale } from '@/hooks/use-font-scale';

/** The drawing's share of the screen's height. It gives way to controls and to large text. */
const DRAWING_SHARE = { alone: 0.34, withControls: 0.12 };

export function GuidePage({ scene, children }: { scene: Scene; children?: ReactNode }) {
    const { t } = useTranslation();
    const { height } = useWindowDimensions();
    const share = children ? DRAWING_SHARE.withControls : DRAWING_SHARE.alone;
    const textScale = Math.max(1, useFontScale());
    return (
        <FormScroll tabIndex={0}>
            <View style={styles.column}>
                <Illustration scene={scene} height={(height * share) / textScale} />
                <View style={styles.title}>
                    <AppText variant={children ? 'figure' : 'title'} role="heading">
                        {t(`onboarding:${scene}.title`)}
                    </AppText>
                </View>
                <AppText color="muted">{t(`onboarding:${scene}.body`)}</AppText>
                {children}
            </View>
        </FormScroll>
    );
}

const styles = StyleSheet.create((theme) => ({
    column: {
        width: '100%',
        maxWidth: theme.pageWidth,
        alignSelf: 'center',
        padding: theme.gap(4),
        gap: theme.gap(3),
    },
    title: { marginTop: theme.gap(2) },
}));
