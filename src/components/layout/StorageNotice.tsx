import type { ReactElement } from 'react';

import { useHealth, usePreferences, useProgress, useStores } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { ErrorText } from '../ui/Typography';
import { Card } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { useLayoutStyles } from './styles';

interface NoticeProps {
    message: string;
    label: string;
    onPress: () => void;
    testID: string;
}

const Notice = ({ message, testID, ...action }: NoticeProps): ReactElement => (
    <Card style={useLayoutStyles().notice}>
        <ErrorText testID={testID}>{message}</ErrorText>
        <PillButton testID={`${testID}-action`} {...action} />
    </Card>
);

/** Tells of anything that was not saved or could not be read. */
export const StorageNotice = (): ReactElement => {
    const { t } = useI18n();
    const { load } = useStores();
    const { didReadFail, hasUnreadable, isUnreadableDismissed, dismissUnreadable } = useHealth(
        (state) => state,
    );
    const savePreferences = usePreferences((state) => state.saveAgain);
    const saveRuns = useProgress((state) => state.saveAgain);
    const unsavedRuns = useProgress((state) => state.unsaved.length);
    const didSaveFail = usePreferences((state) => state.didSaveFail);
    const saveAgain = (): void => {
        savePreferences();
        void saveRuns();
    };
    return (
        <>
            {(unsavedRuns > 0 || didSaveFail) && (
                <Notice
                    testID="unsaved"
                    message={
                        unsavedRuns > 0
                            ? t('storage.unsavedRuns', { count: unsavedRuns })
                            : t('storage.saveFailed')
                    }
                    label={t('storage.saveAgain')}
                    onPress={saveAgain}
                />
            )}
            {didReadFail && (
                <Notice
                    testID="read-failed"
                    message={t('storage.readFailed')}
                    label={t('common.retry')}
                    onPress={() => void load()}
                />
            )}
            {hasUnreadable && !isUnreadableDismissed && (
                <Notice
                    testID="unreadable"
                    message={t('storage.unreadable')}
                    label={t('common.close')}
                    onPress={dismissUnreadable}
                />
            )}
        </>
    );
};
