import { inspect } from 'node:util';
import { z } from 'zod';

import { countCodePoints, normalizeName } from '../../core/text';
import { createNameSchema, createSecretSchema, parseInput } from '../../core/validation';
import { captureError } from '../support/errors';

test.each([
    ['', 0],
    ['銀行', 2],
    ['𠮷🔑', 2],
    ['e\u0301', 2],
    ['👩‍👩‍👧', 5],
    ['\ud83d', 1],
])('countCodePoints counts %j as %i', (text, expectedCount) => {
    expect(countCodePoints(text)).toBe(expectedCount);
});

describe('normalizeName', () => {
    test.each(['\0', '\t', '\n', '\u007f', '\u0085', '\u2028', '\u2029', '\ud83d'])(
        'replaces control character %# with a space',
        (character) => {
            expect(normalizeName(`a${character}b`)).toBe('a b');
        },
    );

    test('trims spaces of any script', () => {
        expect(normalizeName('\u3000 銀行\u00a0\0')).toBe('銀行');
    });

    test.each(['👩‍👩‍👧', 'ＶＰＮ', 'cafe\u0301', `%_'"`, '{{x}}'])('keeps %s', (name) => {
        expect(normalizeName(name)).toBe(name);
    });
});

describe('parseInput', () => {
    const schema = z.object({ name: createNameSchema(3), secret: createSecretSchema(3) }).partial();

    test('measures a name after trimming it', () => {
        expect(parseInput(schema, { name: ' 🔑🔑🔑\n' })).toEqual({ name: '🔑🔑🔑' });
    });

    test.each([
        [{ name: '\0\n' }, { name: { code: 'required' } }],
        [{ name: 'abcd' }, { name: { code: 'tooLong', maxLength: 3 } }],
        [{ name: 7 }, { name: { code: 'invalidValue' } }],
        [{ secret: 'abc ' }, { secret: { code: 'tooLong', maxLength: 3 } }],
        [{ secret: 'a\udd11' }, { secret: { code: 'invalidCharacter' } }],
    ])('rejects %j with %j', (input, expectedErrors) => {
        expect(captureError(() => parseInput(schema, input)).fieldErrors).toEqual(expectedErrors);
    });

    test('keeps a rejected secret out of the error', () => {
        const error = captureError(() => parseInput(schema, { secret: 'door code' }));

        expect(inspect(error, { depth: null })).not.toContain('door code');
    });
});
