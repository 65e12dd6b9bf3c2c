export function createFakeFiles(platform) {
    const temporaryFiles = new Set();
    const sharedFiles = [];
    const savedFiles = [];
    let pickedFile = null;
    let isSaveCancelled = false;
    let isWritingFailing = false;
    let maxWriteLength = Infinity;

    function createFile({ name, text, size = Buffer.byteLength(text), isUnreadable = false }) {
        let isDeleted = false;
        const file = {
            name,
            size,
            async readText() {
                if (isUnreadable || isDeleted) {
                    throw new Error(`Unable to read file ${name}`);
                }
                return text;
            },
            async appendText(chunk) {
                assertWritable();
                const writtenText = chunk.slice(0, maxWriteLength);
                text += writtenText;
                file.size += Buffer.byteLength(writtenText);
            },
            async delete() {
                isDeleted = true;
                temporaryFiles.delete(file);
            },
        };
        return file;
    }

    function createTemporaryFile(options) {
        const file = createFile(options);
        temporaryFiles.add(file);
        return file;
    }

    function assertWritable() {
        if (isWritingFailing) {
            throw new Error('write failed: ENOSPC (No space left on device)');
        }
    }

    return {
        canSaveToDirectory: platform === 'android',
        async writeTemporaryFile(name, text) {
            assertWritable();
            return createTemporaryFile({ name, text: text.slice(0, maxWriteLength) });
        },
        async shareFile(file) {
            sharedFiles.push({ name: file.name, text: await file.readText() });
        },
        async saveToDirectory(name, text) {
            if (isSaveCancelled) {
                return null;
            }
            assertWritable();
            savedFiles.push({ name, text });
            return createFile({ name, text: text.slice(0, maxWriteLength) });
        },
        async pickFile() {
            if (pickedFile?.isUnavailable) {
                throw new Error('Failed to copy to cache directory');
            }
            return (
                pickedFile && createTemporaryFile({ name: 'backup.json', text: '', ...pickedFile })
            );
        },
        async deleteTemporaryFiles() {
            await Promise.all([...temporaryFiles].map((file) => file.delete()));
        },

        /** Each entry of these two is `{ name, text }`. */
        sharedFiles,
        savedFiles,
        listTemporaryFileNames: () => [...temporaryFiles].map((file) => file.name),
        /**
         * Sets what the picker returns: `{ name?, text?, size?, isUnreadable?, isUnavailable? }`,
         * or null to cancel. `isUnreadable` rejects `readText`. `isUnavailable` rejects `pickFile`,
         * as a cloud file that cannot be downloaded does.
         */
        setPickedFile(file) {
            pickedFile = file;
        },
        setSaveCancelled(isCancelled) {
            isSaveCancelled = isCancelled;
        },
        failWriting(isFailing) {
            isWritingFailing = isFailing;
        },
        /** Makes each later write stop after `maxLength` characters, without an error. */
        truncateWrites(maxLength) {
            maxWriteLength = maxLength;
        },
    };
}
