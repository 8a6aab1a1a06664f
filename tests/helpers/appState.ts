import { AppState } from 'react-native';

/** Takes over AppState, and returns the way to change it. */
export const controlAppState = () => {
    const listeners = new Set();
    AppState.currentState = 'active';
    AppState.addEventListener = (_, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
    return (state) => {
        AppState.currentState = state;
        [...listeners].forEach((listener) => listener(state));
    };
};
