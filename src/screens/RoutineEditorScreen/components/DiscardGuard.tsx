import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { isOverlayOpen } from '@/components/ui/openOverlays';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

/** While `isOn`, asks before the screen is left. */
export const DiscardGuard = ({ isOn }: { isOn: boolean }): ReactElement | null => {
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    // Back with a sheet or a dialog open only closes that.
    usePreventRemove(isOn, ({ data }) => isOverlayOpen() || setLeaving(data.action));
    useEffect(() => {
        if (!isOn || Platform.OS !== 'web') return;
        // Closing or reloading the tab leaves the screen too.
        const ask = (event: Event): void => event.preventDefault();
        window.addEventListener('beforeunload', ask);
        return () => window.removeEventListener('beforeunload', ask);
    }, [isOn]);
    if (!leaving) return null;
    return (
        <ConfirmDialog
            title={t('editor.discardTitle')}
            body={t('editor.discardBody')}
            confirm={{ label: t('editor.discard'), onPress: () => navigation.dispatch(leaving) }}
            onClose={() => setLeaving(null)}
        />
    );
};
