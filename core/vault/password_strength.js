// The estimate runs on each keystroke, and its cost grows quickly with the length.
const MAX_ESTIMATED_LENGTH = 32;

let estimator;

function createEstimator() {
    // Required on first use: the dictionaries take 400 kB and would slow every start.
    const { ZxcvbnFactory } = require('@zxcvbn-ts/core');
    const { adjacencyGraphs, dictionary } = require('@zxcvbn-ts/language-common');
    return new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
}

/** Returns a score from 0 (guessed at once) to 4 (strong). */
export function estimatePasswordStrength(password) {
    estimator ??= createEstimator();
    return estimator.check(password.slice(0, MAX_ESTIMATED_LENGTH)).score;
}
