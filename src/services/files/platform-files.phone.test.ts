import { Directory, File, Paths } from 'expo-file-system';
import { platformFiles } from './platform-files';

// The libraries' own JavaScript runs. Under it are expo-file-system's own stand-in for its native
// module, and these two, which follow SharingModule and DocumentPickerModule.
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
const { shareAsync } = jest.requireMock('expo-sharing/build/SharingNativeModule');
const { getDocumentAsync } = jest.requireMock('expo-document-picker/build/ExpoDocumentPicker');

const label = (name: string) => ({ name, mimeType: 'application/gzip' });
const filesIn = (folder) =>
    folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry]));
const cached = () => filesIn(Paths.cache).map((file) => decodeURIComponent(file.name));

function offerToPicker(bytes: Uint8Array, size: number | null = bytes.length) {
    const original = new File(Paths.document, 'my backup.gz');
    original.write(bytes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: original.uri, size }] });
    return original;
}

// The waits for sheets to open and close would only slow these tests.
const realTimeout = setTimeout;
jest.spyOn(globalThis, 'setTimeout').mockImplementation((task) => realTimeout(task, 0));

beforeEach(() => {
    shareAsync.mockReset();
    platformFiles.removeCopies();
});

test('Share gets the whole file, by a local address that Java can parse', async () => {
    let seen;
    shareAsync.mockImplementation(async (uri) => (seen = [...new File(uri).bytesSync()]));
    const outcome = await platformFiles.share(label('วิ่ง-5k.fit'), async (write) => {
        write(Uint8Array.of(1, 2));
        await Promise.resolve();
        write(Uint8Array.of(9, 3, 9).subarray(1, 2));
    });
    expect(seen).toEqual([1, 2, 3]);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/[\w/%.-]+\.fit$/), {
        mimeType: 'application/gzip',
    });
    expect(outcome).toBe('unknown');
});

test('only the last shared file stays, and only until launch', async () => {
    for (const name of ['a', 'b', 'b']) {
        await platformFiles.share(label(name), (write) => write(Uint8Array.of(1)));
    }
    expect(cached()).toEqual(['b']);
    platformFiles.removeCopies();
    expect(cached()).toEqual([]);
});

test('a file that fails halfway is not shared, and a refused one does not stay', async () => {
    const failing = (write) => {
        write(Uint8Array.of(1));
        throw new Error('No space left on device');
    };
    await expect(platformFiles.share(label('a'), failing)).rejects.toThrow('No space');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(cached()).toEqual([]);

    shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
    await expect(platformFiles.share(label('a'), () => undefined)).rejects.toThrow('Another');
    expect(cached()).toEqual([]);
});

test('a picked file is read in pieces, twice, and the runner’s own stays', async () => {
    const original = offerToPicker(Uint8Array.of(1, 2, 3, 4, 5));
    const picked = await platformFiles.pick();
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: false }),
    );
    expect([picked.size, cached()]).toEqual([5, []]);

    const pieces = [];
    for (const offset of [0, 3, 5, 0]) pieces.push([...(await picked.read(offset, 3))]);
    expect(pieces).toEqual([[1, 2, 3], [4, 5], [], [1, 2, 3]]);
    picked.close();
    expect([cached(), original.exists]).toEqual([[], true]);
});

test('a folder that gives no size still gives its file, and a closed picker gives none', async () => {
    offerToPicker(Uint8Array.of(7), null);
    const picked = await platformFiles.pick();
    expect([picked.size, ...(await picked.read(0, 10))]).toEqual([null, 7]);
    picked.close();

    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await platformFiles.pick()).toBeNull();
});
