import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { edited } from '@test/backup-phones';
import { onPhone, phone } from '@test/open-app';
import { BackupReminder } from '@/components/backup-reminder';
import { AppProviders } from '../../shell/app-providers';
import { BackupRows } from './backup-rows';

const Screen = () => (
    <AppProviders>
        <BackupReminder />
        <BackupRows />
    </AppProviders>
);

const press = (text) => onPhone(() => fireEvent.press(screen.getByText(text)));

test('ten runs in no backup are mentioned until the runner says that one was saved', async () => {
    // Ten runs, and a Demo run that does not count.
    phone.files.toPick = edited(readFileSync('test/backups/version-1.jsonl.gz'), (lines) => {
        for (let copy = 0; copy < 8; copy += 1) lines.push({ ...lines[1], id: `copy-${copy}` });
        lines[0].runCount = 11;
    });
    await phone.app.library.page(1, null);
    renderRouter({ settings: Screen }, { initialUrl: '/settings' });
    await press('Restore');
    await press('Keep my settings');
    expect(screen.getByText(/^11 runs were added/)).toBeTruthy();
    await press('OK');

    const markAsNew = (where) =>
        onPhone(() => {
            phone.disk.query(`UPDATE workout SET isBackedUp = 0 WHERE ${where}`);
            phone.app.refreshQueries();
        });
    await markAsNew(`id <> 'run-1'`);
    expect(screen.queryByTestId('backup-reminder')).toBeNull();
    await markAsNew('true');

    phone.files.outcome = 'unknown';
    await press('10 runs are in no backup. Back up now');
    await press('Not yet');
    expect(await phone.app.backups.runsInNoBackup()).toBe(10);
    await press('Back up');
    await press('Yes, it is saved');
    expect(screen.getByText(/^It holds 11 runs/)).toBeTruthy();
    expect(screen.queryByTestId('backup-reminder')).toBeNull();
});
