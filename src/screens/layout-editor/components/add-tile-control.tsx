import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SlideUpSheet } from '@/components/overlays/slide-up-sheet';
import { AppText } from '@/components/primitives/app-text';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { PillButton } from '@/components/primitives/pill-button';
import { METRICS, labelOf } from '@/format/metric-table';
import { addTile, hasRoom, replaceTile, unusedMetrics } from '@/layout/tile-editing';
import { TILE_COUNT, type Tile } from '@/layout/tile-layout';
import type { MetricId } from '@/model/metric-ids';
import type { LayoutEditing } from './layout-editing';

export function AddTileControl(editing: LayoutEditing) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PillButton
                label={t('layout:add')}
                icon={Plus}
                look="accent"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <AddTileSheet {...editing} onClose={() => setIsOpen(false)} />}
        </>
    );
}

/** Asks for a metric and then, if the layout is full, for the tile that makes way. */
function AddTileSheet({ tiles, onEdit, onClose }: LayoutEditing & { onClose: () => void }) {
    const { t } = useTranslation();
    const [waiting, setWaiting] = useState<MetricId | null>(null);
    const finish = (edited: Tile[]) => {
        onClose();
        onEdit(edited);
    };
    const choose = (metric: MetricId) => {
        if (waiting) finish(replaceTile(tiles, metric, waiting));
        else if (hasRoom(tiles)) finish(addTile(tiles, metric));
        else setWaiting(metric);
    };
    const offered = waiting ? tiles.map(({ metric }) => metric) : unusedMetrics(tiles);
    return (
        <SlideUpSheet title={t(waiting ? 'layout:replace.title' : 'layout:add')} onClose={onClose}>
            {waiting && (
                <AppText color="muted" role="alert">
                    {t('layout:replace.body', {
                        most: TILE_COUNT.max,
                        name: labelOf(METRICS[waiting], t),
                    })}
                </AppText>
            )}
            <RowGroup>
                {offered.map((metric) => (
                    <ListRow
                        key={metric}
                        title={labelOf(METRICS[metric], t)}
                        onPress={() => choose(metric)}
                    />
                ))}
            </RowGroup>
        </SlideUpSheet>
    );
}
