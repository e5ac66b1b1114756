import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const PAGES = ['about', 'language', 'max-heart-rate', 'theme', 'units', 'zones'];

/** Goes through the screens and their dialogs, by test id so that any language works. */
async function tour(app, look) {
    const { page } = app;
    const dismiss = () => page.keyboard.press('Escape');
    const lookAt = async (testId) => {
        await expect(app.byId(testId).first()).toBeVisible();
        await look();
    };
    const ask = async (open) => {
        await open();
        await expect(page.getByRole('dialog')).toBeVisible();
        await expect(page.getByRole('progressbar')).toBeHidden();
        await look();
        await dismiss();
    };

    await lookAt('start');
    await ask(() => app.byId('start').click());
    await app.goTo('history');
    await lookAt('history');
    await app.goTo('settings');
    await app.byId('demo-switch').click();
    await lookAt('demo-slow');
    await app.goTo('devices');
    await lookAt('paired-pod');
    await app.goTo('home');
    await app.start();
    await page.clock.runFor(400_000);
    await page.clock.resume();
    await lookAt('tiles');
    await ask(() => app.byId('stop').press('Enter'));
    await app.byId('pause').click();
    await lookAt('resume');
    await page.goBack();
    await lookAt('run-in-progress');
    await app.byId('run-in-progress').click();
    await app.holdStop();
    await expect(app.byId('usual')).toBeVisible();
    await app.byId('form-legSwing').click();
    await lookAt('summary');
    for (const action of ['match', 'rename', 'delete']) await ask(() => app.byId(action).click());
    await page.goBack();
    await lookAt('run-card');

    // A second run has a usual to be compared with, and gives History its trend.
    await app.start();
    await page.clock.runFor(200_000);
    await look();
    await app.finish();
    await lookAt('form-by-speed');
    await page.goBack();
    await app.goTo('history');
    await lookAt('trend-dot');

    await app.goTo('settings');
    await ask(() => Promise.all([page.waitForEvent('download'), app.byId('back-up').click()]));
    await ask(async () => {
        const chooser = page.waitForEvent('filechooser');
        await app.byId('restore').click();
        await (await chooser).setFiles('package.json');
    });

    await app.goTo('home');
    await app.start();
    await page.clock.runFor(40_000);
    await page.clock.resume();
    await ask(() => page.reload());
    const answers = page.getByRole('dialog').getByRole('button');
    await answers.last().click();
    await look();
    await answers.first().click();
    await expect(page.getByRole('dialog')).toBeHidden();

    for (const path of [
        '/layout',
        '/pod-care',
        '/runs/gone',
        '/nowhere',
        ...PAGES.map((p) => `/settings/${p}`),
    ]) {
        await page.goto(path);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await look();
    }
    await page.getByRole('textbox').first().fill('500');
    await ask(() => page.getByRole('button').first().click());
}

// The tour is long, and axe takes seconds on a summary.
test.slow();

for (const theme of ['light', 'dark']) {
    test(`axe finds nothing serious on any screen in the ${theme} theme`, async ({ app, page }) => {
        await app.open({ settings: { theme } });
        // A theme changes only colours, so the other rules are checked once.
        await tour(app, () =>
            expectAccessible(page, theme === 'dark' ? 'color-contrast' : undefined),
        );
    });
}

/** Runs in the page: the words that a runner can see or hear, and the colour behind them. */
function readScreen() {
    const shown = [...document.querySelectorAll('body *')].filter((node) => node.checkVisibility());
    const words = shown.flatMap((node) => [
        node.ariaLabel,
        node.placeholder,
        ...[...node.childNodes].map((child) => child.nodeValue),
    ]);
    let behind = document.elementFromPoint(2, innerHeight - 2);
    const colourOf = (node) => getComputedStyle(node).backgroundColor;
    while (behind.parentElement && colourOf(behind) === 'rgba(0, 0, 0, 0)')
        behind = behind.parentElement;
    return { words: words.join(' '), ground: colourOf(behind) };
}

test('check 12: in Thai and dark, every screen switches, with no English left', async ({
    app,
    page,
}) => {
    await app.open({ path: '/settings' });
    for (const [row, choice] of [
        [/^Theme/, 'Dark'],
        [/^Language/, 'ไทย'],
    ]) {
        await app.button(row).click();
        await page.getByRole('radio', { name: choice }).click();
        await page.goBack();
    }
    await app.goTo('home');

    await tour(app, async () => {
        const { words, ground } = await page.evaluate(readScreen);
        expect(words).toMatch(/[ก-๛]{4}/);
        expect(
            words.replace(/Treadmill Companion|English|GPS|\.jsonl\.gz/g, '').match(/[a-z]{2,}/gi),
        ).toBeNull();
        expect(['rgb(10, 10, 10)', 'rgba(0, 0, 0, 0.6)']).toContain(ground);
    });
});
