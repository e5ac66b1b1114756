import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import { readFit } from '../test/read-fit';
import { expect, test } from './support/fixtures';

const KEPT_BACKUP = readFileSync('test/backups/version-1.jsonl.gz');

async function download(app, testId: string) {
    const [file] = await Promise.all([app.page.waitForEvent('download'), app.byId(testId).click()]);
    return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

async function restore(app, buffer: Buffer) {
    await app.goTo('settings');
    const chooser = app.page.waitForEvent('filechooser');
    await app.byId('restore').click();
    await (await chooser).setFiles({ name: 'backup', mimeType: 'application/gzip', buffer });
}

async function expectMessage(app, text: RegExp) {
    await expect(app.page.getByRole('dialog').last()).toContainText(text);
    await app.button('OK').click();
}

/** The words and the drawings of each run's summary, newest first. */
async function everySummary(app, count: number) {
    await app.goTo('history');
    const runs = app.byId('history').getByTestId('run-card');
    await expect(runs).toHaveCount(count);
    const summaries = [];
    for (let index = 0; index < count; index += 1) {
        await runs.nth(index).click();
        await expect(app.text('Running form')).toBeVisible();
        let last;
        await expect(async () => {
            const before = last;
            last = await app.byId('summary').evaluate((summary) => ({
                words: summary.innerText,
                lines: [...summary.querySelectorAll('path')].map((path) => path.getAttribute('d')),
            }));
            expect(last).toEqual(before);
        }).toPass({ intervals: [400] });
        summaries.push(last);
        await app.button('Back').click();
    }
    return summaries;
}

test('a backup outlives a wipe with every summary the same, and twice adds nothing', async ({
    app,
    page,
    baseURL,
}) => {
    await app.open({ settings: { units: 'mi' } });
    await app.pair();
    await app.record(70);
    await app.button('Back').click();
    await app.start();
    await app.stride(40, { speedMps: 4, gctMs: 230, strike: 'fore' });
    await app.byId('pause').click();
    await app.stride(25, { speedMps: 0 });
    await app.byId('resume').click();
    await app.stride(40, { hr: 170 });
    await app.finish();

    const fit = await download(app, 'share-run');
    expect(fit.name).toMatch(/^2027-01-06-06\d\d-Treadmill-run\.fit$/);
    expect((await readFit(fit.bytes)).sessions).toMatchObject([
        { sub_sport: 'treadmill', total_timer_time: 80, total_elapsed_time: 105 },
    ]);
    await app.button('Back').click();
    const before = await everySummary(app, 2);

    await app.goTo('settings');
    await expect(app.byId('back-up')).toContainText('No backup yet');
    const backup = await download(app, 'back-up');
    await expectMessage(app, /It holds 2 runs/);
    await expect(app.byId('back-up')).toContainText('Last backup: 6 Jan 2027');

    await page.goto('/metadata.json');
    const browser = await page.context().newCDPSession(page);
    await browser.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
    await page.evaluate(() =>
        localStorage.setItem('mmkv.default\\settings', '{"onboardingDone":true}'),
    );
    await page.goto('/');
    await expect(app.text('No runs yet')).toBeVisible();

    await restore(app, backup.bytes);
    await app.button('Use the backup’s settings').click();
    await expectMessage(app, /2 runs were added.\s+Your settings were replaced./);
    expect(await everySummary(app, 2)).toEqual(before);

    await restore(app, backup.bytes);
    await expectMessage(app, /No runs were added.\s+2 runs were already here./);
    await app.goTo('history');
    await expect(app.byId('history').getByTestId('run-card')).toHaveCount(2);
});

test('a file that is no whole backup is named as such, and adds nothing', async ({ app }) => {
    await app.open();
    const newer = gunzipSync(KEPT_BACKUP).toString().replace('"version":1', '"version":99');
    for (const [bytes, message] of [
        [KEPT_BACKUP.subarray(0, -300), /cut short/],
        [Buffer.from('t_ms,source,hex\n'), /not a backup from this app/],
        [gzipSync(newer), /newer version of this app/],
    ]) {
        await restore(app, bytes);
        await expectMessage(app, message);
    }
    await app.goTo('history');
    await expect(app.text('No runs yet').last()).toBeVisible();
});
