import { expect, test } from './support/fixtures';

test('a Demo workout goes from Home to its summary, and is there after a reload', async ({
    app,
    page,
}) => {
    await app.open({ bluetooth: null });
    await app.byId('start').click();
    await app.button('Turn on Demo mode').click();
    await expect(app.byId('pod-chip')).toHaveText('Pod connected · 82%');
    await app.start();
    await page.clock.runFor(125_000);

    await expect(app.byId('demo-badge').last()).toBeVisible();
    await expect(app.value('time')).toHaveText('2:05');
    await expect(app.value('pace')).toHaveText(/^[456]:\d\d$/);
    await expect(app.value('speed')).toHaveText(/^(9|1[012])\.\d$/);
    await expect(app.value('cadence')).toHaveText(/^1(6[5-9]|7[0-5])$/);
    await expect(app.value('groundContact')).toHaveText(/^2[4-8]\d$/);
    await expect(app.value('distance')).toHaveText(/^0\.[34]\d$/);
    // The pod's next total still has the metres up to the pause in it.
    await app.byId('pause').click();
    await page.clock.runFor(2000);
    const distance = await app.value('distance').innerText();
    await app.holdStop();
    await expect(app.byId('summary-distance')).toHaveText(distance);
    await expect(app.byId('total-duration')).toContainText('2:05');

    await app.button('Back').click();
    await expect(app.byId('week-totals')).toContainText(`${distance} km`);
    await page.reload();
    await expect(app.byId('week-totals')).toContainText('1 Demo run is not counted.');
    for (const text of [`${distance} km2:05`, 'Treadmill run 6 Jan 2027', 'Demo'])
        await expect(app.byId('run-card')).toContainText(text);
    await app.byId('run-card').click();
    await expect(app.byId('summary-distance')).toHaveText(distance);
});

test('a pod’s and a strap’s bytes become the right numbers on the tiles', async ({ app }) => {
    await app.open();
    await app.pair();
    await app.start();
    // 3.25 m/s, 86 strides a minute on one foot, 226 cm a stride; 152 bpm; forefoot, 241 and 457 ms.
    const second = (n) => {
        const total = 5000 + Math.round(n * 32.5);
        return [
            [
                n * 1000,
                'runningSpeed',
                [0x07, 0x40, 0x03, 86, 226, 0, total & 255, total >> 8, 0, 0],
            ],
            [n * 1000, 'heartRate', [0x16, 152, 0x8a, 0x01]],
            [n * 1000, 'form', [3, 241, 0, 0xc9, 0x01]],
        ];
    };
    await app.play(Array.from({ length: 81 }, (_, n) => second(n)).flat());

    const expected = {
        time: '1:20',
        speed: '11.7',
        pace: '5:08',
        distance: '0.26',
        cadence: '172',
        groundContact: '241',
        footStrike: 'Fore',
        legSwing: '457',
    };
    for (const [metric, text] of Object.entries(expected))
        await expect(app.value(metric)).toHaveText(text);
    await expect(app.byId('tile-pace')).toHaveText('Pace /km5:08average5:08');
    await expect(app.byId('tile-cadence')).toHaveText('Cadence spm172stride1.13m');
    await expect(app.byId('header-hr')).toHaveText('152');
    await expect(app.byId('header-zone')).toHaveText('Z4');
    await expect(app.byId('header-battery')).toHaveText('76%');
});

test('check 3: pairing a pod raises the card with battery and firmware, and Home shows it', async ({
    app,
    page,
}) => {
    await app.open();
    await app.byId('start').click();
    await app.button('Go to Devices').click();
    await app.holdClock();
    await app.byId('choose-pod').click();
    await expect(app.byId('pod-card')).toBeVisible();
    await expect(app.byId('pod-card')).toHaveText(
        'Stride Pod connectedBattery 76% · Firmware 1.3.0',
    );
    await page.clock.runFor(3900);
    await expect(app.byId('pod-card')).toBeInViewport({ ratio: 1 });
    await page.clock.runFor(200);
    await expect(app.byId('pod-card')).toBeHidden();
    await app.goTo('home');
    await expect(app.byId('pod-chip')).toHaveText('Pod connected · 76%');
});

for (const [title, bluetooth] of [
    ['Bluetooth is off', { isAvailable: false }],
    ['No Bluetooth here', null],
]) {
    test(`Devices explains "${title}", and offers no pairing`, async ({ app }) => {
        await app.open({ path: '/devices', bluetooth });
        await expect(app.text(title)).toBeVisible();
        await expect(app.byId('choose-pod')).toBeHidden();
        await app.button('Open Settings').click();
        await expect(app.byId('demo-switch')).toBeVisible();
    });
}

test('Start needs no scrolling on a small phone, upright or on its side', async ({ app, page }) => {
    await app.open();
    for (const [width, height] of [
        [320, 568],
        [568, 320],
        [844, 390],
    ]) {
        await page.setViewportSize({ width, height });
        await expect(app.byId('start')).toBeInViewport({ ratio: 1 });
    }
});
