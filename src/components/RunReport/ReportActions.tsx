import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, Share } from 'react-native';

import type { Run } from '@/core/runs/run';
import { writeShareCode } from '@/core/runs/shareCode';
import { useI18n } from '@/hooks/useI18n';
import { copyText } from '@/services/clipboard';

import { Typography } from '../ui/Typography';
import { Row, Wrap } from '../ui/containers';
import { RoundButton } from '../ui/RoundButton';
import { useReportStyles } from './styles';

interface ReportActionsProps {
    run: Run;
    children: ReactNode;
}

/** The footer of a report: Share code before the screen's own actions, and the code once it is asked for. */
export const ReportActions = ({ run, children }: ReportActionsProps): ReactElement => {
    const st = useReportStyles();
    const { t } = useI18n();
    const [shared, setShared] = useState<{ code: string; isCopied: boolean } | null>(null);

    const share = (): void => {
        const code = writeShareCode({ ...run, strayCount: run.strayTimesMs.length });
        void copyText(code).then((isCopied) => setShared({ code, isCopied }));
    };
    // Scoring again makes another run of it, with another code.
    const shareAfresh = useEffectEvent(() => shared && share());
    useEffect(() => void shareAfresh(), [run]);

    return (
        <>
            {shared && (
                <>
                    <Row>
                        <Typography size="small" role="alert" style={st.grow}>
                            {t(shared.isCopied ? 'share.copied' : 'share.notCopied')}
                        </Typography>
                        {Platform.OS !== 'web' && (
                            <RoundButton
                                isFilled
                                icon="share-outline"
                                label={t('share.send')}
                                testID="share-send"
                                onPress={() =>
                                    void Share.share({ message: t('share.message', shared) })
                                }
                            />
                        )}
                        <RoundButton
                            icon="close"
                            label={t('common.close')}
                            onPress={() => setShared(null)}
                        />
                    </Row>
                    <ScrollView tabIndex={0} style={st.code}>
                        <Typography
                            size="caption"
                            selectable
                            testID="share-code"
                            style={st.codeText}
                        >
                            {shared.code}
                        </Typography>
                    </ScrollView>
                </>
            )}
            <Wrap style={st.actions}>
                <RoundButton
                    icon="share-social-outline"
                    label={t('share.action')}
                    testID="result-share"
                    onPress={share}
                />
                {children}
            </Wrap>
        </>
    );
};
