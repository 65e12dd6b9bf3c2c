import {
    commitWrite,
    subscribeToTopics,
    TOPICS,
    tryCommitWrite,
} from '../../../core/database/commit_write';
import { CoreError } from '../../../core/errors';
import { getSetting, writeSettingRow } from '../../../core/settings/setting_rows';
import { captureError } from '../../support/errors';
import { openTestCore } from '../../support/test_core';

const NOW = Date.parse('2027-01-08T09:00Z');

let core;

beforeEach(async () => {
    core = await openTestCore({ now: NOW });
});

function writeAppearance() {
    writeSettingRow(core, 'appearance', 'light');
}

function createFailingTask(error = new Error('I/O error')) {
    return () => {
        writeAppearance();
        throw error;
    };
}

test('notifies only the subscribers of a changed topic', () => {
    const [onNotes, onTodos] = [jest.fn(), jest.fn()];
    subscribeToTopics(core, [TOPICS.notes, TOPICS.accounts], onNotes);
    subscribeToTopics(core, [TOPICS.todos], onTodos);

    commitWrite(core, [TOPICS.accounts, TOPICS.notes], writeAppearance);

    expect(onNotes).toHaveBeenCalledTimes(1);
    expect(onTodos).not.toHaveBeenCalled();
});

test('notifies the other subscribers when one throws', () => {
    const listener = jest.fn();
    core.changes.subscribe(() => {
        throw new Error('Listener failed');
    });
    core.changes.subscribe(listener);

    commitWrite(core, [TOPICS.settings], writeAppearance);

    expect(listener).toHaveBeenCalledWith(['settings']);
});

test.each([
    ['writeFailed', new Error('I/O error')],
    ['locked', new CoreError('locked', 'The vault is locked')],
])('rolls back, emits nothing and throws %s', (expectedCode, cause) => {
    const error = captureError(() =>
        commitWrite(core, [TOPICS.settings], createFailingTask(cause)),
    );

    expect(error.code).toBe(expectedCode);
    expect(getSetting(core, 'appearance')).toBe('dark');
    expect(core.changes.getEventCount()).toBe(0);
});

test('tryCommitWrite records a failure instead of throwing', () => {
    tryCommitWrite(core, [TOPICS.settings], createFailingTask());

    expect(core.crashReports.recordedErrors.map((error) => error.code)).toEqual(['writeFailed']);
});

describe('firstChangeSinceBackupAt', () => {
    test.each(['accounts', 'notes', 'todos'])('is the time of the first write to %s', (topic) => {
        commitWrite(core, [topic], writeAppearance);
        core.clock.advance(1000);
        commitWrite(core, [topic], writeAppearance);

        expect(getSetting(core, 'firstChangeSinceBackupAt')).toBe(NOW);
    });

    test.each(['drafts', 'reminders', 'settings'])('is not set by a write to %s', (topic) => {
        commitWrite(core, [topic], writeAppearance);

        expect(getSetting(core, 'firstChangeSinceBackupAt')).toBeNull();
    });
});
