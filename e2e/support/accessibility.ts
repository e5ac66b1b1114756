import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on what axe rates serious or critical. axe needs timers, so the clock must be running. */
export async function expectAccessible(page: Page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
}
