const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts', 'plugins'];
const TOOLING_FILES = ['*.config.js', ...TOOLING_DIRECTORIES.map((name) => `${name}/**`)];
const UI_LAYERS = ['navigation', 'pages', 'components', 'state'];

/** Forbids `files` to import from `directories`, from tooling, or from `packagePattern`. */
function restrictImports(files, directories, packagePattern) {
    const names = [...directories, ...TOOLING_DIRECTORIES].join('|');
    const patterns = [{ regex: `^(\\.\\.?/)+(${names})(/|$)`, message: 'Imports go one way.' }];
    if (packagePattern) {
        patterns.push({ regex: packagePattern, message: 'Core has no React or native imports.' });
    }
    return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
    { ignores: ['android/', 'ios/', '**/dist/', '**/.expo/', 'coverage/', 'test-results/'] },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    reactHooks.configs.flat.recommended,
    {
        plugins: { import: importPlugin },
        settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
        languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'import/named': 'error',
            'import/no-duplicates': 'error',
            'import/order': [
                'error',
                {
                    alphabetize: { order: 'asc' },
                    pathGroups: [{ pattern: './**', group: 'sibling', position: 'after' }],
                    distinctGroup: false,
                    groups: [
                        ['builtin', 'external'],
                        ['parent', 'sibling', 'index'],
                    ],
                    'newlines-between': 'always',
                },
            ],
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'react/prop-types': 'off',
        },
    },
    {
        // Phone code runs on Hermes, so only the globals and methods that it has are allowed.
        ignores: TOOLING_FILES,
        languageOptions: {
            globals: {
                AbortController: 'readonly',
                ErrorUtils: 'readonly',
                TextDecoder: 'readonly',
                TextEncoder: 'readonly',
                clearInterval: 'readonly',
                clearTimeout: 'readonly',
                require: 'readonly',
                setInterval: 'readonly',
                setTimeout: 'readonly',
            },
        },
        rules: {
            'no-restricted-properties': [
                'error',
                { property: 'toSorted' },
                { object: 'Object', property: 'groupBy' },
                { object: 'Map', property: 'groupBy' },
                { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
            ],
        },
    },
    { files: TOOLING_FILES, languageOptions: { globals: { ...globals.node, ...globals.browser } } },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
    restrictImports(['index.js'], []),
    restrictImports(['App.js', 'navigation/**'], ['adapters']),
    restrictImports(['pages/**'], ['adapters', 'navigation']),
    restrictImports(['state/**'], ['adapters', 'navigation', 'pages', 'components']),
    restrictImports(['components/**'], ['adapters', 'navigation', 'pages', 'state', 'core']),
    restrictImports(['theme/**'], ['adapters', 'core', ...UI_LAYERS]),
    restrictImports(['locales/**', 'widgets/**'], ['adapters', ...UI_LAYERS]),
    restrictImports(['adapters/**', 'modules/**'], UI_LAYERS),
    restrictImports(['core/**'], ['adapters', 'theme', ...UI_LAYERS], '^@?(react|expo)|^zustand$'),
];
