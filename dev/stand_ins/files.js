function wrapFile(file) {
    const parts = [file];
    return {
        name: file.name,
        get size() {
            return new Blob(parts).size;
        },
        readText: () => new Blob(parts).text(),
        async appendText(text) {
            parts.push(text);
        },
        async delete() {},
    };
}

function downloadFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
}

function pickFile() {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('change', () => resolve(wrapFile(input.files[0])));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}

/** Sharing and saving both download the file. */
export function createBrowserFiles() {
    return {
        canSaveToDirectory: true,
        writeTemporaryFile: async (fileName, text) => wrapFile(new File([text], fileName)),
        shareFile: async (file) => downloadFile(new File([await file.readText()], file.name)),
        async saveToDirectory(fileName, text) {
            const file = new File([text], fileName);
            downloadFile(file);
            return wrapFile(file);
        },
        pickFile,
        async deleteTemporaryFiles() {},
    };
}
