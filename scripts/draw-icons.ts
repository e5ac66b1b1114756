// Renders every icon from assets/icons/mark.svg. Run `npx tsx scripts/draw-icons.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';

const FOLDER = path.join(__dirname, '../assets/icons');
const LIME = '#a3e635';
const NEAR_BLACK = '#0a0a0a';

interface Icon {
    sizePx: number;
    /** The mark's share of the width. */
    scale: number;
    ink: string;
    ground?: string;
    cornerPercent?: number;
}

const ICONS: Record<string, Icon> = {
    app: { sizePx: 1024, scale: 0.66, ink: NEAR_BLACK, ground: LIME },
    // A launcher may crop to a circle of 61 % of the width. Themed icons use its outline alone.
    adaptive: { sizePx: 1024, scale: 0.42, ink: NEAR_BLACK },
    // Android's status bar wants white on nothing.
    notification: { sizePx: 96, scale: 0.92, ink: '#ffffff' },
    splash: { sizePx: 768, scale: 0.62, ink: NEAR_BLACK, ground: LIME, cornerPercent: 50 },
    favicon: { sizePx: 96, scale: 0.78, ink: NEAR_BLACK, ground: LIME, cornerPercent: 22 },
};

function pageFor(mark: string, { scale, ink, ground = 'none', cornerPercent = 0 }: Icon): string {
    return `
        <style>
            body { margin: 0 }
            div { display: grid; place-items: center; height: 100vh }
            div { color: ${ink}; background: ${ground}; border-radius: ${cornerPercent}% }
            svg { width: ${scale * 100}vw }
        </style>
        <div>${mark}</div>`;
}

async function drawIcons(): Promise<void> {
    const mark = readFileSync(path.join(FOLDER, 'mark.svg'), 'utf8');
    const browser = await chromium.launch({ executablePath: findChromium() });
    try {
        const page = await browser.newPage();
        for (const [name, icon] of Object.entries(ICONS)) {
            await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
            await page.setContent(pageFor(mark, icon));
            await page.screenshot({ path: path.join(FOLDER, `${name}.png`), omitBackground: true });
        }
    } finally {
        await browser.close();
    }
}

void drawIcons();
