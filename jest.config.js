const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const HERMES_SETUP = '<rootDir>/test/support/setup_hermes.js';

function createPlatformProject(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        setupFiles: [HERMES_SETUP, 'react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup_ui.js'],
        testMatch,
        transformIgnorePatterns,
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'core',
            setupFiles: [HERMES_SETUP],
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/(core|locales|theme)/**/*.test.js'],
        },
        createPlatformProject('ios', [
            '<rootDir>/test/(adapters|pages|widgets)/**/*.test.js',
            '!**/*.android.test.js',
        ]),
        createPlatformProject('android', ['<rootDir>/test/**/*.android.test.js']),
    ],
};
