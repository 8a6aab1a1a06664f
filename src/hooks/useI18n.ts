import type { i18n, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { createFormat, type Format } from '@/i18n/format';

export interface I18n {
    t: TFunction;
    format: Format;
}

// Number formatters are slow to make, so each language gets one set.
const formats = new Map<string, Format>();

const formatOf = (translator: i18n): Format => {
    const format = formats.get(translator.language) ?? createFormat(translator);
    formats.set(translator.language, format);
    return format;
};

export const useI18n = (): I18n => {
    const { t, i18n: translator } = useTranslation();
    return { t, format: formatOf(translator) };
};
