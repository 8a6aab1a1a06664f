/** A phone keeps no history but the screens'. */
export const useHistoryEntry = (): void => undefined;
