import { formRunner } from '@test/form-runner';
import { FORM_FIGURES } from './form-figures';
import { commonSpeedsOf, trendOf } from './trend';
import { compareWithUsual, usualFormOf } from './usual';

// Each runner has slopes, speeds and a pod lag of their own. Seven runs with no change are
// followed by three whose contact is really 8 ms longer or shorter, and one that changes halfway.
const runners = Array.from({ length: 40 }, (_, seed) => {
    const { run } = formRunner(seed);
    const [changeMs, verdict] = seed % 2 ? [8, 'higher'] : [-8, 'lower'];
    return {
        verdict,
        unchanged: Array.from({ length: 7 }, () => run()),
        changed: Array.from({ length: 3 }, () => run({ addedMs: () => changeMs })),
        tiring: run({ addedMs: (over) => (over > 0.5 ? changeMs : 0) }),
    };
});

const speedsOf = (runs) => runs.map(({ formPoints }) => formPoints.speeds);
const vsUsual = (run, earlier) =>
    compareWithUsual(run.formPoints.speeds, usualFormOf(speedsOf(earlier)));

function trendsOf(runs) {
    const [{ speedMps }] = commonSpeedsOf(speedsOf(runs));
    const dated = speedsOf(runs).map((speeds) => ({ speeds, isOtherPod: false }));
    return Object.fromEntries(
        FORM_FIGURES.map((figure) => [figure, trendOf(dated, figure, speedMps).comparison]),
    );
}

const CASES = {
    'your usual': {
        unchanged: ({ unchanged }) =>
            unchanged.slice(1).map((run, at) => vsUsual(run, unchanged.slice(0, at + 1))),
        changed: ({ unchanged, changed }) =>
            changed.map((run, at) => vsUsual(run, unchanged.slice(0, [1, 3, 7][at]))),
        leastComparedShare: 0.9,
    },
    'start to finish': {
        unchanged: ({ unchanged }) => unchanged.map((run) => run.startToFinish?.figures),
        changed: ({ tiring }) => [tiring.startToFinish?.figures],
        // Half of the plans end at a speed that their start never held.
        leastComparedShare: 0.4,
    },
    'the trend': {
        unchanged: ({ unchanged }) => [trendsOf(unchanged)],
        changed: ({ unchanged, changed }) => [trendsOf([...unchanged, ...changed])],
        // It takes six of the seven runs near one speed.
        leastComparedShare: 0.6,
    },
};

describe.each(Object.entries(CASES))('%s', (_, { unchanged, changed, leastComparedShare }) => {
    function shareOfCompared(results, holds) {
        const compared = results.filter(({ figures }) => figures?.gctMs);
        expect(compared.length / results.length).toBeGreaterThanOrEqual(leastComparedShare);
        return compared.filter(holds).length / compared.length;
    }
    const resultsOf = (compare) =>
        runners.flatMap((runner) => compare(runner).map((figures) => ({ figures, runner })));

    test('finds a change, in any figure, in at most 5% of unchanged runs', () => {
        const hasChange = ({ figures }) =>
            Object.values(figures).some((figure) => figure && figure.verdict !== 'usual');
        expect(shareOfCompared(resultsOf(unchanged), hasChange)).toBeLessThanOrEqual(0.05);
    });

    test('finds a real 8 ms in at least 90% of the runs that can be compared', () => {
        const isFound = ({ figures, runner }) => figures.gctMs.verdict === runner.verdict;
        expect(shareOfCompared(resultsOf(changed), isFound)).toBeGreaterThanOrEqual(0.9);
    });
});
