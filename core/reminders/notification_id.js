const RENEWAL_PREFIX = 'renewal';

/** `noteId` is null for the renewal notice. */
export function getNotificationId(noteId, fireAt) {
    return `${noteId ?? RENEWAL_PREFIX}@${fireAt}`;
}

export function parseNotificationId(notificationId) {
    const [prefix, fireAt] = notificationId.split('@');
    return { noteId: prefix === RENEWAL_PREFIX ? null : prefix, fireAt: Number(fireAt) };
}
