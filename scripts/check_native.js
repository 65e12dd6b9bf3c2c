import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ANDROID_CHECKS } from './native_checks/android';
import { exportBundles, prebuildProject } from './native_checks/build';
import { BUNDLE_CHECKS } from './native_checks/bundle';
import { FONT_CHECKS } from './native_checks/fonts';
import { IOS_CHECKS } from './native_checks/ios';
import { LINKING_CHECKS } from './native_checks/linking';
import { WIDGET_CHECKS } from './native_checks/widgets';

// Each maps a description to a function that asserts on the result of `prebuildProject`.
const PROJECT_CHECKS = {
    ...ANDROID_CHECKS,
    ...IOS_CHECKS,
    ...LINKING_CHECKS,
    ...FONT_CHECKS,
    ...WIDGET_CHECKS,
};

async function runChecks(title, checks, subject) {
    console.log(`\n${title}`);
    for (const [description, check] of Object.entries(checks)) {
        try {
            await check(subject);
            console.log(`  pass  ${description}`);
        } catch (error) {
            console.log(`  FAIL  ${description}\n${error.stack}`);
            process.exitCode = 1;
        }
    }
}

async function checkNative(outputDirectory) {
    const { values } = parseArgs({ options: { 'skip-bundles': { type: 'boolean' } } });

    for (const hasFirebase of [false, true]) {
        const variant = hasFirebase ? 'with-firebase' : 'without-firebase';
        const project = prebuildProject(path.join(outputDirectory, variant), { hasFirebase });
        await runChecks(`Prebuild: ${variant}`, PROJECT_CHECKS, project);
    }
    if (!values['skip-bundles']) {
        for (const bundle of exportBundles(path.join(outputDirectory, 'bundles'))) {
            await runChecks(`Bundle: ${bundle.platform}`, BUNDLE_CHECKS, bundle);
        }
    }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hushbell-native-'));
checkNative(outputDirectory).finally(() => rmSync(outputDirectory, { recursive: true }));
