export const SAMPLE_MASTER_PASSWORD = 'quiet-harbor-42';

export const MASTER_PASSWORD = 'abc123';
export const NEW_MASTER_PASSWORD = 'violet-anchor-77';
export const WRONG_MASTER_PASSWORD = 'not-the-password';
export const SHORT_MASTER_PASSWORD = 'abc12';
export const PADDED_MASTER_PASSWORD = '  abc123 ';
export const COMPOSED_MASTER_PASSWORD = 'caf\u00e9-harbor';
export const DECOMPOSED_MASTER_PASSWORD = 'cafe\u0301-harbor';
