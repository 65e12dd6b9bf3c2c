import { CATALOGUES, getTranslator } from '../../locales/i18n';

/** Returns each `[key, text]` of a catalogue. */
function listEntries(node, prefix = '') {
    return Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[prefix + name, value]]
            : listEntries(value, `${prefix}${name}.`),
    );
}

function mapKeysToPlaceholders(language) {
    return Object.fromEntries(
        listEntries(CATALOGUES[language]).map(([key, text]) => [
            key,
            (text.match(/{{.+?}}/g) ?? []).sort(),
        ]),
    );
}

test.each(['zh-Hans', 'zh-Hant'])('%s has the keys and placeholders of English', (language) => {
    expect(mapKeysToPlaceholders(language)).toEqual(mapKeysToPlaceholders('en'));
});

test.each([
    ['zh-Hans', /设定|搜寻|储存|小工具|档案|装置|设备资料|[「」]/],
    ['zh-Hant', /設置|搜索|保存|小組件|數據|屏幕|賬戶|[“”]/],
])('%s has none of the other region’s terms', (language, otherRegionTerms) => {
    expect(
        listEntries(CATALOGUES[language]).filter(([, text]) => otherRegionTerms.test(text)),
    ).toEqual([]);
});

// Chinese has one plural form. Its `_one` texts serve only engines without Intl.PluralRules.
test.each(['zh-Hans', 'zh-Hant'])('%s has the same text for one as for many', (language) => {
    const texts = Object.fromEntries(listEntries(CATALOGUES[language]));
    expect(
        Object.keys(texts).filter((key) => texts[key] !== texts[key.replace(/_one$/, '_other')]),
    ).toEqual([]);
});

test.each([
    ['en', '1 note'],
    ['zh-Hans', '1 条笔记'],
    ['zh-Hant', '1 則筆記'],
])('%s translates a count of 1 without Intl.PluralRules', (language, expectedText) => {
    expect(getTranslator(language)('notes.count', { count: 1 })).toBe(expectedText);
});

test.each(['{{otherCount, number}}', '$t(common.save)', '$&', '<b>A & B</b>'])(
    'inserts the name %s as text',
    (names) => {
        expect(getTranslator('en')('common.namesAndOthers', { names, otherCount: 2 })).toBe(
            `${names} and 2 more`,
        );
    },
);
