import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { reachOf } from '@/core/analysis/breakdown';
import type { Reading } from '@/core/analysis/reading';
import { range } from '@/core/utils/numbers';
import { nearestBeat, type BeatSchedule } from '@/core/schedule/schedule';
import { rate, type Offset } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { RATING_BANDS } from '../charts/bands';
import { cross, diamond, dot, polyline } from '../charts/marks';
import { Plot } from '../charts/Plot';
import { RatedDots } from '../charts/RatedDots';
import { offsetTicks } from './offsetAxis';

interface OffsetChartProps {
    schedule: BeatSchedule;
    reading: Reading;
    shadow?: readonly Offset[];
}

const MOST_BAR_TICKS = 8;
const CROWDED_BEATS = 100;

const Drawing = ({ schedule, reading, shadow }: OffsetChartProps): ReactElement => {
    const palette = usePalette();
    const { t, format } = useI18n();
    const { beatTimesMs: times, bars, barMs, durationMs } = schedule;
    const { offsets, gaps } = reading;
    const extras = (reading.isMashed ? [] : reading.extraTimesMs).map((timeMs) => ({
        timeMs,
        offsetMs: timeMs - times[nearestBeat(schedule, timeMs)],
    }));
    const reachMs = reachOf([
        ...offsets,
        ...extras.map(({ offsetMs }) => offsetMs),
        ...gaps.map(({ line, endBar }) => line?.at(endBar * barMs) ?? null),
    ]);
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
                from: -reachMs,
                to: reachMs,
                ticks: offsetTicks(reachMs, format),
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
                    {gaps.map(({ firstBar, endBar }) => (
                        <Rect
                            key={firstBar}
                            testID="chart-gap"
                            x={x(firstBar * barMs)}
                            width={x(endBar * barMs) - x(firstBar * barMs)}
                            y={y(reachMs)}
                            height={y(-reachMs) - y(reachMs)}
                            fill={palette.outline}
                            opacity={0.22}
                        />
                    ))}
                    <Path
                        d={gaps
                            .map(({ line, firstBar, endBar }) =>
                                line
                                    ? polyline(
                                          [firstBar, endBar].map((bar) => [
                                              x(bar * barMs),
                                              y(line.at(bar * barMs)),
                                          ]),
                                      )
                                    : '',
                            )
                            .join('')}
                        stroke={palette.text}
                        strokeWidth={1.5}
                    />
                    <Path
                        d={extras
                            .map(({ timeMs, offsetMs }) =>
                                dot(x(timeMs - offsetMs), y(offsetMs), size),
                            )
                            .join('')}
                        stroke={palette.stray}
                        fill="none"
                    />
                    <Path
                        d={offsets
                            .map((offset, beat) =>
                                offset !== null && rate(offset) === 'miss'
                                    ? dot(x(times[beat]), y(offset), size)
                                    : '',
                            )
                            .join('')}
                        fill={palette.miss}
                    />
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
                                offset === null ? cross(x(times[beat]), y(0), size) : '',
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

/** The whole run: each beat's offset against time, over the rating bands. A beat with no tap is a cross on the middle line. */
export const OffsetChart = memo(Drawing);
