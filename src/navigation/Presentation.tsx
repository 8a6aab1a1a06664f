import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreference } from '@/hooks/useStores';
import { chooseLanguage, localeOf } from '@/i18n/languages';
import { createTranslator } from '@/i18n/translator';
import { hideSplash } from '@/services/browser/splash';
import { paperThemeOf } from '@/theme/libraryThemes';
import { PaletteContext } from '@/theme/paletteContext';
import { DARK, LIGHT } from '@/theme/palettes';

import { useLoadedLanguage } from './useLoadedLanguage';

/** The language and the colours: the player's choice, or else the system's. */
export const Presentation = ({ children }: { children: ReactNode }): ReactElement | null => {
    const [chosenLanguage] = usePreference('language');
    const systemTags = useLocales().map(({ languageTag }) => languageTag);
    const language = useLoadedLanguage(chosenLanguage ?? chooseLanguage(systemTags));
    const locale = language && localeOf(language, systemTags);
    const translator = useMemo(
        () => (language && locale ? createTranslator(language, locale) : null),
        [language, locale],
    );

    const [appearance] = usePreference('appearance');
    const systemScheme = useColorScheme();
    const palette = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK : LIGHT;
    const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);

    useEffect(() => {
        if (!language) return;
        hideSplash();
        void setBackgroundColorAsync(palette.ground);
        if (Platform.OS !== 'web') return;
        // Screen readers and fonts follow the page's language, and scroll bars its colour scheme.
        document.documentElement.lang = language;
        document.documentElement.style.colorScheme = palette.isDark ? 'dark' : 'light';
    }, [palette, language]);

    if (!translator) return null;
    return (
        <I18nextProvider i18n={translator}>
            <PaletteContext value={palette}>
                <PaperProvider theme={paperTheme}>
                    <StatusBar style={palette.isDark ? 'light' : 'dark'} />
                    {children}
                </PaperProvider>
            </PaletteContext>
        </I18nextProvider>
    );
};
