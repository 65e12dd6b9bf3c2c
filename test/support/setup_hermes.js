// Hermes has no Intl.PluralRules, so i18next must select plural forms without it.
delete Intl.PluralRules;
