const MIME_TYPE = 'application/json';
const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker copies each picked file to this directory of the cache.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteIfExists(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** `name` is passed in because a cached copy or a content URI does not end in the display name. */
function wrapFile(file, name) {
    return {
        name,
        uri: file.uri,
        get size() {
            return file.size;
        },
        readText: () => file.text(),
        appendText: async (text) => file.write(text, { append: true }),
        delete: async () => deleteIfExists(file),
    };
}

export function createFilesAdapter({ FileSystem, Sharing, DocumentPicker, platform }) {
    const { Directory, File, Paths } = FileSystem;

    async function pickDirectory() {
        try {
            return await Directory.pickDirectoryAsync();
        } catch (error) {
            if (error.code === 'ERR_PICKER_CANCELLED') {
                return null;
            }
            throw error;
        }
    }

    return {
        // The iOS share sheet always offers "Save to Files". Android's may have no such target.
        canSaveToDirectory: platform === 'android',
        async writeTemporaryFile(fileName, text) {
            const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
            file.create({ intermediates: true, overwrite: true });
            file.write(text);
            return wrapFile(file, fileName);
        },
        shareFile: (file, dialogTitle) =>
            Sharing.shareAsync(file.uri, { dialogTitle, mimeType: MIME_TYPE, UTI: 'public.json' }),
        async saveToDirectory(fileName, text) {
            const directory = await pickDirectory();
            if (!directory) {
                return null;
            }
            const file = directory.createFile(fileName, MIME_TYPE);
            try {
                file.write(text);
            } catch (error) {
                // The owner could mistake a partly written file for a backup.
                deleteIfExists(file);
                throw error;
            }
            return wrapFile(file, fileName);
        },
        async pickFile() {
            // Providers label JSON inconsistently, so a narrower type would hide valid backups.
            const { canceled, assets } = await DocumentPicker.getDocumentAsync({
                type: '*/*',
                copyToCacheDirectory: true,
            });
            return canceled ? null : wrapFile(new File(assets[0].uri), assets[0].name);
        },
        async deleteTemporaryFiles() {
            deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
            deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
        },
    };
}
