import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
    await app.open();
    await app.pair();
});

async function match(app, typed) {
    await app.byId('match').click();
    await app.page.getByRole('textbox').fill(typed);
    await app.button('Match').click();
}

test('totals, form, splits and zones are what was run', async ({ app }) => {
    await app.start();
    await app.stride(400, { strike: 'heel' });
    await app.stride(200, { speedMps: 4, cadenceSpm: 180, gctMs: 220, hr: 175 });
    await app.finish();

    await expect(app.byId('summary-distance')).toHaveText('2.00');
    const totals = {
        duration: '10:00',
        pace: '5:00 /km',
        speed: '12.0 km/h',
        cadence: '173 spm',
        avgHr: '158 bpm',
        maxHr: '175 bpm',
    };
    for (const [name, text] of Object.entries(totals))
        await expect(app.byId(`total-${name}`)).toContainText(text);
    await expect(app.byId('form-groundContact')).toHaveText('Ground contact240 ms');
    await expect(app.byId('form-footStrike')).toContainText('Heel 67%Midfoot 33%Forefoot 0%');
    await app.byId('form-groundContact').click();
    await expect(app.byId('form-groundContact')).toContainText(
        'How long one foot stays on the belt',
    );

    const rowsOf = (table) =>
        app
            .byId(table)
            .getByRole('row')
            .filter({ has: app.page.getByRole('cell') });
    await expect(rowsOf('splits')).toHaveText([/^1\s?5:33\s?170\s?150\s?250$/, /^2\s?4:27/]);
    await expect(rowsOf('form-by-pace')).toHaveText([
        /^4:00–4:30\s?3:21\s?180\s?1.33\s?220/,
        /^5:30–6:00\s?6:39/,
    ]);
    await expect(app.byId('drift')).toContainText('can’t be compared');
    await expect(app.byId('zones')).toContainText('Z53:20Z40:00Z36:40');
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
    async function swipe(fromX, byX, byY) {
        const touch = (type, share) =>
            browser.send('Input.dispatchTouchEvent', {
                type,
                touchPoints:
                    type === 'touchEnd'
                        ? []
                        : [{ x: fromX + byX * share, y: y + 60 + byY * share }],
            });
        await touch('touchStart', 0);
        for (let step = 1; step <= 10; step += 1) await touch('touchMove', step / 10);
        await touch('touchEnd');
    }
    await swipe(x + 20, width * 0.85 - 20, 0);
    await expect(reading('pace')).toHaveText(/^4:10 \/km at 2:3\d$/);
    await expect(reading('heartRate')).toHaveText(/^170 bpm at 2:3\d$/);
    await plot.click({ position: { x: width / 2, y: 40 } });
    await expect(reading('cadence')).toHaveText(/^-- spm at 1:3\d$/);

    await swipe(x + 20, 4, -150);
    await expect.poll(async () => (await plot.boundingBox()).y).toBeLessThan(y - 50);
    await expect(reading('heartRate')).toHaveText(/^120 bpm at 1:3\d$/);
});

test('matching the treadmill corrects the run and the week, calibrates the pod, and can be undone', async ({
    app,
    page,
}) => {
    await app.record(400);
    await match(app, '3');
    await expect(page.getByRole('alert')).toHaveText('Use a number from 0.60 km to 2.40 km.');
    await page.getByRole('textbox').fill(' ๑,๓๒ km');
    await app.button('Match').click();
    await expect(page.getByRole('dialog')).toContainText('multiplied by 1.100');
    await app.button('Use for future runs').click();
    await expect(app.byId('summary-distance')).toHaveText('1.32');
    await expect(app.byId('total-pace')).toContainText('5:03');
    await app.button('Back').click();
    await expect(app.byId('week-totals')).toContainText('1.32 km');

    await app.byId('run-card').click();
    await app.byId('match').click();
    await app.button('Undo the match').click();
    await expect(app.byId('summary-distance')).toHaveText('1.20');
    await app.button('Back').click();
    await app.record(100);
    await expect(app.byId('summary-distance')).toHaveText('0.33');
});

test('unmeasured time is stated, and a match absorbs it without offering a factor', async ({
    app,
    page,
}) => {
    await app.start();
    await app.stride(400);
    await page.clock.runFor(65_000);
    await app.finish();
    await expect(app.text('1:00 was not measured')).toBeVisible();
    await expect(app.byId('splits')).toContainText('0.20*');
    await match(app, '1.40');
    await expect(app.byId('summary-distance')).toHaveText('1.40');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.text('not measured')).toHaveCount(0);
});

test('a run with no distance shows only what it has', async ({ app }) => {
    await app.record(31, { speedMps: 0, cadenceSpm: 0, hr: 0 });
    await expect(app.byId('summary')).toHaveText(/0\.00km0:31DurationReadings come from the pod/);
});

test('from the fourth run at a pace, the usual range shows live and in the summary', async ({
    app,
}) => {
    for (const gctMs of [244, 256, 250]) {
        await app.record(61, { gctMs });
        await expect(app.byId('usual')).toContainText('After 3 earlier runs');
        await app.button('Back').click();
    }
    await app.start();
    await app.stride(61, { gctMs: 260 });
    const band = app.byId('tile-groundContact').getByTestId('usual-band');
    await expect(band).toBeVisible();
    await expect(band).toHaveAccessibleName('usually 244–256');
    await app.stride(3, { speedMps: 4 });
    await expect(band).toBeHidden();
    await app.finish();
    await expect(app.byId('usual')).toContainText('Ground contact 260 msusually 244–256');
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
    await expect(app.byId('run-card')).toContainText('1.00 mi · 8:20 · 8:20 /mi');
    await app.byId('run-card').click();
    await expect(app.byId('summary-distance')).toHaveText('1.00');
    await expect(app.byId('total-pace')).toContainText('8:20 /mi');
});
