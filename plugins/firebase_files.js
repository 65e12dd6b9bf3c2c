const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: 'google-services.json', ios: 'GoogleService-Info.plist' };

/** Decides whether a build includes Firebase. Throws when only one of the two files is present. */
function hasFirebaseFiles() {
    const missingNames = Object.values(FIREBASE_FILES).filter(
        (fileName) => !existsSync(path.join(__dirname, '..', fileName)),
    );
    if (missingNames.length === 1) {
        throw new Error(`Firebase needs both service files, but ${missingNames[0]} is missing`);
    }
    return missingNames.length === 0;
}

module.exports = { FIREBASE_FILES, hasFirebaseFiles };
