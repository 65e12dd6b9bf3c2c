import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createTimeFormatter } from '../core/reminders/time_formatter';
import { getI18n } from '../locales/i18n';

const LocaleContext = createContext(null);

export function LocaleProvider({ locale, children }) {
    const value = useMemo(() => ({ ...locale, ...createTimeFormatter(locale) }), [locale]);
    return (
        <I18nextProvider i18n={getI18n(locale.language)}>
            <LocaleContext value={value}>{children}</LocaleContext>
        </I18nextProvider>
    );
}

/** Returns `language`, `timeZone`, `uses24HourClock` and the time formatter's functions. */
export function useLocale() {
    return useContext(LocaleContext);
}
