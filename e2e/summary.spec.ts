import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
    await app.open();
    await app.pair();
});

const rowsOf = (app, table) =>
    app
        .byId(table)
        .getByRole('row')
        .filter({ hasNot: app.page.getByRole('columnheader') });

test('totals, stages, splits and zones are what was run', async ({ app }) => {
    await app.start();
    await app.stride(400, { strike: 'heel' });
    await app.stride(200, { speedMps: 4, cadenceSpm: 180, gctMs: 220, hr: 175 });
    await app.finish();

    await expect(app.byId('summary-distance')).toHaveText('2.00');
    const totals = {
        duration: '10:00',
        pace: '5:00',
        speed: '12.0 km/h',
        cadence: '173 spm',
        avgHr: '158 bpm',
        maxHr: '175 bpm',
    };
    for (const [name, text] of Object.entries(totals))
        await expect(app.byId(`total-${name}`)).toContainText(text);
    await expect(app.byId('description')).toHaveText('Mostly at 10.8 km/h');
    await expect(rowsOf(app, 'stages')).toHaveText([
        /^1\s?6:(39|40)\s?5:33/,
        /^2\s?3:2[01]\s?4:10/,
    ]);
    await expect(rowsOf(app, 'splits')).toHaveText([/^1\s?5:33\s?170\s?150\s?250$/, /^2\s?4:27/]);
    const [slower, faster] = await app.byId('splits').getByTestId('bar').all();
    expect((await slower.boundingBox()).width).toBeLessThan((await faster.boundingBox()).width / 2);
    await expect(rowsOf(app, 'zones')).toHaveText([
        'Z5171+3:2033%',
        'Z4152–1700:000%',
        'Z3133–1516:4067%',
        /^Z2/,
        'Z1< 1140:000%',
    ]);
});

test('a set of reps is described, shaded and listed, and named on its card', async ({ app }) => {
    await app.start();
    await app.stride(60);
    for (const hr of [160, 165, 170]) {
        await app.stride(95, { speedMps: 4.2, cadenceSpm: 180, gctMs: 215, hr });
        await app.stride(60, { speedMps: 1.5, cadenceSpm: 110 });
    }
    await app.finish();
    await expect(app.byId('description')).toHaveText('3 × 400 m at 3:58 /km');
    await expect(app.byId('chart-pace').getByTestId('rep-shade')).toHaveCount(3);
    await expect(app.byId('chart-pace').getByTestId('y-axis')).toHaveText(/^4:005:00/);
    await expect(app.byId('reps').getByRole('row', { name: /^3,/ })).toHaveAccessibleName(
        /^3, Time 1:35, Distance (39|40)\d m, Pace 3:58 \/km, Speed 15.1 km\/h, Cadence 180 spm, Contact 215 ms, Peak 170 bpm$/,
    );
    await expect(app.byId('reps').getByTestId('aside')).toHaveText([
        /^Warm up/,
        'Walking 1:00 · 11:07 /km',
        /^Walking/,
        /^Cool down/,
    ]);
    await expect(rowsOf(app, 'movement')).toHaveText([
        /^Running\s?5:4/,
        /^Walking\s?3:0\d\s?11:07\s?110$/,
    ]);
    await app.button('Back').click();
    await expect(app.byId('run-card')).toContainText('3 × 400 m at 3:58 /km');
});

test('touching one chart reads that moment off all of them, and a swipe up still scrolls', async ({
    app,
    page,
}) => {
    await app.start();
    await app.stride(60);
    await app.stride(60, { speedMps: 0, cadenceSpm: 0, hr: 120 });
    await app.stride(60, { speedMps: 4, cadenceSpm: 180, hr: 170 });
    await app.finish();
    const reading = (metric) => app.byId(`chart-${metric}`).getByTestId('reading');
    await expect(app.byId('chart-pace').getByRole('img').first()).toHaveAccessibleName(
        'Pace over 3:00: from 5:33 /km to 4:10 /km, average 7:09 /km.',
    );
    const line = await app.byId('chart-pace').locator('path').getAttribute('d');
    const [slowY, fastY] = [...line.matchAll(/M[\d.]+,([\d.]+)/g)].map(([, y]) => Number(y));
    expect(fastY).toBeLessThan(slowY);

    const plot = app.byId('chart-pace').getByTestId('plot');
    await plot.scrollIntoViewIfNeeded();
    const { x, y, width } = await plot.boundingBox();
    const browser = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
        browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function press(fromX, byX = 0, byY = 0) {
        await touch('touchStart', { x: fromX, y: y + 60 });
        for (let step = 1; step <= 10; step += 1)
            await touch('touchMove', {
                x: fromX + (byX * step) / 10,
                y: y + 60 + (byY * step) / 10,
            });
    }
    const note = (metric) => app.byId(`chart-${metric}`).getByTestId('reading-note');
    await press(x + 20, width * 0.85 - 20);
    await expect(reading('pace')).toHaveText('4:10 /km · 14.4 km/h');
    await expect(note('pace')).toHaveText(/^2:3\d · 0.3\d km$/);
    await expect(reading('heartRate')).toHaveText('170 bpm');
    await touch('touchEnd');
    await expect(note('pace')).toHaveText('average 7:09 /km');

    await press(x + width / 2);
    await expect(reading('cadence')).toHaveText('-- spm');
    await touch('touchEnd');
    await expect(reading('cadence')).toHaveText('Cadence');

    await press(x + 20, 4, -150);
    await touch('touchEnd');
    await expect.poll(async () => (await plot.boundingBox()).y).toBeLessThan(y - 50);
    await expect(reading('pace')).toHaveText('Pace');
});

test('a run with no distance shows only what it has', async ({ app }) => {
    await app.record(31, { speedMps: 0, cadenceSpm: 0, hr: 0 });
    await expect(app.byId('summary')).toHaveText(
        /0\.00Distance km0:31Time--:--Pace \/kmMatch the treadmillReadings come from the pod/,
    );
});

test('check 10: in miles, a 1609 m run shows 1.00 mi and its pace for each mile', async ({
    app,
    page,
}) => {
    await app.record(500, { speedMps: 3.218 });
    await expect(app.byId('summary-distance')).toHaveText('1.61');
    await app.button('Back').click();
    await app.goTo('settings');
    await app.button(/^Units/).click();
    await page.getByRole('radio', { name: /Miles/ }).click();
    await app.button('Back').click();
    await app.goTo('home');
    await expect(app.byId('run-card')).toContainText('1.00 mi8:20 · 8:20 /mi');
    await app.byId('run-card').click();
    await expect(app.byId('summary-distance')).toHaveText('1.00');
    await expect(app.byId('total-pace')).toHaveText('8:20Pace /mi');
});
