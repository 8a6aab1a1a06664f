import { BPM_LIMITS, type RunSetup } from '../setup';
import { scheduleBeats } from '../schedule';
import type { MatchedTaps } from '../scoring/judge';
import { isClean } from '../scoring/ratings';
import { matchedOffsets, scoreOffsets } from '../scoring/score';
import { driftWord, spreadWord } from './breakdown';
import { creepEffect, driftEffect, positionEffects } from './evidence';
import { hiddenDelayOf } from './hiddenDelay';

/** `ms` is a size, never negative: the kind carries the direction. */
export type Advice =
    | { kind: 'tooFew' | 'offBeat' | 'cleanAtTop' | 'noHabit' }
    | {
          kind: 'delay' | 'rushing' | 'dragging' | 'creepingEarly' | 'creepingLate' | 'uneven';
          ms: number;
      }
    | { kind: 'weakEarly' | 'weakLate'; ms: number; position: number }
    | { kind: 'clean'; nextBpm: number };

const MIN_TAPS = 8;
/** With more misses and strays than this share of the beats, the matched taps say little. */
const OFF_BEAT_SHARE = 0.35;
/** About 1% by chance. */
const SURE_Z = 2.6;
/** Stricter, since up to twelve positions each get a try. */
const SURE_POSITION_Z = 3.1;
const WORTHWHILE_CREEP_MS = 20;
const WORTHWHILE_POSITION_MS = 12;
/** Uneven means surely wider than this: the lower end of a one-sided 95% interval is above it. */
const ORDINARY_SPREAD_MS = 20;
const ONE_SIDED_Z = 1.65;
const TEMPO_STEP_BPM = 5;

/** The one thing to work on, named only when the taps show it beyond chance. */
export const adviseOn = (run: RunSetup & MatchedTaps): Advice => {
    const { offsets, strayTimesMs } = run;
    const matched = matchedOffsets(offsets);
    if (matched.length + strayTimesMs.length < MIN_TAPS) return { kind: 'tooFew' };

    const schedule = scheduleBeats(run);
    const delayMs = hiddenDelayOf(schedule, run);
    if (delayMs !== null) return { kind: 'delay', ms: delayMs };

    const { counts, grade, accuracyPct, spreadMs } = scoreOffsets(offsets, strayTimesMs.length);
    if (spreadMs === null || counts.miss + counts.stray > OFF_BEAT_SHARE * offsets.length) {
        return { kind: 'offBeat' };
    }

    const drift = driftEffect(matched);
    const driftSizeMs = Math.abs(drift.sizeMs);

    const creep = creepEffect(schedule, offsets);
    const creepMs = Math.abs(creep.sizeMs);
    if (creep.z >= SURE_Z && creepMs >= Math.max(WORTHWHILE_CREEP_MS, driftSizeMs)) {
        return { kind: creep.sizeMs < 0 ? 'creepingEarly' : 'creepingLate', ms: creepMs };
    }

    // The one position that is on time, among others that are not, is not the weak one.
    const weak = positionEffects(schedule, offsets).find(
        ({ sizeMs, othersMs, z }) =>
            z >= SURE_POSITION_Z &&
            Math.abs(sizeMs) >= Math.max(WORTHWHILE_POSITION_MS, Math.abs(othersMs)) &&
            Math.abs(othersMs + sizeMs) > Math.abs(othersMs),
    );
    if (weak) {
        return {
            kind: weak.sizeMs < 0 ? 'weakEarly' : 'weakLate',
            ms: Math.abs(weak.sizeMs),
            position: weak.position,
        };
    }

    const leastSpreadMs = spreadMs * (1 - ONE_SIDED_Z / Math.sqrt(2 * (matched.length - 1)));
    const isUneven = spreadWord(spreadMs) === 'uneven' && leastSpreadMs > ORDINARY_SPREAD_MS;
    const isDrifting = drift.z >= SURE_Z && driftWord(drift.sizeMs) !== 'centred' && grade !== 'A+';
    if (isDrifting && !(isUneven && spreadMs > driftSizeMs)) {
        return { kind: drift.sizeMs < 0 ? 'rushing' : 'dragging', ms: driftSizeMs };
    }
    if (isUneven) return { kind: 'uneven', ms: spreadMs };

    if (!isClean(accuracyPct)) return { kind: 'noHabit' };
    if (run.bpm === BPM_LIMITS.max) return { kind: 'cleanAtTop' };
    return { kind: 'clean', nextBpm: Math.min(BPM_LIMITS.max, run.bpm + TEMPO_STEP_BPM) };
};
