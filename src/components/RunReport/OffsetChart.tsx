import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { range } from '@/core/numbers';
import type { BeatSchedule } from '@/core/schedule';
import { MATCH_WINDOW_MS, type Offset } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { RATING_BANDS } from '../charts/bands';
import { cross, diamond, dot, upright } from '../charts/marks';
import { Plot, ticksAt } from '../charts/Plot';
import { RatedDots } from '../charts/RatedDots';

interface OffsetChartProps {
    schedule: BeatSchedule;
    offsets: readonly Offset[];
    shadow?: readonly Offset[];
    chosenBeat: number | null;
}

/** Misses sit in a row of their own above the bands, since they have no offset. */
const MISS_ROW_MS = MATCH_WINDOW_MS + 14;
const MOST_BAR_TICKS = 8;
const CROWDED_BEATS = 100;

/** The whole run: each beat's offset against time, over the rating bands. */
export const OffsetChart = ({
    schedule,
    offsets,
    shadow,
    chosenBeat,
}: OffsetChartProps): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    const { beatTimesMs: times, bars, barMs, durationMs } = schedule;
    const barsPerTick = Math.ceil(bars / MOST_BAR_TICKS);
    const size = offsets.length > CROWDED_BEATS ? 1.8 : 3.2;
    return (
        <Plot
            height={190}
            x={{
                from: 0,
                to: durationMs,
                ticks: range(Math.ceil(bars / barsPerTick)).map((tick) => ({
                    value: tick * barsPerTick * barMs,
                    label: String(tick * barsPerTick + 1),
                })),
                title: t('chart.barAxis'),
            }}
            y={{
                from: -MATCH_WINDOW_MS,
                to: MISS_ROW_MS,
                ticks: ticksAt([-100, -50, 0, 50, 100], format.signed),
                title: `${t('unit.ms')}  (+ ${t('common.late')}, − ${t('common.early')})`,
            }}
        >
            {({ x, y }) => (
                <>
                    {RATING_BANDS.map(({ rating, fromMs, toMs }) => (
                        <Rect
                            key={fromMs}
                            x={x(0)}
                            width={x(durationMs) - x(0)}
                            y={y(toMs)}
                            height={y(fromMs) - y(toMs)}
                            fill={palette[rating]}
                            opacity={0.13}
                        />
                    ))}
                    {chosenBeat !== null && (
                        <Path
                            d={upright(x(times[chosenBeat]), y(MISS_ROW_MS), y(-MATCH_WINDOW_MS))}
                            stroke={palette.text}
                        />
                    )}
                    {shadow && (
                        <Path
                            d={shadow
                                .map((offset, beat) =>
                                    offset === null
                                        ? ''
                                        : diamond(x(times[beat]), y(offset), size + 1),
                                )
                                .join('')}
                            stroke={palette.shadow}
                            fill="none"
                        />
                    )}
                    <Path
                        d={offsets
                            .map((offset, beat) =>
                                offset === null ? cross(x(times[beat]), y(MISS_ROW_MS), size) : '',
                            )
                            .join('')}
                        stroke={palette.miss}
                        strokeWidth={1.5}
                    />
                    <RatedDots
                        offsets={offsets}
                        markOf={(offsetMs, beat) => dot(x(times[beat]), y(offsetMs), size)}
                    />
                </>
            )}
        </Plot>
    );
};
