import { z } from 'zod';

import { ValidationError } from './errors';
import { countCodePoints, normalizeName } from './text';

/** In Unicode code points. */
export const MAX_LENGTHS = {
    accountName: 60,
    groupName: 40,
    noteName: 80,
    noteContent: 10_000,
    password: 1_000,
    todoText: 200,
};

/** Epoch milliseconds in the years that a backup can hold. */
export const instantSchema = z
    .int()
    .min(Date.parse('0001-01-01T00:00:00.000Z'))
    .max(Date.parse('9999-12-31T23:59:59.999Z'));

const LONE_SURROGATE = /\p{Cs}/u;

function createTextSchema(maxLength) {
    return z.string().refine((text) => countCodePoints(text) <= maxLength, {
        params: { code: 'tooLong', maxLength },
    });
}

/** Required single-line text, normalized with `normalizeName`. */
export function createNameSchema(maxLength) {
    return z
        .string()
        .overwrite(normalizeName)
        .refine((name) => name !== '', { params: { code: 'required' } })
        .pipe(createTextSchema(maxLength));
}

/** Text stored exactly as typed. A lone surrogate is rejected, since UTF-8 would replace it. */
export function createSecretSchema(maxLength) {
    return createTextSchema(maxLength).refine((text) => !LONE_SURROGATE.test(text), {
        params: { code: 'invalidCharacter' },
    });
}

/** Returns the parsed input, or throws a ValidationError with the first error of each field. */
export function parseInput(schema, input) {
    const result = schema.safeParse(input);
    if (result.success) {
        return result.data;
    }
    const fieldErrors = {};
    for (const { path, params } of result.error.issues) {
        fieldErrors[path[0]] ??= params ?? { code: 'invalidValue' };
    }
    throw new ValidationError(fieldErrors);
}
