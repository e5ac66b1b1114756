import type { Page } from '@playwright/test';

/** Runs in the page, before the test's clock replaces its timers. */
function keepRealTimers() {
    window.realTimers = { set: setTimeout.bind(window), clear: clearTimeout.bind(window) };
}

/** Runs in the page, after that. The two kinds of timer have ids far apart. */
function freeTimersWithNoDelay() {
    const { setTimeout: setHeld, clearTimeout: clearHeld, realTimers } = window;
    window.setTimeout = (work, delayMs, ...rest) =>
        (delayMs > 0 ? setHeld : realTimers.set)(work, delayMs, ...rest);
    window.clearTimeout = (id) => (id < 2 ** 31 ? realTimers.clear(id) : clearHeld(id));
}

/**
 * Gives the test the page's clock. Layout and queries hand over their results on timers with no
 * delay, so those still fire by themselves: a held clock stops time, and not the page.
 */
export async function installClock(page: Page, time: Date) {
    await page.context().addInitScript(keepRealTimers);
    await page.clock.install({ time });
    await page.context().addInitScript(freeTimersWithNoDelay);
}
