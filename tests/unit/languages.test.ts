import { chooseLanguage, LANGUAGE_CODES } from '@/i18n/languages';
import { MESSAGES } from '@/i18n/messages';

import appConfig from '../../app.config';

const flat = (messages) =>
    Object.fromEntries(
        Object.entries(messages).flatMap(([section, texts]) =>
            Object.entries(texts).map(([key, text]) => [`${section}.${key}`, text]),
        ),
    );
const placeholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();
const PLURAL = /_(one|few|many|other)$/;
const english = flat(MESSAGES.en);

describe.each(LANGUAGE_CODES)('%s', (code) => {
    const messages = flat(MESSAGES[code]);

    it('has every key, and every plural form that the language needs', () => {
        const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
        const needed = Object.keys(english).flatMap((key) =>
            PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
        );
        expect(
            Object.keys(messages)
                .filter((key) => messages[key].trim() !== '')
                .sort(),
        ).toEqual([...new Set(needed)].sort());
    });

    it('has the placeholders of the English text', () => {
        for (const [key, text] of Object.entries(messages)) {
            expect([key, placeholders(text)]).toEqual([
                key,
                placeholders(english[key.replace(PLURAL, '_other')]),
            ]);
        }
    });
});

it.each([
    [['pt-BR'], 'pt'],
    [['de-AT'], 'de'],
    [['in-ID'], 'id'],
    [['sw-KE', 'ko_KR', 'en'], 'ko'],
    [['fil-PH'], 'en'],
    [[], 'en'],
])('a system in %j gets %s', (tags, code) => {
    expect(chooseLanguage(tags)).toBe(code);
});

it('declares the same languages to iOS and Android', () => {
    const [, { supportedLocales }] = appConfig.plugins.find(
        ([name]) => name === 'expo-localization',
    );
    expect(supportedLocales).toEqual(LANGUAGE_CODES);
});

it('gives iOS the app’s own reason for the microphone, in every language', () => {
    expect(appConfig.locales).toEqual(
        Object.fromEntries(
            LANGUAGE_CODES.map((code) => [
                code,
                { ios: { NSMicrophoneUsageDescription: MESSAGES[code].input.microphoneHint } },
            ]),
        ),
    );
});

describe('without the built-in Intl.PluralRules, as on Hermes', () => {
    const builtIn = Intl.PluralRules;
    beforeAll(() => {
        delete Intl.PluralRules;
        jest.resetModules();
    });
    afterAll(() => (Intl.PluralRules = builtIn));

    it.each([
        ['pl', '1 takt, 2 takty, 5 taktów, 12 taktów, 22 takty'],
        ['ru', '1 такт, 2 такта, 5 тактов, 12 тактов, 22 такта'],
    ])('%s counts bars rightly', (code, expected) => {
        const { t } = require('@/i18n/translator').createTranslator(code);
        expect([1, 2, 5, 12, 22].map((count) => t('unit.bars', { count })).join(', ')).toBe(
            expected,
        );
        expect(Intl.PluralRules).not.toBe(builtIn);
    });
});

it('writes figures and dates in the language', () => {
    const format = require('@/i18n/format').createFormat(
        require('@/i18n/translator').createTranslator('de'),
    );
    expect([format.accuracy(94.96), format.date(new Date(2027, 2, 6))]).toEqual([
        '94,9\u00A0%',
        '6. März 2027',
    ]);
    expect([-12, -0.4, 12.5, null].map(format.offset)).toEqual(['−12 ms', '0 ms', '+13 ms', '–']);
});
