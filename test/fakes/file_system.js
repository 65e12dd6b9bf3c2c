function joinUri(segments) {
    return segments.map((segment) => segment.uri ?? segment).join('/');
}

/** A fake of expo-file-system. `contents` maps the URI of each file to its text. */
export function createFakeFileSystem(initialContents = {}) {
    const contents = { ...initialContents };

    class Entry {
        constructor(...segments) {
            this.uri = joinUri(segments);
        }

        listUris() {
            return Object.keys(contents).filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
        }

        get exists() {
            return this.listUris().length > 0;
        }

        delete() {
            if (!this.exists) {
                throw new Error(`Unable to delete ${this.uri}: it does not exist`);
            }
            this.listUris().forEach((uri) => delete contents[uri]);
        }
    }

    class File extends Entry {
        get size() {
            return Buffer.byteLength(contents[this.uri]);
        }

        create({ overwrite } = {}) {
            if (this.exists && !overwrite) {
                throw new Error(`Unable to create ${this.uri}: it already exists`);
            }
            contents[this.uri] = '';
        }

        write(text, { append } = {}) {
            contents[this.uri] = append ? contents[this.uri] + text : text;
        }

        async text() {
            return contents[this.uri];
        }

        rename(name) {
            contents[this.uri.replace(/[^/]+$/, name)] = contents[this.uri];
            this.delete();
        }
    }

    class Directory extends Entry {
        static async pickDirectoryAsync() {
            return new Directory('content://documents');
        }

        createFile(name) {
            const file = new File(this, name);
            file.create();
            return file;
        }
    }

    return { contents, Directory, File, Paths: { cache: new Directory('file:///cache') } };
}
