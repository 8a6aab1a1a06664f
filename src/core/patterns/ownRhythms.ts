import { MATCH_WINDOW_MS } from '../scoring/ratings';
import { stepsInQuarters, type Rhythm } from './rhythm';
import type { RhythmText } from './rhythmText';

/** Only `listed` ones are offered. The others still lend their name to the runs and routines that have them. */
export const RHYTHM_STATES = ['listed', 'replaced', 'deleted'] as const;

/** The name that a player has given to a rhythm. Its notes are its id. */
export interface OwnRhythm {
    id: RhythmText;
    name: string;
    /** `replaced`: its notes were edited, which made another rhythm. */
    state: (typeof RHYTHM_STATES)[number];
    updatedAt: string;
}

/** In the order of their names. */
export const listedRhythms = (rhythms: readonly OwnRhythm[]): OwnRhythm[] =>
    rhythms.filter(({ state }) => state === 'listed').sort((a, b) => a.name.localeCompare(b.name));

/**
 * What a backup adds: the later of two versions, and a rhythm that was deleted here. One leaves the
 * list only for an edit of the same name.
 */
export const rhythmsToImport = (
    theirs: readonly OwnRhythm[],
    ours: readonly OwnRhythm[],
): OwnRhythm[] =>
    theirs.filter((rhythm) => {
        const own = ours.find(({ id }) => id === rhythm.id);
        if (!own) return true;
        if (own.state === 'deleted') return rhythm.state === 'listed';
        const isNameListed = listedRhythms(theirs).some(({ name }) => name === rhythm.name);
        const staysListed =
            rhythm.state === 'listed' || (rhythm.state === 'replaced' && rhythm.name === own.name);
        return staysListed && isNameListed && rhythm.updatedAt > own.updatedAt;
    });

export interface Crowding {
    /** Between the two closest notes. */
    gapMs: number;
    /** The highest tempo at which the notes are not crowded. */
    clearBpm: number;
}

/** Null unless a note lies within the scorer's reach of its neighbour, so that it can take the other's tap. */
export const crowdingOf = (rhythm: Rhythm, bpm: number): Crowding | null => {
    const gapAtOneBpm = Math.round(Math.min(...stepsInQuarters(rhythm)) * 60_000);
    const clearBpm = Math.floor(gapAtOneBpm / MATCH_WINDOW_MS);
    return bpm > clearBpm ? { gapMs: Math.floor(gapAtOneBpm / bpm), clearBpm } : null;
};
