import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/page';
import { AppText } from '@/components/primitives/app-text';
import { RoundButton } from '@/components/primitives/pill-button';
import { Segments } from '@/components/primitives/segments';
import { TilePreview } from '@/components/tile-preview';
import { useTiles } from '@/hooks/use-tiles';
import { ORIENTATIONS, TILE_COUNT, type Orientation, type Tile } from '@/layout/tile-layout';
import type { MetricId } from '@/model/metric-ids';
import { AddTileControl } from './components/add-tile-control';
import { ResetControl } from './components/reset-control';
import { TileList } from './components/tile-list';
import { TileOptionsSheet } from './components/tile-options-sheet';
import { useLayoutEdits } from './use-layout-edits';

export function LayoutEditorPage() {
    const { t } = useTranslation();
    const linked = useLocalSearchParams<{ orientation?: string }>().orientation;
    const [orientation, setOrientation] = useState<Orientation>(
        linked === 'landscape' ? 'landscape' : 'portrait',
    );
    const [openMetric, setOpenMetric] = useState<MetricId | null>(null);
    const tiles = useTiles(orientation);
    const openTile = tiles.find(({ metric }) => metric === openMetric);
    const { setLayout, undo } = useLayoutEdits(orientation);

    // An edit that changes nothing leaves a default layout free to follow the pod.
    const save = (edited: Tile[]) => {
        if (edited !== tiles) setLayout(edited);
    };
    return (
        <Page
            title={t('layout:title')}
            hasOwnScroll
            trailing={
                <RoundButton
                    label={t('layout:undo')}
                    icon={Undo2}
                    disabled={!undo}
                    isRepeatable
                    onPress={undo}
                />
            }
        >
            <TileList
                key={orientation}
                tiles={tiles}
                onEdit={save}
                onOpen={setOpenMetric}
                above={
                    <>
                        <Segments
                            role="tab"
                            label={t('layout:orientation.title')}
                            options={ORIENTATIONS.map((value) => ({
                                value,
                                title: t(`layout:orientation.${value}`),
                            }))}
                            chosen={orientation}
                            onChoose={setOrientation}
                        />
                        <TilePreview tiles={tiles} orientation={orientation} />
                        <AppText variant="note" color="muted">
                            {t('layout:hint', { used: tiles.length, most: TILE_COUNT.max })}
                        </AppText>
                    </>
                }
                below={
                    <>
                        <AddTileControl tiles={tiles} onEdit={save} />
                        <ResetControl orientation={orientation} onReset={() => setLayout(null)} />
                    </>
                }
            />
            {openTile && (
                <TileOptionsSheet
                    tile={openTile}
                    tiles={tiles}
                    onEdit={save}
                    onClose={() => setOpenMetric(null)}
                />
            )}
        </Page>
    );
}
