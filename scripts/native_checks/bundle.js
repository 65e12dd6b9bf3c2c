import assert from 'node:assert/strict';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench|scripts|node_modules\/(sql\.js|idb-keyval))\//;
const WIDGET_VIEW_PATHS = {
    android: '/widgets/android/render_card.js',
    ios: '/widgets/ios/card_layout.js',
};

export const BUNDLE_CHECKS = {
    'The bundle is Hermes bytecode'({ bytecode }) {
        assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    },

    'The bundle has the phone adapters'({ sourcePaths }) {
        assert.ok(sourcePaths.includes('/adapters/index.js'));
    },

    'The bundle has the widget views of its platform'({ platform, sourcePaths }) {
        assert.ok(sourcePaths.includes(WIDGET_VIEW_PATHS[platform]));
    },

    'The bundle has no preview or test code'({ sourcePaths }) {
        assert.deepEqual(
            sourcePaths.filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath)),
            [],
        );
    },
};
