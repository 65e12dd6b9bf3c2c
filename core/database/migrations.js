// Ciphertext columns come last, so that reading the other columns skips overflow pages.
const VERSION_1 = `
CREATE TABLE Vault (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    kdfSalt BLOB NOT NULL,
    kdfIterations INTEGER NOT NULL,
    verifier BLOB NOT NULL,
    language TEXT NOT NULL,
    autoLockMin INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
);

CREATE TABLE "Group" (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL UNIQUE,
    sortOrder INTEGER NOT NULL
);

CREATE TABLE Account (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    sortOrder REAL NOT NULL,
    groupId TEXT REFERENCES "Group" (id) ON DELETE SET NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    passwordNonce BLOB,
    passwordCipher BLOB
);
CREATE INDEX AccountByGroup ON Account (groupId, sortOrder);
CREATE INDEX AccountBySortOrder ON Account (sortOrder, searchName);

CREATE TABLE Note (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    searchName TEXT NOT NULL,
    color TEXT,
    noteTime INTEGER,
    timeZone TEXT,
    remind INTEGER NOT NULL,
    repeat TEXT NOT NULL,
    nextRemindAt INTEGER,
    lastDueAt INTEGER,
    notificationId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    contentNonce BLOB,
    contentCipher BLOB
);
CREATE INDEX NoteByUpdatedAt ON Note (updatedAt, searchName);
CREATE INDEX NoteByNextRemindAt ON Note (nextRemindAt, repeat) WHERE nextRemindAt IS NOT NULL;
CREATE INDEX NoteByLastDueAt ON Note (lastDueAt) WHERE lastDueAt IS NOT NULL;
CREATE INDEX NoteByNotificationId ON Note (notificationId) WHERE notificationId IS NOT NULL;

CREATE TABLE AccountNote (
    accountId TEXT NOT NULL REFERENCES Account (id) ON DELETE CASCADE,
    noteId TEXT NOT NULL REFERENCES Note (id) ON DELETE CASCADE,
    PRIMARY KEY (accountId, noteId)
) WITHOUT ROWID;
CREATE INDEX AccountNoteByNote ON AccountNote (noteId);

CREATE TABLE TodoItem (
    id TEXT PRIMARY KEY NOT NULL,
    text TEXT NOT NULL,
    done INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
);
CREATE INDEX TodoItemByDone ON TodoItem (done, sortOrder);

CREATE TABLE WidgetBinding (
    widgetId TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    noteId TEXT
);

CREATE TABLE Draft (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    formNonce BLOB NOT NULL,
    formCipher BLOB NOT NULL
);

CREATE TABLE Setting (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
) WITHOUT ROWID;
`;

/** `MIGRATIONS[n]` takes the database from version n to n + 1. Released entries never change. */
export const MIGRATIONS = [VERSION_1];
