import * as v from 'valibot';

import { RHYTHM_STATES, type OwnRhythm } from '@/core/patterns/ownRhythms';
import { isBuiltIn, readPatternId } from '@/core/patterns/patterns';
import type { RhythmText } from '@/core/patterns/rhythmText';
import { isoTimeSchema } from '@/core/utils/parsing';

import type { StoredFormat } from './envelope';

export const RHYTHM_FORMAT: StoredFormat<OwnRhythm> = {
    schema: v.object({
        id: v.custom<RhythmText>(
            (id) => typeof id === 'string' && !isBuiltIn(id) && readPatternId(id) === id,
        ),
        name: v.pipe(v.string(), v.nonEmpty()),
        state: v.picklist(RHYTHM_STATES),
        updatedAt: isoTimeSchema,
    }),
    migrations: [],
};
