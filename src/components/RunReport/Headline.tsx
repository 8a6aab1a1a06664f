import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isNewBest } from '@/core/progress/records';
import { nextGrade, type Grade } from '@/core/scoring/ratings';
import type { Score } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';
import type { FinishedRun } from '@/state/progress';
import { usePalette } from '@/theme/paletteContext';
import type { Tone } from '@/theme/palettes';

import { Icon } from '../ui/Icon';
import { Hint, Typography } from '../ui/Typography';
import { outcomeKey } from './Comparison';
import { useReportStyles } from './styles';

interface HeadlineProps extends FinishedRun {
    score: Score;
    /** In a challenge. */
    shadowScore: Score | null;
}

/** A grade takes the colour of the rating that earns it. An F is grey: most first runs get one. */
const GRADE_TONES: Record<Grade, Tone> = {
    'A+': 'perfect',
    A: 'perfect',
    B: 'great',
    C: 'good',
    D: 'okay',
    F: 'hairline',
};

export const Headline = ({
    run,
    previousBestPct,
    score,
    shadowScore,
}: HeadlineProps): ReactElement => {
    const st = useReportStyles();
    const palette = usePalette();
    const { t, format } = useI18n();
    const { accuracyPct, grade } = score;
    const [loserPct, winnerPct] = [accuracyPct, shadowScore?.accuracyPct ?? 0].sort(
        (a, b) => a - b,
    );
    const next = nextGrade(accuracyPct);
    const isRecordKnown = previousBestPct !== undefined;
    const isFirstFail = previousBestPct === null && grade === 'F';
    const options = format.clickOptions(run);
    const firstRecord = options
        ? t('results.firstRecordWith', { options })
        : t('results.firstRecord');
    return (
        <>
            <Hint>
                <Hint testID="result-setup">{format.setup(run)}</Hint>
                {` · `}
                <Hint testID="result-input">{t(`input.${run.input}`)}</Hint>
            </Hint>
            {shadowScore && (
                <Typography size="heading" testID="challenge-outcome">
                    {t('results.outcome', {
                        outcome: t(outcomeKey(score, shadowScore)),
                        winner: format.accuracyBeside(winnerPct, loserPct),
                        loser: format.accuracyBeside(loserPct, winnerPct),
                    })}
                </Typography>
            )}
            <View style={st.headline}>
                <View
                    accessible
                    role="group"
                    aria-label={`${t('common.grade')} ${grade}`}
                    testID="grade-tile"
                    style={[st.gradeTile, { backgroundColor: palette[GRADE_TONES[grade]] }]}
                >
                    <Typography
                        size="grade"
                        tone={grade === 'F' ? 'text' : 'ground'}
                        testID="result-grade"
                    >
                        {grade}
                    </Typography>
                </View>
                <View style={st.headlineText}>
                    <View style={st.accuracy}>
                        <Typography size="result" testID="result-accuracy">
                            {format.accuracy(accuracyPct)}
                        </Typography>
                        {isRecordKnown &&
                            !isFirstFail &&
                            isNewBest(accuracyPct, previousBestPct) && (
                                <View style={st.badge}>
                                    <Icon name="trophy" tone="ink" size={13} />
                                    <Typography size="caption" tone="ink" testID="result-new-best">
                                        {t('results.newBest')}
                                    </Typography>
                                </View>
                            )}
                    </View>
                    <Typography size="small">
                        {next
                            ? t('results.toNextGrade', {
                                  gap: format.accuracy(next.gapPct),
                                  grade: next.grade,
                              })
                            : t('results.topGrade')}
                    </Typography>
                    {isRecordKnown && (
                        <Hint size="caption" testID="result-record">
                            {previousBestPct === null
                                ? firstRecord
                                : t('results.previousBest', {
                                      accuracy: format.accuracy(previousBestPct),
                                  })}
                        </Hint>
                    )}
                </View>
            </View>
        </>
    );
};
