import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';
import { Page } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Panel } from '@/components/primitives/panel';
import { TextField } from '@/components/primitives/text-field';
import { useFontScale } from '@/hooks/use-font-scale';
import { useSetting } from '@/hooks/use-stores';
import { zoneBoundsSchema } from '@/format/typed-settings';
import { ZONES, type ZoneSetup } from '@/running/types';
import { zoneStarts } from '@/running/zones';
import { runtime } from '@/runtime';
import { ZONE_COLORS } from '@/theme/tokens';
import { LeaveGuard } from './components/leave-guard';
import { useSettingForm } from './use-setting-form';

const BOUND_PLACES = [0, 1, 2, 3] as const;

export function ZonesPage() {
    const { t } = useTranslation();
    const maxHr = useSetting((settings) => settings.maxHr);
    const zoneBounds = useSetting((settings) => settings.zoneBounds);
    const fontScale = useFontScale();
    const schema = z.object({ zoneBounds: zoneBoundsSchema(t) });
    const shown = { zoneBounds: zoneBounds.map(String) } as z.input<typeof schema>;
    const form = useSettingForm(schema, shown, (changes) => runtime.preferences.change(changes));
    return (
        <Page title={t('settings:zones.title')}>
            <Panel>
                <View style={styles.fields}>
                    {BOUND_PLACES.map((place) => (
                        <View key={place} style={styles.field(fontScale)}>
                            <TextField
                                {...form.fields}
                                name={`zoneBounds.${place}`}
                                label={t('settings:zones.field', { zone: place + 2 })}
                                inputMode="numeric"
                            />
                        </View>
                    ))}
                </View>
            </Panel>
            <AppText variant="note" color="muted">
                {t('settings:zones.note', { maxHr })}
            </AppText>
            <ZoneRates maxHr={maxHr} zoneBounds={zoneBounds} />
            <LeaveGuard problem={form.problem} />
        </Page>
    );
}

function ZoneRates(setup: ZoneSetup) {
    const { t } = useTranslation();
    const starts = zoneStarts(setup);
    const ratesOf = (from?: number, next?: number) => {
        if (from === undefined) return t('settings:zones.below', { next });
        if (next === undefined) return t('settings:zones.above', { from });
        return t('settings:zones.between', { from, to: next - 1 });
    };
    return (
        <RowGroup>
            {ZONES.map((zone, place) => (
                <ListRow
                    key={zone}
                    testID={`zone-rates-${zone}`}
                    title={t('metrics:zoneLong', { zone })}
                    detail={ratesOf(starts[place - 1], starts[place])}
                    trailing={<View style={styles.swatch(place)} />}
                />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create((theme) => ({
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.gap(3) },
    // Two to a row, or one when the text is large.
    field: (fontScale: number) => ({ flexGrow: 1, flexBasis: `${40 * fontScale}%` as const }),
    swatch: (place: number) => ({
        width: theme.gap(10),
        height: theme.gap(3),
        borderRadius: theme.corner.pill,
        backgroundColor: ZONE_COLORS[place],
    }),
}));
