import type { ReactElement } from 'react';

import { listedRhythms } from '@/core/patterns/ownRhythms';
import { isBuiltIn, type PatternId } from '@/core/patterns/patterns';
import { useI18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';
import { useRhythms } from '@/hooks/useStores';

import { PillButton } from '../ui/PillButton';
import { useOpenRhythmEditor } from './useOpenRhythmEditor';

/** Offers to name and keep a rhythm that the player does not have. */
export const KeepRhythmButton = ({ patternId }: { patternId: PatternId }): ReactElement | null => {
    const { t } = useI18n();
    const { isLocked } = useLocks();
    const openEditor = useOpenRhythmEditor();
    const isListed = useRhythms(({ items }) =>
        listedRhythms(items).some(({ id }) => id === patternId),
    );
    if (isBuiltIn(patternId) || isListed) return null;
    return (
        <PillButton
            icon={isLocked('editor') ? 'lock-closed' : 'bookmark-outline'}
            label={t('rhythm.keep')}
            testID="rhythm-keep"
            onPress={() => openEditor(patternId)}
        />
    );
};
