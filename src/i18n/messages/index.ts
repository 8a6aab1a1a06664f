import type { Language } from '../languages';
import { dutch } from './dutch';
import { english } from './english';
import { finnish } from './finnish';
import { french } from './french';
import { german } from './german';
import { indonesian } from './indonesian';
import { italian } from './italian';
import { japanese } from './japanese';
import { korean } from './korean';
import { polish } from './polish';
import { portuguese } from './portuguese';
import { russian } from './russian';
import { spanish } from './spanish';
import { turkish } from './turkish';
import type { Messages } from './shape';

export const MESSAGES: Record<Language, Messages> = {
    en: english,
    de: german,
    es: spanish,
    fr: french,
    it: italian,
    pt: portuguese,
    nl: dutch,
    pl: polish,
    tr: turkish,
    ru: russian,
    id: indonesian,
    ja: japanese,
    ko: korean,
    fi: finnish,
};

/** A phone has them all. A page loads each language when it is first used. */
export const loadMessages: (language: Language) => Promise<void> = () => Promise.resolve();
