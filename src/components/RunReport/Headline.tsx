import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isNewBest } from '@/core/progress/records';
import { nextGrade } from '@/core/scoring/ratings';
import type { Score } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';
import type { FinishedRun } from '@/state/progress';

import { Typography, Hint } from '../ui/Typography';
import { Icon } from '../ui/Icon';
import { Card } from '../ui/containers';
import { useReportStyles } from './styles';

export const Headline = ({
    run,
    previousBestPct,
    score,
}: FinishedRun & { score: Score }): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const { accuracyPct, grade, counts } = score;
    const next = nextGrade(accuracyPct);
    const hits = counts.perfect + counts.great + counts.good;
    const isRecordKnown = previousBestPct !== undefined;
    return (
        <Card>
            <Hint>{format.setup(run)}</Hint>
            <View style={st.headline}>
                <View
                    accessible
                    role="group"
                    aria-label={`${t('common.grade')} ${grade}`}
                    style={st.gradeTile}
                >
                    <Typography size="grade" tone="ink" testID="result-grade">
                        {grade}
                    </Typography>
                </View>
                <View style={st.headlineText}>
                    {isRecordKnown && isNewBest(accuracyPct, previousBestPct) && (
                        <View style={st.badge}>
                            <Icon name="trophy" tone="ink" size={13} />
                            <Typography size="caption" tone="ink" testID="result-new-best">
                                {t('results.newBest')}
                            </Typography>
                        </View>
                    )}
                    <Typography size="result" testID="result-accuracy">
                        {format.accuracy(accuracyPct)}
                    </Typography>
                    <Typography size="small">
                        {next
                            ? t('results.toNextGrade', {
                                  gap: format.accuracy(next.gapPct),
                                  grade: next.grade,
                              })
                            : t('results.topGrade')}
                    </Typography>
                    {isRecordKnown && (
                        <Hint>
                            {previousBestPct === null
                                ? t('results.firstRecord')
                                : t('results.previousBest', {
                                      accuracy: format.accuracy(previousBestPct),
                                  })}
                        </Hint>
                    )}
                </View>
            </View>
            {hits > 0 && (
                <Typography size="small">
                    {t('results.wentWell', { hits, beats: run.offsets.length })}
                </Typography>
            )}
        </Card>
    );
};
