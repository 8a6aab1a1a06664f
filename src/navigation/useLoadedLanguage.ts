import { useEffect, useState } from 'react';

import { useStores } from '@/hooks/useStores';
import type { Language } from '@/i18n/languages';
import { loadMessages, MESSAGES } from '@/i18n/messages';

/**
 * The wanted language once its messages are there, and until then the one before it: null at the
 * start. One that cannot be loaded is noted in `health`.
 */
export const useLoadedLanguage = (wanted: Language): Language | null => {
    const { health } = useStores();
    const [last, setLast] = useState<Language | null>(null);

    useEffect(() => {
        let isWanted = true;
        const settle = (didLanguageFail: boolean): void => {
            if (!isWanted) return;
            health.setState({ didLanguageFail });
            setLast((before) => (didLanguageFail ? (before ?? 'en') : wanted));
        };
        loadMessages(wanted).then(
            () => settle(false),
            () => settle(true),
        );
        return () => {
            isWanted = false;
        };
    }, [wanted, health]);

    return wanted in MESSAGES ? wanted : last;
};
