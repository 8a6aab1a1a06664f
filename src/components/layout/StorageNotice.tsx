import { reloadAppAsync } from 'expo';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHealth, usePreferences, useProgress, useStores } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { BackupStatus } from '../backup/BackupStatus';
import { RemoveOldestButton } from '../backup/RemoveOldestButton';
import { useBackupJob } from '../backup/useBackupJob';
import { ErrorText } from '../ui/Typography';
import { Card, Wrap } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { useLayoutStyles } from './styles';

interface NoticeProps {
    message: string;
    label: string;
    onPress: () => void;
    testID: string;
    status?: ReactNode;
    /** More buttons. */
    children?: ReactNode;
}

const Notice = ({ message, testID, status, children, ...action }: NoticeProps): ReactElement => {
    const st = useLayoutStyles();
    return (
        <View style={st.noticeFrame}>
            <Card style={st.notice}>
                <ErrorText testID={testID}>{message}</ErrorText>
                {status}
                <Wrap>
                    <PillButton testID={`${testID}-action`} {...action} />
                    {children}
                </Wrap>
            </Card>
        </View>
    );
};

/** A notice with the ways out of a full store. */
const FullStoreNotice = (notice: NoticeProps): ReactElement => {
    const { t } = useI18n();
    const { backups } = useStores();
    const job = useBackupJob();
    return (
        <Notice {...notice} status={<BackupStatus job={job} />}>
            <PillButton
                label={t('backup.export')}
                isDisabled={job.isBusy}
                testID="export-unsaved"
                onPress={() => job.start(backups.exportFile)}
            />
            <RemoveOldestButton onRemoved={notice.onPress} />
        </Notice>
    );
};

/** Tells of anything that was not saved or could not be read. */
export const StorageNotice = (): ReactElement => {
    const { t } = useI18n();
    const { load } = useStores();
    const health = useHealth((state) => state);
    const savePreferences = usePreferences((state) => state.saveAgain);
    const saveRuns = useProgress((state) => state.saveAgain);
    const unsavedRuns = useProgress((state) => state.unsaved.length);
    const didSaveFail = usePreferences((state) => state.didSaveFail);
    // A change to newer data is refused, which no amount of room would help.
    const hasUnsaved = unsavedRuns > 0 || (didSaveFail && !health.hasNewer);
    const showsUnreadable = health.hasUnreadable && !health.isUnreadableDismissed;
    const saveAgain = (): void => {
        health.dismissWriteFailure();
        savePreferences();
        void saveRuns();
    };
    return (
        <>
            {hasUnsaved && (
                <FullStoreNotice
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
            {health.didWriteFail && !hasUnsaved && !(showsUnreadable && health.hasNewer) && (
                <FullStoreNotice
                    testID="store-full"
                    message={t('storage.full')}
                    label={t('common.close')}
                    onPress={health.dismissWriteFailure}
                />
            )}
            {health.didReadFail && (
                <Notice
                    testID="read-failed"
                    message={t('storage.readFailed')}
                    label={t('common.retry')}
                    onPress={() => void load()}
                />
            )}
            {health.didLanguageFail && (
                <Notice
                    testID="language-failed"
                    message={t('storage.languageFailed')}
                    label={t('storage.reload')}
                    onPress={() => void reloadAppAsync()}
                />
            )}
            {showsUnreadable && health.hasNewer && (
                <Notice
                    testID="newer-data"
                    message={t('storage.newer')}
                    label={t('storage.reload')}
                    onPress={() => void reloadAppAsync()}
                >
                    <PillButton
                        label={t('common.close')}
                        testID="newer-data-close"
                        onPress={health.dismissUnreadable}
                    />
                </Notice>
            )}
            {showsUnreadable && !health.hasNewer && (
                <Notice
                    testID="unreadable"
                    message={t('storage.unreadable')}
                    label={t('common.close')}
                    onPress={health.dismissUnreadable}
                />
            )}
        </>
    );
};
