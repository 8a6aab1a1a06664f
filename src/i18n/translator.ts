import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import { MESSAGES } from './messages';
import type { english } from './messages/english';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

export const createTranslator = (language: Language, locale: string = language): i18n => {
    const translator = createInstance();
    void translator.init({
        lng: locale,
        fallbackLng: 'en',
        resources: {
            en: { translation: MESSAGES.en },
            [language]: { translation: MESSAGES[language] },
        },
        initAsync: false,
        // React escapes text itself.
        interpolation: { escapeValue: false },
    });
    return translator;
};
