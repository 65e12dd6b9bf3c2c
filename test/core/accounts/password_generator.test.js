import { generatePassword } from '../../../core/accounts/password_generator';
import { createFakeCrypto } from '../../fakes/crypto';

const CLASS_PATTERNS = { lower: /[a-z]/, upper: /[A-Z]/, number: /\d/, symbol: /[^a-zA-Z\d]/ };

const crypto = createFakeCrypto();

function listCharacterClasses(password) {
    return Object.keys(CLASS_PATTERNS).filter((name) => CLASS_PATTERNS[name].test(password));
}

test.each([8, 20, 64])('generates %i characters', (length) => {
    expect(generatePassword(crypto, { length })).toHaveLength(length);
});

test.each([
    [{ hasNumbers: false, hasSymbols: false }, ['lower', 'upper']],
    [{ hasNumbers: true, hasSymbols: false }, ['lower', 'upper', 'number']],
    [{ hasNumbers: false, hasSymbols: true }, ['lower', 'upper', 'symbol']],
    [{ hasNumbers: true, hasSymbols: true }, ['lower', 'upper', 'number', 'symbol']],
])('with %j, always uses exactly the classes %j', (options, expectedClasses) => {
    for (let index = 0; index < 200; index += 1) {
        const password = generatePassword(crypto, { length: 8, ...options });

        expect(listCharacterClasses(password)).toEqual(expectedClasses);
    }
});

test('discards the random bytes that would cause modulo bias', () => {
    // There are 49 letters, so 245 = 5 * 49 is the first such byte.
    const bytes = [245, 255, 244, 0, 1, 2, 3, 4, 5, 6];
    const scriptedCrypto = { getRandomBytes: (length) => bytes.splice(0, length) };

    expect(generatePassword(scriptedCrypto, { length: 8 })).toBe('Zabcdefg');
});

test.each([7, 65, 8.5, NaN])('rejects a length of %d', (length) => {
    expect(() => generatePassword(crypto, { length })).toThrow(RangeError);
});
