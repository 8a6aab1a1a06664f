import type { i18n, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { OwnRhythm } from '@/core/patterns/ownRhythms';
import { createFormat, type Format } from '@/i18n/format';

import { useRhythms } from './useStores';

export interface I18n {
    t: TFunction;
    format: Format;
}

// Number formatters are slow to make, so all components share the latest set.
let latest: { translator: i18n; rhythms: readonly OwnRhythm[]; format: Format } | undefined;

const formatOf = (translator: i18n, rhythms: readonly OwnRhythm[]): Format => {
    if (latest?.translator.language !== translator.language || latest.rhythms !== rhythms)
        latest = { translator, rhythms, format: createFormat(translator, rhythms) };
    return latest.format;
};

export const useI18n = (): I18n => {
    const { t, i18n: translator } = useTranslation();
    const rhythms = useRhythms((state) => state.items);
    return { t, format: formatOf(translator, rhythms) };
};
