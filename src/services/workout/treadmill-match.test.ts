import { TestPhone } from '@test/test-phone';

async function matchedAndAccepted() {
    const phone = await TestPhone.paired();
    const { id } = (await phone.record(400)).workout;
    const { treadmill } = phone.app;
    expect(await treadmill.match(id, 1260)).toEqual({ kind: 'offer', factor: 1.05 });
    await treadmill.setFactor(id, 1.05);
    expect(phone.devices.paired.pod.factor).toBe(1.05);
    return { phone, id };
}

test('undoing a match offers to undo the factor that it set, after a relaunch and a correction too', async () => {
    const { phone, id } = await matchedAndAccepted();
    await phone.relaunch();
    const { treadmill } = phone.app;
    expect(await treadmill.match(id, 1260)).toEqual({ kind: 'none', reason: 'agrees' });
    await treadmill.setFactor(id, (await treadmill.match(id, 1320)).factor);
    expect(await treadmill.match(id, null)).toEqual({ kind: 'undoFactor', factor: 1 });
    await treadmill.setFactor(id, 1);
    expect(phone.devices.paired.pod.factor).toBe(1);
    expect(await treadmill.match(id, null)).toBeNull();
});

test('it leaves alone a factor that a later run set', async () => {
    const { phone, id } = await matchedAndAccepted();
    const later = (await phone.record(400)).workout;
    await phone.app.treadmill.setFactor(later.id, 1.1);
    expect(await phone.app.treadmill.match(id, null)).toBeNull();
});
