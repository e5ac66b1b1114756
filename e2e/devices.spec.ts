import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('a watch asks for its role and before it replaces, then says that it is silent', async ({
    app,
    page,
}) => {
    await app.open();
    await app.pair(['pod']);
    await app.goTo('devices');
    await page.evaluate(() => (window.air.choosesWatch = true));
    await app.byId('choose-hr').click();
    await expect(app.text('How will you use Track Watch?')).toBeVisible();
    await expectAccessible(page);
    await app.button('Both').click();
    await expect(app.text('Replace Stride Pod with Track Watch?')).toBeVisible();
    await app.button('Replace').click();
    for (const kind of ['pod', 'hr']) {
        await expect(app.byId(`paired-${kind}`)).toContainText(/Track Watch.*Connected/);
    }

    await page.clock.fastForward(10_000);
    await expect(app.text(/turn on heart rate broadcast/)).toBeVisible();
    await expectAccessible(page);
    await app.goTo('home');
    await expect(app.byId('hr-chip')).toHaveText('No heart rate');
});
