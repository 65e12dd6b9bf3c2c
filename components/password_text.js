import { useTranslation } from 'react-i18next';

import { AppText } from './app_text';

const MASK = '•'.repeat(10);
const RUNS = /\p{N}+|[\p{L}\p{M}]+|[^\p{N}\p{L}\p{M}]+/gu;
const SYMBOL_BEFORE_SYMBOL = /[!-~](?=[!-~])/g;
const ZERO_WIDTH_NON_JOINER = '\u200C';

function describeRun(run) {
    if (/\p{N}/u.test(run)) {
        return { text: run, color: 'accent' };
    }
    if (/[\p{L}\p{M}]/u.test(run)) {
        return { text: run, color: 'text' };
    }
    // The font would draw pairs such as != as one glyph, and iOS has no style that turns it off.
    return {
        text: run.replace(SYMBOL_BEFORE_SYMBOL, `$&${ZERO_WIDTH_NON_JOINER}`),
        color: 'warning',
    };
}

/** Shows a fixed-length mask when `password` is null. */
export function PasswordText({ password, variant = 'password', maskColor = 'text' }) {
    const { t } = useTranslation();
    if (password === null) {
        return (
            <AppText
                aria-label={t('passwords.hidden')}
                variant={variant}
                color={maskColor}
                numberOfLines={1}
                ellipsizeMode="clip"
            >
                {MASK}
            </AppText>
        );
    }
    const runs = (password.match(RUNS) ?? []).map(describeRun);
    return (
        <AppText variant={variant}>
            {runs.map(({ text, color }, index) => (
                <AppText key={index} variant={variant} color={color}>
                    {text}
                </AppText>
            ))}
        </AppText>
    );
}
