const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/gu;
const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text) {
    return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Replaces control characters with spaces and trims. Never applied to a secret. */
export function normalizeName(text) {
    return text.replace(CONTROL_CHARACTERS, ' ').trim();
}

/** Returns the form in which search and group uniqueness compare text. */
export function normalizeForSearch(text) {
    // Lower-casing picks the Greek sigma by its position, which differs in a partial query.
    return text.normalize('NFKC').toLowerCase().replaceAll('ς', 'σ');
}

export function normalizeQuery(query) {
    return normalizeForSearch(normalizeName(query));
}

export function capitalizeFirstLetter(text) {
    return text[0].toUpperCase() + text.slice(1);
}
