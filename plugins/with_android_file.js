const { withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Writes `contents` to `relativePath` under android/app/src. */
module.exports = function withAndroidFile(config, { relativePath, contents }) {
    return withDangerousMod(config, [
        'android',
        (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const filePath = path.join(platformProjectRoot, 'app/src', relativePath);
            mkdirSync(path.dirname(filePath), { recursive: true });
            writeFileSync(filePath, contents);
            return modConfig;
        },
    ]);
};
