import { TestPhone } from '@test/test-phone';

const TODAY = '2027-01-06';
const MINUTE_S = 61;

async function compared({ app }, { workout }) {
    const { analysis } = await app.library.open(workout.id);
    return app.formHistory.compare(workout, analysis.formPoints);
}
const UNCHANGED = { change: expect.closeTo(0, 1), verdict: 'usual' };

test('live and afterwards, a run is compared with the ten before it and with none after', async () => {
    const phone = await TestPhone.paired();
    phone.start();
    await phone.stride(MINUTE_S);
    expect(phone.run.view.vsUsual.gctMs).toBeNull();
    const first = await phone.finish();
    for (let run = 0; run < 10; run += 1) await phone.record(MINUTE_S);

    phone.start();
    await phone.stride(MINUTE_S, { gctMs: 262 });
    const longer = { change: expect.closeTo(12, 1), verdict: 'higher' };
    expect(phone.run.view.vsUsual).toMatchObject({ gctMs: longer, cadenceSpm: UNCHANGED });
    phone.app.session.pause();
    expect(phone.run.view.vsUsual.gctMs).toBeNull();

    const last = await phone.finish();
    expect(await compared(phone, last)).toMatchObject({ runCount: 10, vsUsual: { gctMs: longer } });
    expect(await compared(phone, first)).toMatchObject({ runCount: 0, vsUsual: { gctMs: null } });
});

test('neither a match nor a new treadmill factor makes unchanged form read as changed', async () => {
    const phone = await TestPhone.paired();
    const { library, sensors, formHistory } = phone.app;
    const first = await phone.record(MINUTE_S);
    await library.matchTreadmill(first.workout.id, first.workout.distanceM * 0.85);
    sensors.amend('pod', { factor: 1.2 });
    phone.start();
    await phone.stride(MINUTE_S);
    const unchanged = { gctMs: UNCHANGED, cadenceSpm: UNCHANGED, strideCm: UNCHANGED };
    expect(phone.run.view.vsUsual).toMatchObject(unchanged);
    const second = await phone.finish();
    expect((await compared(phone, second)).vsUsual).toMatchObject(unchanged);

    const speeds = (await formHistory.trendRuns(TODAY, false)).map((run) => run.speeds[0].speedMps);
    expect(speeds).toEqual([expect.closeTo(3.6), expect.closeTo(3.6)]);
    await library.matchTreadmill(second.workout.id, second.workout.distanceM * 1.5);
    expect((await compared(phone, second)).vsUsual).toMatchObject(unchanged);
});

test('Demo runs and real ones never meet, in the usual or in the trend', async () => {
    const phone = await TestPhone.paired();
    const runs = [];
    for (const gctMs of [250, 280, 250, 280]) runs.push(await phone.record(MINUTE_S, { gctMs }));
    phone.disk.query('UPDATE workout SET isDemo = avgGctMs > 260');
    const asDemo = { workout: { ...runs[3].workout, isDemo: true } };
    for (const run of [runs[2], asDemo])
        expect(await compared(phone, run)).toMatchObject({
            runCount: 1,
            vsUsual: { gctMs: UNCHANGED },
        });

    const contacts = async (withDemo) =>
        (await phone.app.formHistory.trendRuns(TODAY, withDemo)).map((run) => run.speeds[0].gctMs);
    expect(await contacts(false)).toEqual([250, 250]);
    expect(await contacts(true)).toEqual([280, 280]);
});

test('a new pod is compared with the old one once, and with itself from then on', async () => {
    const phone = await TestPhone.paired();
    await phone.record(MINUTE_S, { gctMs: 240 });
    phone.disk.query("UPDATE workout SET podId = 'old'");
    expect(await compared(phone, await phone.record(MINUTE_S))).toMatchObject({ isOtherPod: true });
    expect(await compared(phone, await phone.record(MINUTE_S))).toMatchObject({
        isOtherPod: false,
        runCount: 1,
        vsUsual: { gctMs: UNCHANGED },
    });
    const runs = await phone.app.formHistory.trendRuns(TODAY, false);
    expect(runs.map((run) => run.isOtherPod)).toEqual([true, false, false]);
});

test('runs stored before there was a curve feed it, and a walk among them does not count', async () => {
    const phone = await TestPhone.paired();
    await phone.record(MINUTE_S);
    await phone.record(MINUTE_S, { speedMps: 1.4, cadenceSpm: 110 });
    const run = await phone.record(MINUTE_S);
    phone.disk.query('DELETE FROM form_points');
    phone.disk.query('UPDATE workout SET cacheVersion = 0');
    expect(await compared(phone, run)).toMatchObject({
        runCount: 1,
        vsUsual: { gctMs: UNCHANGED },
    });
});
