import { createFilesAdapter } from '../../adapters/files';
import { createFakeFileSystem } from '../fakes/file_system';

const PICKED_URI = 'file:///cache/DocumentPicker/7f3a.json';

let FileSystem, Sharing, DocumentPicker, files;

function rejectDirectoryPicker(code) {
    const error = Object.assign(new Error(code), { code });
    jest.spyOn(FileSystem.Directory, 'pickDirectoryAsync').mockRejectedValue(error);
}

beforeEach(() => {
    FileSystem = createFakeFileSystem();
    Sharing = { shareAsync: jest.fn() };
    DocumentPicker = { getDocumentAsync: jest.fn() };
    files = createFilesAdapter({ FileSystem, Sharing, DocumentPicker, platform: 'android' });
});

test('overwrites a temporary file of the same name', async () => {
    await files.writeTemporaryFile('backup.json', 'first');

    const file = await files.writeTemporaryFile('backup.json', 'second');

    expect(await file.readText()).toBe('second');
});

test('appends to a temporary file', async () => {
    const file = await files.writeTemporaryFile('backup.json', 'first');

    await file.appendText(' second');

    expect({ text: await file.readText(), size: file.size }).toEqual({
        text: 'first second',
        size: 12,
    });
});

test('shares a temporary file as JSON', async () => {
    await files.shareFile(await files.writeTemporaryFile('backup.json', '{}'), 'Save backup');

    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/exports/backup.json', {
        dialogTitle: 'Save backup',
        mimeType: 'application/json',
        UTI: 'public.json',
    });
});

test('saves to the chosen directory', async () => {
    await files.saveToDirectory('backup.json', '{}');

    expect(FileSystem.contents).toEqual({ 'content://documents/backup.json': '{}' });
});

test('returns null when the directory picker is cancelled', async () => {
    rejectDirectoryPicker('ERR_PICKER_CANCELLED');

    expect(await files.saveToDirectory('backup.json', '{}')).toBeNull();
});

test('rejects when the directory picker fails', async () => {
    rejectDirectoryPicker('ERR_UNEXPECTED');

    await expect(files.saveToDirectory('backup.json', '{}')).rejects.toThrow('ERR_UNEXPECTED');
});

test('deletes the partial file when a save fails', async () => {
    jest.spyOn(FileSystem.File.prototype, 'write').mockImplementation(() => {
        throw new Error('ENOSPC');
    });

    await expect(files.saveToDirectory('backup.json', '{}')).rejects.toThrow('ENOSPC');
    expect(FileSystem.contents).toEqual({});
});

test('returns a picked file with its display name and its size on disk', async () => {
    FileSystem.contents[PICKED_URI] = '銀行';
    DocumentPicker.getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri: PICKED_URI, name: 'My backup.json' }],
    });

    expect(await files.pickFile()).toMatchObject({ name: 'My backup.json', size: 6 });
});

test('returns null when the file picker is cancelled', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
});

test('deletes shared and picked copies but not saved files', async () => {
    FileSystem.contents[PICKED_URI] = '{}';
    await files.writeTemporaryFile('backup.json', '{}');
    await files.saveToDirectory('backup.json', '{}');

    await files.deleteTemporaryFiles();

    expect(Object.keys(FileSystem.contents)).toEqual(['content://documents/backup.json']);
});

test('succeeds when there are no temporary files to delete', async () => {
    await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});
