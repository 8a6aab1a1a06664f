// Hermes has no Intl.PluralRules, and i18next would fall back to English rules without a word.
import 'intl-pluralrules';
