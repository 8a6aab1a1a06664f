import { range } from '../utils/numbers';
import type { Pattern } from '../patterns/patterns';
import type { Subdivision } from '../patterns/rhythm';

/** Notes that a habit can belong to: one note of the pattern, a subdivision of every beat, or all between the beats. */
export type NoteName =
    { position: number } | { subdivision: Exclude<Subdivision, 'beat'> | 'between' };

export interface NoteGroup {
    name: NoteName;
    /** For each of the pattern's notes, whether it is in the group. */
    members: boolean[];
}

/** The last of a triplet is a swung note unless the pattern has whole triplets. */
export const isSwung = ({ notes }: Pattern, name: NoteName): boolean =>
    'subdivision' in name &&
    name.subdivision === 'let' &&
    notes.every(({ subdivision }) => subdivision !== 'trip');

export const noteGroupsOf = (pattern: Pattern): NoteGroup[] => {
    const positions = range(pattern.notes.length);
    const subdivisions = pattern.notes.map(({ subdivision }) => subdivision);
    const kinds = [...new Set(subdivisions)].filter((subdivision) => subdivision !== 'beat');
    const pooled: NoteGroup[] = kinds.map((subdivision) => ({
        name: { subdivision },
        members: subdivisions.map((own) => own === subdivision),
    }));
    if (kinds.length > 1)
        pooled.push({
            name: { subdivision: 'between' },
            members: subdivisions.map((own) => own !== 'beat'),
        });
    return [
        ...pooled.filter(({ members }) => members.filter(Boolean).length > 1),
        ...positions.map((position) => ({
            name: { position },
            members: positions.map((other) => other === position),
        })),
        // A group of all the notes stands apart from nothing.
    ].filter(({ members }) => members.includes(false));
};
