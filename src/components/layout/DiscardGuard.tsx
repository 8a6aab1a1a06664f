import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { askBeforeLeaving } from '@/services/browser/page';

interface DiscardGuardProps {
    isOn: boolean;
    consequence: string;
}

/** While `isOn`, asks before the screen is left. */
export const DiscardGuard = ({ isOn, consequence }: DiscardGuardProps): ReactElement | null => {
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const [leaving, setLeaving] = useState<NavigationAction | null>(null);
    usePreventRemove(isOn, ({ data }) => setLeaving(data.action));
    // Closing or reloading the tab leaves the screen too.
    useEffect(() => (isOn ? askBeforeLeaving(() => true) : undefined), [isOn]);
    if (!leaving) return null;
    return (
        <ConfirmDialog
            title={t('editor.discardTitle')}
            body={consequence}
            confirm={{ label: t('editor.discard'), onPress: () => navigation.dispatch(leaving) }}
            onClose={() => setLeaving(null)}
        />
    );
};
