import type { ReactElement } from 'react';

import { crowdingOf } from '@/core/patterns/ownRhythms';
import { isBuiltIn, patternOf } from '@/core/patterns/patterns';
import type { RunSetup } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';

import { ErrorText } from '../ui/Typography';

/** Warns where a player's own rhythm has notes too close for the scorer at this tempo. */
export const CrowdedNotes = ({
    patternId,
    bpm,
}: Pick<RunSetup, 'patternId' | 'bpm'>): ReactElement | null => {
    const { t, format } = useI18n();
    const crowding = isBuiltIn(patternId) ? null : crowdingOf(patternOf({ patternId }), bpm);
    return (
        crowding && (
            <ErrorText testID="rhythm-crowded">
                {t('rhythm.crowded', {
                    gap: format.ms(crowding.gapMs),
                    tempo: format.tempo(crowding.clearBpm),
                })}
            </ErrorText>
        )
    );
};
