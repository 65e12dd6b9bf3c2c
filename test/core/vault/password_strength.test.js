import { estimatePasswordStrength } from '../../../core/vault/password_strength';

test.each([
    ['an empty password', 0, ''],
    ['a common word', 0, 'password'],
    ['a keyboard row', 0, 'qwertyuiop'],
    ['one letter 1,000 times', 0, 'a'.repeat(1000)],
    ['20 random characters', 4, 'k9#Tz4&qWm7!xRb2^Hd8'],
])('scores %s as %i', (_, expectedScore, password) => {
    expect(estimatePasswordStrength(password)).toBe(expectedScore);
});
