import type { NavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from '@/hooks/useAppNavigation';

export type RootNavigation = NavigationContainerRef<StackParams>;

/** A phone keeps no history but the screens'. */
export const followBrowserHistory: (navigation: RootNavigation) => () => void = () => () =>
    undefined;
