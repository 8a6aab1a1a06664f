import { clamp } from '../utils/numbers';
import type { Recording } from './recording';
import { readTone, toneStep } from './tone';
import { gainOf, likeness, matchAt, type Match } from './toneFit';
import type { DueClick } from './voicePrint';

/** So like the click that it is one, whatever the volume. */
export const CLEAN_LIKENESS = 0.9;
const MOST_EVIDENCE = 3;

/**
 * How much better a click explains what was heard than no click, as a log ratio. A stroke on top of the click
 * leaves it above 0, and a stroke or a silence in its place puts it below.
 */
const evidenceOf = (match: Match, dueGain: number): number => {
    const fitted = gainOf(match);
    const gain = likeness(match) > CLEAN_LIKENESS ? fitted : Math.max(fitted, 0.8 * dueGain);
    const left = 1 - (gain * (2 * fitted - gain) * match.shapeEnergy) / match.heardEnergy;
    return clamp(-Math.log(Math.max(left, Number.MIN_VALUE)), -MOST_EVIDENCE, MOST_EVIDENCE);
};

const CLICKS_SEARCHED = 12;
/** The delay seldom changes from one playback to the next: a place this far from the likely one loses 1. */
const LIKELY_WITHIN_MS = 100;
const MOST_UNLIKELY = 1.5;
const FOUND_FROM = 2;
const LOST_UNDER = -4;
/** Places closer than this are the same peak. */
const PEAK_WIDTH_MS = 15;

/** Where a track's time 0 may lie in the stream. */
export interface SearchRange {
    earliest: number;
    likely: number;
    latest: number;
}

/** Call it as the stream grows. It gives the position of time 0 once that is beyond doubt. */
export type TrackSearch = () => number | 'searching' | 'lost';

/** Sums the evidence of a track's first clicks for every place in the range, as their sound comes in. */
export const createTrackSearch = (
    recording: Recording,
    allClicks: readonly DueClick[],
    { earliest, likely, latest }: SearchRange,
    volume: number,
): TrackSearch => {
    const { samplesIn } = recording;
    const step = toneStep(recording.sampleRate);
    const clicks = allClicks.slice(0, CLICKS_SEARCHED);
    const placeOf = (lag: number): number => earliest + lag * step;
    const scores = new Float32Array(Math.max(1, Math.ceil((latest - earliest) / step))).map(
        (_, lag) =>
            -Math.min(MOST_UNLIKELY, ((placeOf(lag) - likely) / samplesIn(LIKELY_WITHIN_MS)) ** 2),
    );
    const lagsHeard = clicks.map(() => 0);

    const gather = ({ start, print, gain }: DueClick, index: number): void => {
        const points = print.shape.re.length;
        const first = lagsHeard[index];
        const arrived = Math.floor((recording.length() - earliest - start) / step) - points - 2;
        const end = Math.min(arrived, scores.length);
        if (end <= first) return;
        const from = Math.round(placeOf(first) + start);
        const heard = readTone(recording, print.hertz, from, end - first + points);
        for (let lag = first; lag < end; lag++)
            scores[lag] += evidenceOf(matchAt(heard, print.shape, lag - first), gain * volume);
        lagsHeard[index] = end;
    };

    return () => {
        clicks.forEach(gather);
        const heard = scores.subarray(0, lagsHeard[0]);
        const width = samplesIn(PEAK_WIDTH_MS) / step;
        let best = 0;
        let rival = -Infinity;
        for (let lag = 0; lag < heard.length; lag++) if (heard[lag] > heard[best]) best = lag;
        for (let lag = 0; lag < heard.length; lag++)
            if (heard[lag] > rival && Math.abs(lag - best) > width) rival = heard[lag];

        // The best place must be past its peak for every click, and the likely place must have had its turn.
        const isOnEdge = lagsHeard.some(
            (end) => end < scores.length && end > 0 && Math.abs(end - best) < width / 3,
        );
        const isFair = heard.length === scores.length || placeOf(heard.length) > likely;
        const score = scores[best];
        if (isFair && !isOnEdge && score >= FOUND_FROM && score >= rival + 1) return placeOf(best);
        const clicksDone = lagsHeard.filter((end) => end === scores.length).length;
        if (clicksDone === clicks.length) return score > FOUND_FROM / 2 ? placeOf(best) : 'lost';
        return clicksDone > 1 && score < LOST_UNDER ? 'lost' : 'searching';
    };
};
