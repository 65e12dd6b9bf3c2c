import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { FIREBASE_FILES } from '../../plugins/firebase_files';

const PLATFORMS = ['android', 'ios'];

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const EXCLUDED_PATHS = [
    '.expo',
    '.git',
    'node_modules',
    'test-results',
    ...PLATFORMS,
    ...Object.values(FIREBASE_FILES),
].map((name) => path.join(ROOT_DIRECTORY, name));

const DUMMY_FIREBASE_FILES = {
    [FIREBASE_FILES.android]: '{}',
    [FIREBASE_FILES.ios]: '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

function runExpoTool(toolName, args, directory) {
    return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...args], {
        cwd: directory,
        encoding: 'utf8',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

function listLinkedPackages(directory, platform) {
    function runAutolinking(command) {
        const args = [command, '--json', '--platform', platform];
        return JSON.parse(runExpoTool('autolinking', args, directory));
    }

    return [
        ...runAutolinking('resolve').modules.map((module) => module.packageName),
        ...Object.keys(runAutolinking('react-native-config').dependencies),
    ];
}

/** Copies the repository to `directory` and generates both native projects there. */
export function prebuildProject(directory, { hasFirebase }) {
    cpSync(ROOT_DIRECTORY, directory, {
        recursive: true,
        filter: (sourcePath) => !EXCLUDED_PATHS.includes(sourcePath),
    });
    symlinkSync(
        path.join(ROOT_DIRECTORY, 'node_modules'),
        path.join(directory, 'node_modules'),
        'junction',
    );
    if (hasFirebase) {
        for (const [fileName, contents] of Object.entries(DUMMY_FIREBASE_FILES)) {
            writeFileSync(path.join(directory, fileName), contents);
        }
    }
    runExpoTool('cli', ['prebuild', '--no-install'], directory);

    return {
        hasFirebase,
        appConfig: JSON.parse(runExpoTool('cli', ['config', '--json'], directory)),
        linkedPackages: Object.fromEntries(
            PLATFORMS.map((platform) => [platform, listLinkedPackages(directory, platform)]),
        ),
        resolvePath: (relativePath) => path.join(directory, relativePath),
        readText: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    };
}

/** Exports the release bundle of each platform to `directory`. */
export function exportBundles(directory) {
    runExpoTool('cli', ['export', '--source-maps', '--output-dir', directory], ROOT_DIRECTORY);
    const { fileMetadata } = JSON.parse(readFileSync(path.join(directory, 'metadata.json')));

    return PLATFORMS.map((platform) => {
        const bundlePath = path.join(directory, fileMetadata[platform].bundle);
        return {
            platform,
            bytecode: readFileSync(bundlePath),
            sourcePaths: JSON.parse(readFileSync(`${bundlePath}.map`)).sources,
        };
    });
}
