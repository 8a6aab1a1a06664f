import type { RhythmText } from '@/core/patterns/rhythmText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocks } from '@/hooks/useLocks';

/** Opens the editor to make a rhythm, blank or from given notes, which needs Pro. */
export const useOpenRhythmEditor = (): ((rhythmId?: RhythmText) => void) => {
    const navigation = useAppNavigation();
    const { unlessLocked } = useLocks();
    return (rhythmId) =>
        unlessLocked('editor', () => navigation.navigate('RhythmEditor', { rhythmId }), {
            resumesAfterPurchase: true,
        });
};
