import { BUILT_IN_ROUTINES, type Routine } from '@/core/routines/routines';

import { useRoutines } from './useStores';

/** A routine as it is now. Undefined once it has been deleted. */
export const useRoutine = (routineId: string | undefined): Routine | undefined => {
    const custom = useRoutines((state) => state.items.find(({ id }) => id === routineId));
    return custom ?? BUILT_IN_ROUTINES.find(({ id }) => id === routineId);
};
