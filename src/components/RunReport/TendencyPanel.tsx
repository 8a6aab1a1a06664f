import type { ReactElement, ReactNode } from 'react';

import type { Analysis } from '@/core/analysis/analysis';
import type { Run } from '@/core/runs/run';
import type { Tendency } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';

import { Column, Wrap } from '../ui/containers';
import { Figure } from '../ui/Figure';
import { Hint } from '../ui/Typography';
import { useReportStyles } from './styles';

interface TendencyPanelProps {
    run: Run;
    /** Of the taps that the score matched. */
    scored: Tendency;
    analysis: Analysis;
    /** A third figure for the score's row. */
    children: ReactNode;
}

const LEAN_KEYS = {
    early: 'results.rushing',
    centred: 'results.centred',
    late: 'results.dragging',
    unclear: 'results.unclear',
    notes: 'results.fromNotes',
    tempo: 'results.fromTempo',
    delay: 'results.delay',
    'maybe-delay': 'results.maybeDelay',
} as const;

/** For the reading's own row. With silent bars it is about the taps made to the click. */
const ALL_TAPS = {
    drift: 'results.allTapsDrift',
    spread: 'results.allTapsSpread',
    why: 'results.whyTwo',
} as const;
const WITH_CLICK = {
    drift: 'results.pacedDrift',
    spread: 'innerClock.pacedSpread',
    why: 'results.whyPaced',
} as const;

const NOTABLE_CLOCK_ERROR_MS = 3;

/** The words come from the reading, so they stand under its figures where those are shown too. */
export const TendencyPanel = ({
    run,
    scored,
    analysis: { reading, tendency, differsFromScore, lean, evenness, restDriftMs },
    children,
}: TendencyPanelProps): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const hasBoth = lean !== null && differsFromScore;
    const own = reading.gaps.length > 0 ? WITH_CLICK : ALL_TAPS;
    const isAsCalibrated = lean === 'centred' && run.isDriftRelative;
    const driftNote = lean
        ? t(isAsCalibrated ? 'results.asCalibrated' : LEAN_KEYS[lean])
        : undefined;
    const spreadNote = evenness ? t(`results.${evenness}`) : undefined;

    const figures = ({ driftMs, spreadMs }: Tendency, isReading: boolean): ReactElement => {
        const hasNotes = isReading || !hasBoth;
        const prefix = isReading ? 'reading' : 'result';
        const style = isReading ? st.half : st.third;
        return (
            <Wrap>
                <Figure
                    label={t(isReading ? own.drift : 'results.drift')}
                    value={format.offset(driftMs)}
                    note={hasNotes ? driftNote : undefined}
                    style={style}
                    testID={`${prefix}-drift`}
                />
                <Figure
                    label={t(isReading ? own.spread : 'results.spread')}
                    value={format.ms(spreadMs)}
                    note={hasNotes ? spreadNote : undefined}
                    style={style}
                    testID={`${prefix}-spread`}
                />
                {!isReading && children}
            </Wrap>
        );
    };

    return (
        <Column testID="result-tendency" style={st.score}>
            {figures(scored, false)}
            {hasBoth && figures(tendency, true)}
            {hasBoth && <Hint size="caption">{t(own.why)}</Hint>}
            {restDriftMs !== null && (
                <Hint size="caption" testID="result-rest-drift">
                    {t('results.driftOfRest', { offset: format.offset(restDriftMs) })}
                </Hint>
            )}
            {run.isDriftRelative && (
                <Hint size="caption" testID="result-relative">
                    {t('results.relativeDrift')}
                </Hint>
            )}
            {run.clockErrorMs !== null && run.clockErrorMs > NOTABLE_CLOCK_ERROR_MS && (
                <Hint size="caption" testID="result-clock">
                    {t('results.clockError', { size: format.ms(Math.ceil(run.clockErrorMs)) })}
                </Hint>
            )}
        </Column>
    );
};
