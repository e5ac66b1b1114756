// Runs Expo's CLI with no network and no telemetry, the same way on every operating system.
const { spawnSync } = require('node:child_process');

const args = process.argv.slice(2);
const isDevelopment = args[0] === '--development';
const variant = isDevelopment ? { APP_VARIANT: 'development' } : { EXPO_UNSTABLE_HEADLESS: '1' };

const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args.slice(isDevelopment ? 1 : 0)],
    {
        stdio: 'inherit',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variant, ...process.env },
    },
);
process.exit(status ?? 1);
