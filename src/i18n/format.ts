import type { i18n } from 'i18next';

import { asSounded } from '@/core/clickOptions';
import type { OutputRoute } from '@/core/latency';
import { roundMs } from '@/core/numbers';
import type { RunSetup } from '@/core/setup';
import type { Routine } from '@/core/routines';
import { shownAccuracy } from '@/core/scoring/ratings';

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
    tempo: (bpm: number) => string;
    minutes: (durationMs: number) => string;
    /** "Click on the pulse · 2 silent bars in 4". Empty for the default click. */
    clickOptions: (setup: RunSetup) => string;
    /** "100 BPM · 8 bars", and any click options. */
    length: (setup: RunSetup) => string;
    /** "Classic 4/4 · 100 BPM · 8 bars". */
    setup: (setup: RunSetup) => string;
    route: (route: Pick<OutputRoute, 'kind' | 'label'>) => string;
    routine: (routine: Routine) => string;
    shortDate: (time: Date) => string;
    date: (time: Date) => string;
    dateTime: (time: Date) => string;
}

export const createFormat = ({ t, language }: i18n): Format => {
    const decimal = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    const percent = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 1 });
    // Made on each use, since a formatter keeps the time zone that it was made in.
    const dates =
        (options: Intl.DateTimeFormatOptions) =>
        (time: Date): string =>
            time.toLocaleString(language, options);

    const signed = (valueMs: number): string => {
        const whole = roundMs(valueMs);
        return `${['−', '', '+'][Math.sign(whole) + 1]}${Math.abs(whole)}`;
    };
    const tempo = (bpm: number): string => `${bpm} ${t('unit.bpm')}`;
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

    return {
        number: (value) => decimal.format(value),
        signed,
        offset: (valueMs) => (valueMs === null ? NO_VALUE : `${signed(valueMs)} ${t('unit.ms')}`),
        ms: (valueMs) =>
            valueMs === null ? NO_VALUE : `${Math.abs(roundMs(valueMs))} ${t('unit.ms')}`,
        accuracy: (accuracyPct) =>
            accuracyPct === null ? NO_VALUE : percent.format(shownAccuracy(accuracyPct) / 100),
        tempo,
        minutes: (durationMs) => t('unit.minutes', { value: decimal.format(durationMs / 60_000) }),
        clickOptions,
        length,
        setup: (setup) => `${t(`pattern.${setup.patternId}`)} · ${length(setup)}`,
        route: ({ kind, label }) => label || t(`route.${kind}`),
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
