import { redactError } from '../../adapters/redact_error';

const HERMES_FRAMES = [
    '    at saveNote (address at index.android.bundle:1:48211)',
    '    at ?anon_0_ (address at index.android.bundle:1:9120)',
    '    at forEach (native)',
].join('\n');

function createHermesError(message) {
    const error = new TypeError(message);
    error.stack = `${error}\n${HERMES_FRAMES}`;
    return error;
}

test.each([
    ['one line', 'cannot save hunter2'],
    ['several lines', 'cannot save\nPIN 4921\nhunter2'],
    ['a line shaped like a frame', 'meet Ana\n    at the bank (door:10:30)'],
    ['no text', ''],
])('keeps only the frames when the message has %s', (description, message) => {
    const { stack } = redactError(createHermesError(message));

    expect(stack).toBe(`Error: Message redacted\n${HERMES_FRAMES}`);
});

test('drops the stack when the message changed after it was captured', () => {
    const error = createHermesError('meet Ana\n    at the bank (door:10:30)');
    error.message = 'save failed';

    expect(redactError(error).stack).toBe('Error: Message redacted');
});

test('drops the cause and custom properties', () => {
    const error = Object.assign(new Error('failed', { cause: 'hunter2' }), { noteName: 'PIN' });

    const { cause, noteName } = redactError(error);

    expect([cause, noteName]).toEqual([undefined, undefined]);
});

test.each(['hunter2', { message: 'hunter2' }, null, undefined])(
    'redacts the thrown value %p',
    (value) => {
        const { message, stack } = redactError(value);

        expect([message, stack]).toEqual(['Message redacted', 'Error: Message redacted']);
    },
);
