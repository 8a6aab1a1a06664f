import type { Attack } from './attackFinder';
import type { Onset } from './onset';

export type TimedAttack = Attack & Onset & { streamMs: number };

/** How loud against a stroke the next must be, by how soon it comes. Less is a snare's wires, or an echo. */
const AFTER_STROKE = [
    { withinMs: 25, leastDb: Infinity },
    { withinMs: 45, leastDb: 6 },
    { withinMs: 90, leastDb: -8 },
    { withinMs: 160, leastDb: -17 },
];
/** What any stroke has, and what one has that speech could hardly have made. */
const POSSIBLE = { riseDb: 0, sharpnessDb: 11, overTalkDb: -2 };
const CERTAIN = { riseDb: 5, sharpnessDb: 22, overTalkDb: 8 };
/** The sharper an attack, the further under the player's usual stroke it may lie: by its sharpness less a margin. */
const SHARPNESS_MARGIN_DB = { quiet: 1.5, amidTalk: 6 };
/** Talk makes several attacks a second that are no strokes. */
const TALK = { refusals: 3, withinMs: 2000 };
const MOST_UNDER_DB = 22;
const REMEMBERED_STROKES = 6;
/** After a pause the usual stroke fades, so that a player can turn to something quieter. */
const PAUSE_MS = 2000;
const FADE_DB_PER_MS = 0.005;

const sharpnessOf = ({ riseDb, jumpDb }: TimedAttack): number => riseDb + jumpDb;
const loudnessOf = ({ peakDb, strengthDb }: TimedAttack): number => (peakDb + strengthDb) / 2;
const reaches = (attack: TimedAttack, least: typeof CERTAIN): boolean =>
    attack.riseDb >= least.riseDb &&
    sharpnessOf(attack) >= least.sharpnessDb &&
    attack.overTalkDb >= least.overTalkDb;

/** Whether an attack is a stroke. The certain ones show how loud the player is, and the rest are held to that. */
export type Sensitivity = (attack: TimedAttack) => boolean;

export const createSensitivity = (): Sensitivity => {
    const certainDb: number[] = [];
    const refusedMs: number[] = [];
    let last = { streamMs: -Infinity, loudnessDb: -Infinity };

    const isLikeThePlayer = (attack: TimedAttack, isCertain: boolean): boolean => {
        if (isCertain && certainDb.length < 2) return true;
        if (certainDb.length === 0 || !reaches(attack, POSSIBLE)) return false;
        // The second loudest, so that neither soft notes nor one bang set it.
        const [loudestDb, usualDb = loudestDb] = [...certainDb].sort((a, b) => b - a);
        const isAmidTalk =
            refusedMs.length === TALK.refusals && attack.streamMs - refusedMs[0] < TALK.withinMs;
        const marginDb = SHARPNESS_MARGIN_DB[isAmidTalk ? 'amidTalk' : 'quiet'];
        const underDb = Math.min(MOST_UNDER_DB, sharpnessOf(attack) - marginDb);
        const pauseMs = isCertain ? Math.max(0, attack.streamMs - last.streamMs - PAUSE_MS) : 0;
        return loudnessOf(attack) >= usualDb - underDb - pauseMs * FADE_DB_PER_MS;
    };

    return (attack) => {
        const { streamMs } = attack;
        const loudnessDb = loudnessOf(attack);
        const after = AFTER_STROKE.find(({ withinMs }) => streamMs - last.streamMs < withinMs);
        if (after && loudnessDb < last.loudnessDb + after.leastDb) return false;
        const isCertain = reaches(attack, CERTAIN);
        if (!isLikeThePlayer(attack, isCertain)) {
            if (refusedMs.push(streamMs) > TALK.refusals) refusedMs.shift();
            return false;
        }

        // A stroke that only the pause let in is the start of a new way of playing.
        if (
            loudnessDb < Math.max(...certainDb) - MOST_UNDER_DB &&
            streamMs - last.streamMs > PAUSE_MS
        )
            certainDb.length = 0;
        if (isCertain && certainDb.push(loudnessDb) > REMEMBERED_STROKES) certainDb.shift();
        last = { streamMs, loudnessDb };
        return true;
    };
};
