import { commitWrite, TOPICS } from '../database/commit_write';
import { getSecretRecord } from './secret_records';
import { encryptSecret, tryDecryptSecret } from './secrets';
import { requireKey } from './session';

/** `id` is that of the account or note being edited, and `kind` says which. */
export function encryptDraft(core, { id, kind, form }) {
    return { id, kind, ...encryptSecret(core, { kind: 'draft', id }, JSON.stringify(form)) };
}

/** Returns the draft's form, or null if it fails to decrypt. Throws `locked`. */
export function decryptDraft(core, draft) {
    return JSON.parse(tryDecryptSecret(core, { kind: 'draft', id: draft.id }, draft));
}

export function saveDraft(core, { id, kind, cipher, nonce }) {
    commitWrite(core, [TOPICS.drafts], () => {
        core.db.run(
            `INSERT OR REPLACE INTO Draft (id, kind, updatedAt, formCipher, formNonce)
             VALUES (?, ?, ?, ?, ?)`,
            [id, kind, core.clock.getNow(), cipher, nonce],
        );
    });
}

/** Returns the encrypted draft of a record, or null. */
export function getDraft(core, id) {
    return core.db.getFirst(
        'SELECT id, kind, formCipher AS cipher, formNonce AS nonce FROM Draft WHERE id = ?',
        [id],
    );
}

/** Returns `getSecretRecord` of the newest draft, or null. */
export function getLatestDraftRecord(core) {
    const draft = core.db.getFirst('SELECT id FROM Draft ORDER BY updatedAt DESC LIMIT 1');
    return draft && getSecretRecord(core, draft.id);
}

/** Throws `locked` if the record has a draft. Call inside a transaction. */
export function deleteDraftRow(core, id) {
    if (getDraft(core, id)) {
        requireKey(core);
        core.db.run('DELETE FROM Draft WHERE id = ?', [id]);
    }
}

export function discardDraft(core, id) {
    commitWrite(core, [TOPICS.drafts], () => deleteDraftRow(core, id));
}
