import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const MINUTE_S = 61;

async function nextDay(app) {
    await app.button('Back').click();
    await app.page.clock.fastForward('24:00:00');
}
const rowsOf = (table) => table.getByRole('row').filter({ has: table.page().getByRole('cell') });

test('from the second run, tiles and the summary compare form with the runner’s curve', async ({
    app,
}) => {
    await app.open();
    await app.pair();
    await app.start();
    await app.stride(90, { strike: 'heel' });
    await app.stride(90, { speedMps: 4, cadenceSpm: 180, gctMs: 220, legSwingMs: 447 });
    await expect(app.byId('tile-groundContact')).not.toContainText('usual');
    await app.finish();
    await expect(app.byId('usual')).toContainText('Your next run will show');
    await expect(rowsOf(app.byId('form-by-speed'))).toHaveText([
        /^10\.8\s?1:(29|30)\s?250\s?456\s?170\s?1\.06$/,
        /^14\.4\s?1:3[01]\s?220\s?447\s?180\s?1\.33$/,
    ]);
    await expect(app.byId('start-to-finish')).toBeHidden();
    const strike = app.byId('form-footStrike');
    await expect(strike).toContainText(/10\.8 km\/hHeel 100%14\.4 km\/hMidfoot 100%/);
    await expect(strike.getByLabel('Foot strike over time')).toHaveAccessibleName(
        /start: Heel 100%.*finish: Heel 0%, Midfoot 100%/,
    );
    await nextDay(app);

    // At a speed between the two that the curve was fitted to, where it gives 234 ms.
    const between = { speedMps: 3.5, cadenceSpm: 175, legSwingMs: 451 };
    await app.start();
    await app.stride(120, { ...between, gctMs: 234 });
    await expect(app.byId('tile-groundContact')).toContainText(/234\s?usual/);
    await app.stride(120, { ...between, gctMs: 254 });
    await expect(app.byId('tile-groundContact')).toContainText(/254\D*2[01]/);
    await app.finish();
    await expect(app.byId('usual')).toContainText(
        /^Ground contact was 1[01]\sms longer than your usual at these speeds\.Compared with your previous run/,
    );
    await expect(app.byId('form-cadence')).toHaveText('Cadence175 spmAs usual');
    await app.byId('form-cadence').click();
    await expect(app.byId('form-cadence')).toContainText('Steps a minute');
    await expect(app.byId('start-to-finish')).toContainText(
        'Ground contact at 4:46 /km went from 234 ms in the first third to 254 ms in the last.',
    );
    await app.byId('form-by-speed').getByRole('radio', { name: 'Cadence' }).click();
    await expect(app.byId('form-by-speed').getByRole('img').first()).toHaveAccessibleName(
        'Cadence against speed. 175 spm at 12.6 km/h, usually 175 spm.',
    );
    await expectAccessible(app.page);
});

test('a pod with no form gets cadence and stride, and History shows them changing', async ({
    app,
    page,
}) => {
    await app.open({ bluetooth: { firmware: '1.2.9' } });
    await app.pair();
    for (const [index, cadenceSpm] of [164, 164, 164, 172, 172, 172].entries()) {
        await app.record(MINUTE_S, { cadenceSpm });
        await expect(page.getByRole('heading', { name: 'Cadence and stride' })).toBeVisible();
        if (index === 3) await expect(app.byId('usual')).toContainText('Cadence was 8 spm higher');
        await expect(app.byId('summary')).not.toContainText(/Running form|contact/i);
        await nextDay(app);
    }
    // From Wednesday on: five runs of 183 m last week, and Monday's in this one.
    await expect(app.byId('last-week')).toHaveText('0.92 kmlast week');

    await app.goTo('history');
    const firstRow = app.byId('week-header').first();
    await expect(firstRow).toHaveText('11–17 Jan1 run · 0.18 km');
    await expect(app.byId('weeks').getByRole('img')).toHaveAccessibleName(
        /0\.00 km, 0\.92 km, 0\.18 km\.$/,
    );
    await expect(app.byId('trend')).toContainText('Form at 10.8 km/h');
    await expect(app.byId('trend-sentence')).toHaveText(
        'Cadence is 8 spm higher than earlier in January.',
    );
    await expect(app.byId('trend').getByRole('radio')).toHaveText(['Cadence', 'Stride']);
    await expect(app.byId('run-card').first()).toBeInViewport();

    await expect(app.byId('trend-dot')).toHaveCount(6);
    await expectAccessible(page);
    const { x, y } = await app.byId('trend-dot').nth(3).boundingBox();
    await page.mouse.click(x + 8, y + 12);
    await expect(app.byId('usual')).toContainText('Compared with your last 3 runs');
});
