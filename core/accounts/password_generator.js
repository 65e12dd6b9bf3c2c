export const MIN_GENERATED_LENGTH = 8;
export const MAX_GENERATED_LENGTH = 64;

// Characters that are easily misread (l, I, O, 0, 1) are left out.
const LOWERCASE = 'abcdefghijkmnopqrstuvwxyz';
const UPPERCASE = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const NUMBERS = '23456789';
const SYMBOLS = '!#$%&*+-=?@^_';
const BYTE_VALUE_COUNT = 256;

function drawCharacters(crypto, alphabet, length) {
    // Bytes from this limit up are rejected, since they would cause modulo bias.
    const byteLimit = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % alphabet.length);
    const characters = [];
    while (characters.length < length) {
        for (const byte of crypto.getRandomBytes(length - characters.length)) {
            if (byte < byteLimit) {
                characters.push(alphabet[byte % alphabet.length]);
            }
        }
    }
    return characters;
}

/** Draws uniformly from the passwords that contain every enabled character class. */
export function generatePassword(crypto, { length, hasNumbers, hasSymbols }) {
    if (
        !Number.isInteger(length) ||
        length < MIN_GENERATED_LENGTH ||
        length > MAX_GENERATED_LENGTH
    ) {
        const range = `${MIN_GENERATED_LENGTH} to ${MAX_GENERATED_LENGTH}`;
        throw new RangeError(`length must be an integer from ${range}, got ${length}`);
    }
    const classes = [LOWERCASE, UPPERCASE, hasNumbers && NUMBERS, hasSymbols && SYMBOLS].filter(
        Boolean,
    );
    const hasEveryClass = (characters) =>
        classes.every((members) => characters.some((character) => members.includes(character)));

    let characters;
    do {
        characters = drawCharacters(crypto, classes.join(''), length);
    } while (!hasEveryClass(characters));
    return characters.join('');
}
