// Takes the README's pictures from the production web build: npm run screenshots
import { mkdirSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../scripts/chromium';
import { serveBuild } from '../scripts/serve-build';
import { AppDriver, MORNING } from './support/app-driver';
import { packetsOf, treadmillRunner } from './support/runner-packets';

const FOLDER = 'docs/screenshots';
const DAY_MS = 86_400_000;

/** The simulated runner goes through the scripted pod and strap, so every figure is the app's. */
async function run(app, seed, minutes) {
    await app.start();
    const seconds = treadmillRunner(seed)(minutes * 60 + 19);
    await app.play(
        seconds.flatMap((second, at) => packetsOf(second).map((packet) => [at * 1000, ...packet])),
    );
}

async function main() {
    const { url, server } = await serveBuild('dist/web', 0);
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage({
        baseURL: url,
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 1.5,
        timezoneId: 'Asia/Bangkok',
        colorScheme: 'dark',
    });
    const app = new AppDriver(page);
    const take = async (name) => {
        await page.mouse.move(0, 0);
        await page.waitForTimeout(500);
        await page.screenshot({ path: `${FOLDER}/${name}.png` });
    };
    const scrollTo = (heading) =>
        page.getByRole('heading', { name: heading }).evaluate((node) => node.scrollIntoView());

    mkdirSync(FOLDER, { recursive: true });
    await app.open({ time: new Date(MORNING.getTime() - 2 * DAY_MS) });
    await app.pair();
    for (const [day, minutes] of [28, 41, 22].entries()) {
        await run(app, day, minutes);
        await app.finish();
        await app.button('Back').click();
        await page.clock.fastForward(day === 1 ? 2 * DAY_MS : DAY_MS);
    }
    await app.stride(1, { speedMps: 0, cadenceSpm: 0, hr: 64 });
    await take('home');

    await run(app, 12, 24);
    await take('workout');
    await app.resize(844, 390);
    await take('workout-landscape');
    await app.resize(390, 844);
    await app.finish();
    await take('summary');
    await scrollTo('Over time');
    await app.byId('plot').first().click();
    await take('charts');

    await browser.close();
    server.close();
}

void main();
