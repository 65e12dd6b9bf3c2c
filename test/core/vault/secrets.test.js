import { readAccountPassword, saveAccount } from '../../../core/accounts/accounts';
import { describeSecret, writeSecretColumns } from '../../../core/vault/secrets';
import { lockVault } from '../../../core/vault/session';
import { captureError } from '../../support/errors';
import {
    addAccount,
    addNote,
    corruptSecret,
    getCiphertext,
    readNoteContent,
} from '../../support/records';
import { createTestVault } from '../../support/test_core';

let core;

beforeEach(async () => {
    core = await createTestVault();
});

function addPassword(password) {
    return { kind: 'account', id: addAccount(core, { password }) };
}

test.each([
    ['outer spaces', '  k9 Tz '],
    ['only a space', ' '],
    ['NUL', 'a\0b'],
    ['line breaks and tabs', 'a\r\nb\n\tc'],
    ['a byte order mark', '\ufeffabc'],
    ['decomposed and full-width letters', 'cafe\u0301 ＡＢＣ'],
    ['emoji', '👩‍👩‍👧🔑'],
    ['SQL and template syntax', `'"; -- %_ {{x}} $t(a)`],
])('round-trips a secret with %s exactly', (_, text) => {
    const accountId = addAccount(core, { password: text });
    const noteId = addNote(core, { content: text });

    expect(readAccountPassword(core, accountId)).toBe(text);
    expect(readNoteContent(core, noteId)).toBe(text);
});

test('stores an empty secret as NULL', () => {
    expect(getCiphertext(core, addPassword(''))).toEqual({ cipher: null, nonce: null });
});

test('uses a new nonce for each save', () => {
    const owner = addPassword('p@ss');
    const { nonce } = getCiphertext(core, owner);

    saveAccount(core, { id: owner.id, name: 'Bank', password: 'p@ss' });

    expect(getCiphertext(core, owner).nonce).not.toEqual(nonce);
});

test('rejects a ciphertext moved to another row', () => {
    const source = addPassword('first');
    const target = addPassword('second');

    writeSecretColumns(core, target, getCiphertext(core, source));

    expect(captureError(() => readAccountPassword(core, target.id)).code).toBe('secretUnreadable');
});

test('rejects a ciphertext moved to the same id in another table', () => {
    const id = addNote(core, { content: '4821' });
    saveAccount(core, { id, name: 'Mail' });

    writeSecretColumns(core, { kind: 'account', id }, getCiphertext(core, { kind: 'note', id }));

    expect(captureError(() => readAccountPassword(core, id)).code).toBe('secretUnreadable');
});

test.each([
    ['a flipped bit', ({ cipher }) => ({ cipher: cipher.with(0, cipher[0] ^ 1) })],
    ['a truncated tag', ({ cipher }) => ({ cipher: cipher.slice(0, 12) })],
    ['no nonce', () => ({ nonce: null })],
])('rejects a ciphertext with %s', (_, getDamagedColumns) => {
    const owner = addPassword('p@ss');
    const secret = getCiphertext(core, owner);

    writeSecretColumns(core, owner, { ...secret, ...getDamagedColumns(secret) });

    expect(captureError(() => readAccountPassword(core, owner.id)).code).toBe('secretUnreadable');
});

test('refuses to read while locked', () => {
    const { id } = addPassword('p@ss');

    lockVault(core);

    expect(captureError(() => readAccountPassword(core, id)).code).toBe('locked');
});

test('refuses to read the secret of a missing record', () => {
    expect(captureError(() => readNoteContent(core, 'missing')).code).toBe('notFound');
});

describe('describeSecret', () => {
    test('returns the text while unlocked', () => {
        expect(describeSecret(core, addPassword('p@ss'))).toEqual({
            status: 'readable',
            text: 'p@ss',
        });
    });

    test('returns no text while locked', () => {
        const owner = addPassword('p@ss');

        lockVault(core);

        expect(describeSecret(core, owner)).toEqual({ status: 'locked' });
    });

    test('never reports a damaged secret as empty', () => {
        const owner = addPassword('p@ss');

        corruptSecret(core, owner);

        expect(describeSecret(core, owner)).toEqual({ status: 'unreadable' });
    });

    test('returns empty text for a record that is not saved yet', () => {
        expect(describeSecret(core, { kind: 'note', id: 'new' })).toEqual({
            status: 'readable',
            text: '',
        });
    });
});
