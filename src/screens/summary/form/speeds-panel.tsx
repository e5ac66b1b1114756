import { useState } from 'react';
import { FormFigureChoice } from '@/components/form-figure-choice';
import { Panel } from '@/components/primitives/panel';
import { FIGURE_METRICS, leadingFigure } from '@/format/form-text';
import { METRICS } from '@/format/metric-table';
import { useDisplay } from '@/hooks/use-display';
import { FORM_FIGURES, type FormFigure } from '@/running/form/form-figures';
import type { HeldSpeed } from '@/running/form/form-points';
import type { RunVsUsual } from '@/services/form/form-history';
import { FigureTable, metricColumn } from '../components/figure-table';
import { CurveChart } from './curve-chart';

/** The speeds that the run held, drawn on the runner's curve and then listed. */
export function SpeedsPanel({
    speeds,
    usual,
}: {
    speeds: HeldSpeed[];
    usual: RunVsUsual | undefined;
}) {
    const display = useDisplay();
    const [picked, setPicked] = useState<FormFigure>();
    const figures = FORM_FIGURES.filter((figure) => speeds.some((held) => held[figure] !== null));
    const figure = picked ?? (usual && leadingFigure(usual.vsUsual)) ?? figures[0];
    if (!figure) return null;
    const columns = [
        ...metricColumn(
            METRICS.speed,
            speeds.map(({ speedMps }) => speedMps),
            display,
        ),
        ...metricColumn(
            METRICS.time,
            speeds.map(({ heldMs }) => heldMs),
            display,
        ),
        ...figures.flatMap((each) =>
            metricColumn(
                FIGURE_METRICS[each],
                speeds.map((held) => held[each]),
                display,
            ),
        ),
    ];
    // One dot on no curve would say less than the table does.
    const hasChart = speeds.length > 1 || !!usual?.runCount;
    return (
        <Panel testID="form-by-speed" title={display.t('form:bySpeed.title')}>
            {hasChart && (
                <>
                    <FormFigureChoice figures={figures} chosen={figure} onChoose={setPicked} />
                    <CurveChart figure={figure} speeds={speeds} curve={usual?.curves[figure]} />
                </>
            )}
            <FigureTable columns={columns} />
        </Panel>
    );
}
