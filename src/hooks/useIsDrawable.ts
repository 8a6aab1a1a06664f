import { useDeferredValue } from 'react';

/** False through a screen's first, urgent renders, so that its sound starts before it is drawn. */
export const useIsDrawable = (): boolean => useDeferredValue(true, false);
