import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/primitives/app-text';
import { Icon } from '@/components/primitives/icon';
import { RowGroup } from '@/components/primitives/list-row';
import { Tappable } from '@/components/primitives/tappable';
import { useDisplay } from '@/hooks/use-display';
import { METRICS, labelOf, textOf, unitOf } from '@/format/metric-table';
import { wholePercentages } from '@/running/statistics';
import { STRIKES, type StrikeShares, type Workout } from '@/running/types';
import type { ColorName } from '@/theme/tokens';

type FormMetric = 'groundContact' | 'legSwing' | 'stride' | 'footStrike';

export function FormAverages({ workout }: { workout: Workout }) {
    const display = useDisplay();
    const averages = [
        ['groundContact', workout.avgGctMs],
        ['legSwing', workout.avgLegSwingMs],
        ['stride', workout.avgStrideCm],
    ] as const;
    return (
        <RowGroup>
            {averages.map(
                ([id, value]) =>
                    value !== null && (
                        <Explained
                            key={id}
                            id={id}
                            value={textOf(METRICS[id], value, display)}
                            unit={unitOf(METRICS[id], display)}
                        />
                    ),
            )}
            {workout.footStrike && (
                <Explained id="footStrike">
                    <StrikeMix shares={workout.footStrike} />
                </Explained>
            )}
        </RowGroup>
    );
}

/** A form figure that says what it means when it is tapped. */
function Explained(props: { id: FormMetric; value?: string; unit?: string; children?: ReactNode }) {
    const { id, value, unit, children } = props;
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <Tappable
            testID={`form-${id}`}
            aria-expanded={isOpen}
            style={styles.item}
            onPress={() => setIsOpen(!isOpen)}
        >
            <View style={styles.line}>
                <View style={styles.name}>
                    <AppText variant="strong" style={{ flexShrink: 1 }}>
                        {labelOf(METRICS[id], t)}
                    </AppText>
                    <Icon icon={Info} size={16} color="muted" />
                </View>
                {value && (
                    <View style={styles.value}>
                        <AppText variant="figure">{value}</AppText>
                        <AppText variant="label">{` ${unit}`}</AppText>
                    </View>
                )}
            </View>
            {children}
            {isOpen && (
                <AppText variant="note" color="muted">
                    {t(`summary:form.explain.${id}`)}
                </AppText>
            )}
        </Tappable>
    );
}

/** Three greys, since no strike is better than another. */
const STRIKE_SHADES: ColorName[] = ['mark', 'text', 'muted'];

function StrikeMix({ shares }: { shares: StrikeShares }) {
    const { t } = useTranslation();
    const percents = wholePercentages(STRIKES.map((strike) => shares[strike]));
    const parts = STRIKES.map((strike, index) => ({
        strike,
        percent: percents[index] ?? 0,
        shade: STRIKE_SHADES[index] ?? 'text',
    }));
    return (
        <>
            <View style={styles.mix}>
                {parts.map(
                    ({ strike, percent, shade }) =>
                        percent > 0 && (
                            <View key={strike} style={[styles.share(shade), { flex: percent }]} />
                        ),
                )}
            </View>
            <View style={styles.line}>
                {parts.map(({ strike, percent }) => (
                    <AppText key={strike} variant="note">
                        {`${t(`metrics:strikeLong.${strike}`)} ${percent}%`}
                    </AppText>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    item: { paddingVertical: theme.gap(3), paddingHorizontal: theme.gap(1), gap: theme.gap(2) },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: theme.gap(2),
    },
    name: { flexDirection: 'row', alignItems: 'center', gap: theme.gap(2), flexShrink: 1 },
    value: { flexDirection: 'row', alignItems: 'baseline' },
    mix: { flexDirection: 'row', gap: theme.gap(1) },
    share: (shade: ColorName) => ({
        height: theme.gap(3),
        minWidth: theme.gap(1),
        borderRadius: theme.corner.pill,
        backgroundColor: theme.colors[shade],
    }),
}));
