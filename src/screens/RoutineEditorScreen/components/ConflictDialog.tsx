import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { PillButton } from '@/components/ui/PillButton';
import { useI18n } from '@/hooks/useI18n';

import type { RoutineSaving } from '../useRoutineSaving';

export const ConflictDialog = ({ saving }: { saving: RoutineSaving }): ReactElement => {
    const { t } = useI18n();
    return (
        <ConfirmDialog
            title={t('editor.conflictTitle')}
            body={t('editor.conflictBody')}
            confirm={{ label: t('editor.replace'), onPress: saving.replace }}
            testID="routine-conflict"
            onClose={saving.keepEditing}
        >
            <PillButton
                look="primary"
                label={t('editor.keepBoth')}
                testID="routine-keep-both"
                onPress={saving.saveAsCopy}
            />
        </ConfirmDialog>
    );
};
