import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { UsualBand } from '@/components/usual-band';
import { useDisplay } from '@/hooks/use-display';
import { useUsualFormByPace } from '@/hooks/use-stored-runs';
import { useRunState } from '@/hooks/use-stores';
import { paceBandOf, type FormFigures } from '@/running/summary/pace-bands';
import { STRIKES } from '@/running/types';
import { useLive } from '../use-live';

/** Heel, mid and fore from left to right, with the present one lit and taller. */
export function StrikeMarker({ height }: { height: number }) {
    const current = useLive((view) => view.strike);
    return (
        <View aria-hidden style={styles.marker}>
            {STRIKES.map((strike) => (
                <View
                    key={strike}
                    style={[
                        styles.place,
                        strike === current && styles.lit,
                        { height: strike === current ? height : height * 0.6 },
                    ]}
                />
            ))}
        </View>
    );
}

/** The runner's usual at the pace that they are running now. Nothing until there is one. */
export function UsualGauge({ figure, height }: { figure: keyof FormFigures; height: number }) {
    const { units } = useDisplay();
    const startedAt = useRunState(({ header }) => header?.startedAt ?? 0);
    const byPace = useUsualFormByPace(startedAt).data;
    const usual = useLive((view) =>
        view[figure] ? (byPace?.get(paceBandOf(view.speedMps, units))?.[figure] ?? null) : null,
    );
    const value = useLive((view) => (usual ? view[figure] : null));
    if (!usual) return null;
    return (
        <View style={styles.band}>
            <UsualBand usual={usual} value={value} height={height} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    band: { flex: 1 },
    marker: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.gap(1) },
    place: { flex: 1, borderRadius: theme.corner.pill, backgroundColor: theme.colors.line },
    lit: { backgroundColor: theme.colors.text },
}));
