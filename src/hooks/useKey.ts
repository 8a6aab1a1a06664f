/** Phones have no keys to listen for. */
export const useKey: (key: 'Enter' | 'Escape', onPress: () => void) => void = () => undefined;
