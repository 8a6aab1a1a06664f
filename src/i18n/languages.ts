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

/** The language with the player's region, such as "en-GB": the region that the system gives that language, or else its first. */
export const localeOf = (language: Language, systemTags: readonly string[]): string => {
    const tag = systemTags.find((one) => languageOfTag(one) === language) ?? systemTags.at(0);
    const region = /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2}|\d{3})\b/i.exec(tag ?? '')?.[1];
    return region ? `${language}-${region.toUpperCase()}` : language;
};
