import { createScreenPrivacyAdapter } from '../../adapters/screen_privacy';

test('blurs the iOS app switcher at full intensity', async () => {
    const ScreenCapture = { enableAppSwitcherProtectionAsync: jest.fn() };

    await createScreenPrivacyAdapter({ ScreenCapture, platform: 'ios' }).enable();

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('uses a new key for each Android window, because the library ignores a repeated key', async () => {
    const keys = new Set();
    const ScreenCapture = { preventScreenCaptureAsync: async (key) => keys.add(key) };
    const screenPrivacy = createScreenPrivacyAdapter({ ScreenCapture, platform: 'android' });

    await screenPrivacy.enable();
    await screenPrivacy.enable();

    expect(keys.size).toBe(2);
});
