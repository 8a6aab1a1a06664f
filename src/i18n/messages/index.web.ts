import type { Language } from '../languages';
import { english } from './english';
import type { Messages } from './shape';

/** Those that have been loaded. English always is, since the others fall back on it. */
export const MESSAGES: Partial<Record<Language, Messages>> = { en: english };

const LOADERS: Record<Language, () => Promise<Messages>> = {
    en: () => Promise.resolve(english),
    de: async () => (await import('./german')).german,
    es: async () => (await import('./spanish')).spanish,
    fr: async () => (await import('./french')).french,
    it: async () => (await import('./italian')).italian,
    pt: async () => (await import('./portuguese')).portuguese,
    nl: async () => (await import('./dutch')).dutch,
    pl: async () => (await import('./polish')).polish,
    tr: async () => (await import('./turkish')).turkish,
    ru: async () => (await import('./russian')).russian,
    id: async () => (await import('./indonesian')).indonesian,
    ja: async () => (await import('./japanese')).japanese,
    ko: async () => (await import('./korean')).korean,
    fi: async () => (await import('./finnish')).finnish,
};

export const loadMessages = async (language: Language): Promise<void> => {
    MESSAGES[language] = await LOADERS[language]();
};
