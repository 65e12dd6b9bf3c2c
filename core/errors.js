/** An expected failure. Pages translate `code` with `details`; neither ever holds a secret. */
export class CoreError extends Error {
    constructor(code, message, { cause, details = {} } = {}) {
        super(message, { cause });
        this.name = 'CoreError';
        this.code = code;
        this.details = details;
    }
}

/** `fieldErrors` maps each invalid field to `{ code, ...details }`. */
export class ValidationError extends CoreError {
    constructor(fieldErrors) {
        const summary = Object.entries(fieldErrors).map(([field, { code }]) => `${field}: ${code}`);
        super('invalidInput', `Invalid input (${summary.join(', ')})`);
        this.fieldErrors = fieldErrors;
    }
}
