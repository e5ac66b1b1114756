import { expect, test } from './support/fixtures';

const EASY = { speedMps: 2.5, cadenceSpm: 162, gctMs: 285 };
const FAST = { speedMps: 4, cadenceSpm: 178, gctMs: 225 };

async function pairAndStart(app, options, kinds) {
    await app.open(options);
    await app.pair(kinds);
    await app.start();
}

test('the header counts from each change of speed, with the last rep and each split', async ({
    app,
}) => {
    await pairAndStart(app);
    const tiles = await app.byId('tiles').boundingBox();
    await app.stride(120, EASY);
    await expect(app.byId('status')).toHaveText('2:00at this pace0.30 km');
    await app.stride(100, FAST);
    await expect(app.byId('status')).toHaveText('1:40at this pace0.40 km');
    await app.stride(60, EASY);
    await expect(app.byId('status')).toHaveText('1:00at this pace0.15 kmlast rep1:40 · 4:10 /km');

    // The first km ends at 5:40.
    await app.stride(68, EASY);
    await expect(app.byId('status')).toHaveText('2:08at this pace0.32 kmkm 15:40');
    expect(await app.byId('tiles').boundingBox()).toEqual(tiles);
    await app.stride(3, EASY);
    await expect(app.byId('split')).toBeHidden();
    await expect(app.byId('last-rep')).toBeVisible();

    await app.stride(30, { speedMps: 1.4, cadenceSpm: 112 });
    await expect(app.byId('movement')).toHaveText('walking0.04 km');
    await app.finish();
    await expect(app.byId('summary')).toContainText('5:40');
});

test('the form tiles say nothing on a first run, and then "usual" or the difference', async ({
    app,
    page,
}) => {
    const note = (metric) => app.byId(`tile-${metric}`).getByTestId('note');
    await pairAndStart(app);
    await app.stride(300);
    await expect(app.byId('tile-groundContact')).toHaveText('Contact ms250');
    await app.finish();
    await page.goBack();

    await app.start();
    await app.stride(90);
    await expect(note('groundContact')).toHaveText('usual');
    await expect(note('cadence')).toHaveText('usual·1.06m');
    await app.stride(120, { gctMs: 270, legSwingMs: 436 });
    await expect(note('groundContact')).toHaveText('▲20vs usual');
    await expect(note('legSwing')).toHaveText('▼20vs usual');
    await expect(note('legSwing').getByRole('img')).toHaveAccessibleName('20 lower');
});

test('with no heart rate monitor and no cadence, nothing is made up', async ({ app }) => {
    const layouts = { landscape: [{ metric: 'heartRate', size: 'L', style: 'number' }] };
    await pairAndStart(app, { bluetooth: { hasForm: false }, layouts }, ['pod']);
    await app.stride(15, { cadenceSpm: 0 });
    await expect(app.value('pace')).toHaveText('5:33');
    await expect(app.byId('tile-cadence')).toHaveText('Cadence spm--');
    await expect(app.byId('tiles').locator('> *')).toHaveCount(5);
    await expect(app.byId('heart')).toBeHidden();
    await app.resize(844, 390);
    await expect(app.byId('tile-heartRate')).toContainText('No heart rate monitor paired');
});

test('a heart rate that is only held is dimmed, and an hour of standing says why the run paused', async ({
    app,
    page,
}) => {
    await pairAndStart(app);
    await app.stride(40);
    await expect(app.byId('heart')).toHaveCSS('opacity', '1');
    await page.clock.runFor(4000);
    await expect(app.byId('header-hr')).toHaveText('150');
    await expect(app.byId('heart')).toHaveCSS('opacity', '0.65');
    await page.clock.fastForward(3_700_000);
    await expect(app.byId('status')).toHaveText('Paused after an hour with no movement');
    await expect(app.byId('resume')).toBeVisible();
});
