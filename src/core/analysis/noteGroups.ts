import { range } from '../utils/numbers';
import { placeOf, type Pattern, type Subdivision } from '../patterns/patterns';

/** Notes that a habit can belong to: one place in the bar, a subdivision of every beat, or all between the beats. */
export type NoteName =
    { position: number } | { subdivision: Exclude<Subdivision, 'beat'> | 'between' };

export interface NoteGroup {
    name: NoteName;
    /** For each position in the bar, whether it is in the group. */
    members: boolean[];
}

export const noteGroupsOf = (pattern: Pattern): NoteGroup[] => {
    const positions = range(pattern.beatsPerBar.length);
    const subdivisions = positions.map((position) => placeOf(pattern, position).subdivision);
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
    ];
};
