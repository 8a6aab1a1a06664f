/** Each language in its own name. The app config declares the same codes to iOS and Android. */
export const LANGUAGE_NAMES = {
    en: 'English',
    de: 'Deutsch',
    es: 'Español',
    fr: 'Français',
    it: 'Italiano',
    pt: 'Português',
    nl: 'Nederlands',
    pl: 'Polski',
    tr: 'Türkçe',
    ru: 'Русский',
    id: 'Bahasa Indonesia',
    ja: '日本語',
    ko: '한국어',
    fi: 'Suomi',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as Language[];

const languageOfTag = (tag: string): Language | undefined => {
    const [base] = tag.toLowerCase().split(/[-_]/);
    // Older Android versions still call Indonesian "in".
    return LANGUAGE_CODES.find((code) => code === (base === 'in' ? 'id' : base));
};

/** The first supported language in the system's list, whatever its region. */
export const chooseLanguage = (systemTags: readonly string[]): Language =>
    systemTags.map(languageOfTag).find((language) => language !== undefined) ?? 'en';
