import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

/** Every test fails on a console error, and on a request that leaves the app's own origin. */
export const test = base.extend({
    app: async ({ page, context, baseURL }, provide) => {
        const problems = [];
        context.on('console', (message) => {
            if (message.type() === 'error') problems.push(`console: ${message.text()}`);
        });
        context.on('weberror', (error) => problems.push(`uncaught: ${error.error().stack}`));
        context.on('request', (request) => {
            const url = new URL(request.url());
            if (url.protocol !== 'data:' && url.origin !== baseURL)
                problems.push(`request: ${url}`);
        });
        await provide(new AppDriver(page));
        expect(problems).toEqual([]);
    },
});

export { expect };
