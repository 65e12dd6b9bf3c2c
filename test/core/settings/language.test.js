import { resolveLanguage } from '../../../core/settings/language';

test.each([
    [['zh-TW'], 'zh-Hant'],
    [['zh-HK'], 'zh-Hant'],
    [['zh-MO'], 'zh-Hant'],
    [['zh-Hant-CN'], 'zh-Hant'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-SG'], 'zh-Hans'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh'], 'zh-Hans'],
    [['en-HK', 'zh-HK'], 'en'],
    [['fr-FR', 'zh-TW', 'en-US'], 'zh-Hant'],
    [['fr-FR'], 'en'],
    [[], 'en'],
])('follows the device languages %j with %s', (languageTags, expectedLanguage) => {
    expect(resolveLanguage('system', languageTags)).toBe(expectedLanguage);
});

test('prefers a chosen language to the device language', () => {
    expect(resolveLanguage('zh-Hant', ['en-US'])).toBe('zh-Hant');
});
