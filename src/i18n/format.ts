import type { i18n } from 'i18next';

import { asSounded } from '@/core/schedule/clickOptions';
import type { OwnRhythm } from '@/core/patterns/ownRhythms';
import { isBuiltIn, patternOf, type PatternId } from '@/core/patterns/patterns';
import { meterText, signatureText } from '@/core/patterns/rhythmText';
import type { LatencyProfile, OutputRoute } from '@/core/calibration/latency';
import { roundMs } from '@/core/utils/numbers';
import type { RunSetup } from '@/core/schedule/setup';
import type { Routine } from '@/core/routines/routines';
import { decimalsToTellApart, shownAccuracy } from '@/core/scoring/ratings';

/** Stands for a figure that does not exist. */
export const NO_VALUE = '–';

/** Figures and names as the player reads them. A null figure is a dash. */
export interface Format {
    number: (value: number) => string;
    /** "+12", "−12" or "0". */
    signed: (valueMs: number) => string;
    /** "+12 ms". */
    offset: (valueMs: number | null) => string;
    /** "12 ms", without a sign. */
    ms: (valueMs: number | null) => string;
    accuracy: (accuracyPct: number | null) => string;
    /** With more decimals where it would otherwise read the same as a rival's that it differs from. */
    accuracyBeside: (accuracyPct: number, rivalPct: number) => string;
    tempo: (bpm: number) => string;
    /** "45 s", "1 min 21 s" or "14 h 42 min". */
    duration: (durationMs: number) => string;
    /** A rhythm that the player has not named goes by its meter. */
    pattern: (id: PatternId) => string;
    /** What the pattern is, in one line. */
    patternFeel: (id: PatternId) => string;
    /** "Click on the pulse · 2 silent bars in 4". Empty for the default click. */
    clickOptions: (setup: RunSetup) => string;
    /** "100 BPM · 8 bars", and any click options. */
    length: (setup: RunSetup) => string;
    /** "Classic 4/4 · 100 BPM · 8 bars". */
    setup: (setup: RunSetup) => string;
    route: (route: Pick<OutputRoute, 'kind' | 'label'>) => string;
    /** An output with its input, unless that is touch: "Speaker · MIDI". */
    target: (target: Pick<LatencyProfile, 'kind' | 'label' | 'input'>) => string;
    routine: (routine: Routine) => string;
    shortDate: (time: Date) => string;
    date: (time: Date) => string;
    dateTime: (time: Date) => string;
}

export const createFormat = (
    { t, language: locale }: i18n,
    rhythms: readonly OwnRhythm[] = [],
): Format => {
    // Dates take the region's form. Figures stand among words, so they keep the language's.
    const [language] = locale.split('-');
    const decimal = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    const percent = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 1 });
    // Made on each use, since a formatter keeps the time zone that it was made in.
    const dates =
        (options: Intl.DateTimeFormatOptions) =>
        (time: Date): string =>
            time.toLocaleString(locale, options);

    const signed = (valueMs: number): string => {
        const whole = roundMs(valueMs);
        return `${['−', '', '+'][Math.sign(whole) + 1]}${Math.abs(whole)}`;
    };
    const tempo = (bpm: number): string => `${bpm} ${t('unit.bpm')}`;
    const duration = (durationMs: number): string => {
        const seconds = Math.round(durationMs / 1000);
        const [count, large, small] =
            seconds < 3600
                ? ([seconds, 'unit.minutes', 'duration.seconds'] as const)
                : ([Math.round(seconds / 60), 'duration.hours', 'unit.minutes'] as const);
        const [whole, rest] = [Math.floor(count / 60), count % 60];
        return [
            whole > 0 && t(large, { value: decimal.format(whole) }),
            (rest > 0 || whole === 0) && t(small, { value: rest }),
        ]
            .filter(Boolean)
            .join(' ');
    };
    const pattern = (patternId: PatternId): string => {
        if (isBuiltIn(patternId)) return t(`pattern.${patternId}`);
        return (
            rhythms.find(({ id }) => id === patternId)?.name ??
            t('rhythm.unnamed', { meter: signatureText(patternOf({ patternId })) })
        );
    };
    const patternFeel = (patternId: PatternId): string => {
        // No-break spaces keep a grouping such as 2 + 2 + 3 on one line.
        if (isBuiltIn(patternId))
            return t(`patternFeel.${patternId}`).replaceAll(' + ', '\u00A0+\u00A0');
        const rhythm = patternOf({ patternId });
        return `${meterText(rhythm)} · ${t('unit.bars', { count: rhythm.bars })}`;
    };
    const clickOptions = (setup: RunSetup): string => {
        const { clickOn, silentBars } = asSounded(setup);
        return [
            clickOn && t(`click.${clickOn}`),
            silentBars && t('click.silentBars', { count: silentBars }),
        ]
            .filter(Boolean)
            .join(' · ');
    };
    const length = (setup: RunSetup): string =>
        [tempo(setup.bpm), t('unit.bars', { count: setup.bars }), clickOptions(setup)]
            .filter(Boolean)
            .join(' · ');
    const route: Format['route'] = ({ kind, label }) => label || t(`route.${kind}`);

    return {
        number: (value) => decimal.format(value),
        signed,
        offset: (valueMs) => (valueMs === null ? NO_VALUE : `${signed(valueMs)} ${t('unit.ms')}`),
        ms: (valueMs) =>
            valueMs === null ? NO_VALUE : `${Math.abs(roundMs(valueMs))} ${t('unit.ms')}`,
        accuracy: (accuracyPct) =>
            accuracyPct === null ? NO_VALUE : percent.format(shownAccuracy(accuracyPct) / 100),
        accuracyBeside: (accuracyPct, rivalPct) => {
            const decimals = decimalsToTellApart(accuracyPct, rivalPct);
            return (shownAccuracy(accuracyPct, decimals) / 100).toLocaleString(language, {
                style: 'percent',
                minimumFractionDigits: decimals > 1 ? decimals : 0,
                maximumFractionDigits: decimals,
            });
        },
        tempo,
        duration,
        pattern,
        patternFeel,
        clickOptions,
        length,
        setup: (setup) => `${pattern(setup.patternId)} · ${length(setup)}`,
        route,
        target: ({ input, ...output }) =>
            input === 'touch' ? route(output) : `${route(output)} · ${t(`input.${input}`)}`,
        routine: (routine) => (routine.builtIn ? t(`routines.${routine.id}`) : routine.name),
        shortDate: dates({ month: 'short', day: 'numeric' }),
        date: dates({ year: 'numeric', month: 'short', day: 'numeric' }),
        dateTime: dates({
            year: 'numeric',
            month: 'short',
            day: 'numeric',
            hour: 'numeric',
            minute: '2-digit',
        }),
    };
};
