const REDACTED_MESSAGE = 'Message redacted';
const FRAME_PATTERN = /^ {4}at [\w$.<>? ]+ \((native|.+:\d+:\d+)\)$/;

/**
 * A stack starts with the message, whose lines can look like frames. When the end of the message
 * cannot be found, as after a change to `error.message`, no line is known to be safe.
 */
function getStackFrames({ message, stack }) {
    const headerEnd = message ? `: ${message}\n` : '\n';
    const headerEndIndex = stack.indexOf(headerEnd);
    if (headerEndIndex === -1) {
        return [];
    }
    const lines = stack.slice(headerEndIndex + headerEnd.length).split('\n');
    return lines.filter((line) => FRAME_PATTERN.test(line));
}

/** Returns a new Error with a fixed message and the stack frames of `error`, any thrown value. */
export function redactError(error) {
    const frames = typeof error?.stack === 'string' ? getStackFrames(error) : [];
    const redactedError = new Error(REDACTED_MESSAGE);
    redactedError.stack = [`Error: ${REDACTED_MESSAGE}`, ...frames].join('\n');
    return redactedError;
}
