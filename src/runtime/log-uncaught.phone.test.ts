import { sendErrorsTo } from '@/model/log-error';

const logged = jest.fn();
const defaultHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeAll(() => {
    sendErrorsTo(logged);
    ErrorUtils.setGlobalHandler(defaultHandler);
    Object.assign(globalThis, {
        __DEV__: false,
        HermesInternal: { enablePromiseRejectionTracker },
    });
    jest.requireActual('./log-uncaught');
    Object.assign(globalThis, { __DEV__: true });
});
beforeEach(() => logged.mockClear());

test('a fatal error is logged before React Native ends the app', () => {
    const error = new Error('fatal');
    ErrorUtils.reportFatalError(error);
    expect(logged.mock.calls).toEqual([['running the app', error]]);
    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
    expect(logged.mock.invocationCallOrder[0]).toBeLessThan(
        defaultHandler.mock.invocationCallOrder[0],
    );
});

test('a release tracks rejections of every kind', () => {
    const [[{ allRejections, onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;
    onUnhandled(1, 'no reason');
    expect(allRejections).toBe(true);
    expect(logged.mock.calls).toEqual([['waiting for a promise', 'no reason']]);
});
