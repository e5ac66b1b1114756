import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on what axe rates serious or critical. axe needs timers, so the clock must be running. */
export async function expectAccessible(page: Page, onlyRule?: string) {
    const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
    const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze();
    const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
}
