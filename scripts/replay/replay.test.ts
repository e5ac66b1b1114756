import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parsePacketLog } from './packet-log';
import { replayLog } from './replay-log';
import { ReplayPhone } from './replay-phone';

// 2.5 m/s at 85 strides a minute, then 140 bpm, a broken packet, and 5 m/s while paused.
const LOG = [
    't_ms,source,hex',
    '0,pod,00800255',
    '0,hr,008c',
    '2000,pod,0080',
    '4000,pause,',
    '6000,pod,00000555',
    '9000,stop,',
];
const replay = async (text, warn) =>
    replayLog(await ReplayPhone.paired(), 'log', parsePacketLog(text), warn);

test('a log gives its workout, and the speed shown after each pod row', async () => {
    const { workout, shownSpeedMps, kmSplitsMs, contactDriftMs } = await replay(LOG.join('\n'));
    expect(workout).toMatchObject({
        activeMs: 4000,
        distanceM: 10,
        avgCadenceSpm: 170,
        maxHr: 140,
    });
    expect({ shownSpeedMps, kmSplitsMs, contactDriftMs }).toEqual({
        shownSpeedMps: [2.5, 2.5, 5],
        kmSplitsMs: [],
        contactDriftMs: null,
    });
});

test.each([
    ['Windows line ends and a byte order mark', `\ufeff${LOG.join('\r\n')}\r\n`],
    ['mixed line ends', `${LOG[0]}\r\n${LOG.slice(1).join('\n')}`],
    ['semicolons', LOG.join('\n').replaceAll(',', ';')],
    ['spaces and capitals', LOG.join('\n').replaceAll(',', ' , ').toUpperCase()],
    ['empty rows', `\n${LOG.join('\n\n,,\n')}`],
    [
        'quotes and another column order',
        LOG.map((row) => `"${row.split(',').reverse().join('","')}"`).join('\n'),
    ],
])('%s change nothing', async (_, text) =>
    expect(await replay(text)).toEqual(await replay(LOG.join('\n'))),
);

test.each([
    ['1.5,pod,00', /t_ms must be whole milliseconds, not "1.5"/],
    ['5,watch,00', /source must be .* not "watch"/],
    ['5,pod,0g', /hex must be pairs/],
    ['5,pod,00,80', /more values than the header/],
    ['5,pod,008', /hex must be pairs/],
    ['9999999999,stop,', /past the limit of 100 hours/],
])('the row "%s" is refused with its line', (row, message) => {
    const parse = () => parsePacketLog([LOG[0], '', LOG[1], row].join('\n'));
    expect(parse).toThrow(message);
    expect(parse).toThrow(expect.objectContaining({ line: 4 }));
});

test('the command names a bad log’s file and line, fails, and still replays the others', () => {
    const folder = mkdtempSync(path.join(tmpdir(), 'replay-'));
    const [bad, good] = ['bad.csv', 'good.csv'].map((name) => path.join(folder, name));
    writeFileSync(bad, 'time,what\n');
    writeFileSync(good, LOG.join('\n'));
    const command = ['scripts/replay/run.js', bad, good];
    const { status, stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
    rmSync(folder, { recursive: true });
    expect(stderr).toBe(`${bad}:1: expected the header t_ms,source,hex\n`);
    expect(JSON.parse(stdout).workout.distanceM).toBe(10);
    expect(status).toBe(1);
});
