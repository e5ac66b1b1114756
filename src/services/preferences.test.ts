import { TestPhone } from '@test/test-phone';

async function launchWith(stored) {
    const phone = new TestPhone();
    Object.entries(stored).forEach(([key, text]) => phone.keyValues.set(key, text));
    await phone.launch();
    const { settings, layouts, app } = phone.app.stores;
    return {
        phone,
        settings: settings.getState(),
        layouts: layouts.getState(),
        notice: app.getState().notice,
    };
}

test('damaged settings fall back field by field, are reported once, and are never overwritten', async () => {
    const text = JSON.stringify({
        units: 'mi',
        maxHr: 900,
        zoneBounds: [60, 60, 80, 90],
        theme: 'dark',
    });
    const { phone, settings, notice } = await launchWith({ settings: text });
    expect(settings).toMatchObject({
        units: 'mi',
        maxHr: 190,
        zoneBounds: [60, 70, 80, 90],
        theme: 'dark',
    });
    expect(notice).toBe('settingsDamaged');
    await phone.relaunch();
    expect(phone.app.stores.app.getState().notice).toBeNull();
    phone.app.preferences.change({ units: 'km' });
    expect(phone.keyValues.get('settings.damaged')).toBe(text);
});

test.each(['{"units":', '', 'null', '[]', '7'])(
    'settings of "%s" give the defaults and a notice',
    async (text) => {
        const { settings, notice } = await launchWith({ settings: text });
        expect([settings.units, notice]).toEqual(['km', 'settingsDamaged']);
    },
);

test('a bad layout or device costs only itself', async () => {
    const tiles = [{ metric: 'pace', style: 'number', size: 'L' }];
    const { phone, layouts } = await launchWith({
        layouts: JSON.stringify({ portrait: [{ ...tiles[0], style: 'dial' }], landscape: tiles }),
        devices: JSON.stringify({ pod: { id: 'pod-1', kind: 'pod', factor: 40 }, hr: 'strap' }),
    });
    expect(layouts).toEqual({ portrait: null, landscape: tiles });
    expect(phone.devices.paired).toMatchObject({ pod: { id: 'pod-1', factor: 1 }, hr: null });
});

test('missing and unknown fields are no damage', async () => {
    expect((await launchWith({ settings: '{"units":"mi","later":1}' })).notice).toBeNull();
});

test('a change that cannot be stored applies, and says so', async () => {
    const { phone } = await launchWith({});
    phone.keyValues.set = () => {
        throw new Error('No space left');
    };
    phone.app.preferences.change({ units: 'mi' });
    expect(phone.app.stores.settings.getState().units).toBe('mi');
    expect(phone.app.stores.app.getState().notice).toBe('settingsNotSaved');
});

test('the language is the phone’s until the runner chooses one', async () => {
    const { phone } = await launchWith({});
    phone.language = 'th';
    phone.foreground.emit(true);
    expect(phone.app.i18n.t('home:start')).toBe('เริ่มวิ่ง');
    phone.app.preferences.change({ language: 'en' });
    expect(phone.app.i18n.t('home:start')).toBe('Start Workout');
});
