import { useState } from 'react';

import type { OwnRhythm } from '@/core/patterns/ownRhythms';
import { DEFAULT_SETUP } from '@/core/schedule/setup';
import { usePreferences, useRhythms } from '@/hooks/useStores';

import type { RhythmEditing } from './useRhythmEditing';

export interface RhythmSaving {
    status: 'editing' | 'writing' | 'failed' | 'done';
    save: () => Promise<void>;
    /** Resolves to whether it worked. */
    remove: (rhythm: OwnRhythm) => Promise<boolean>;
}

export const useRhythmSaving = ({ original, isFromCode, check }: RhythmEditing): RhythmSaving => {
    const update = useRhythms((state) => state.update);
    const chosen = usePreferences((state) => state.setup.patternId);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const [status, setStatus] = useState<RhythmSaving['status']>('editing');

    const write = (
        { id, name }: Pick<OwnRhythm, 'id' | 'name'>,
        state: OwnRhythm['state'],
    ): Promise<boolean> =>
        update(id, () => ({ id, name, state, updatedAt: new Date().toISOString() }));

    return {
        status,
        save: async () => {
            const rhythm = status !== 'writing' && check();
            if (!rhythm) return;
            setStatus('writing');
            // The new notes go first, so that a failure between the two writes loses neither.
            if (!(await write(rhythm, 'listed'))) return setStatus('failed');
            if (original && original.id !== rhythm.id) await write(original, 'replaced');
            // A challenge leaves Home's choices alone.
            if (!isFromCode) changeSetup({ patternId: rhythm.id });
            setStatus('done');
        },
        remove: async (rhythm) => {
            if (!(await write(rhythm, 'deleted'))) return false;
            if (chosen === rhythm.id) changeSetup({ patternId: DEFAULT_SETUP.patternId });
            setStatus('done');
            return true;
        },
    };
};
