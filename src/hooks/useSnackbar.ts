import { createContext, use } from 'react';

export interface SnackbarMessage {
    text: string;
    action?: { label: string; onPress: () => void; testID: string };
    /** Called when its time is up, or its action has been taken. */
    onEnd?: () => void;
    testID: string;
}

/** Takes the place of any earlier message. Returns the way to withdraw this one early. */
export type ShowSnackbar = (message: SnackbarMessage) => () => void;

export const ShowSnackbarContext = createContext<ShowSnackbar>(() => {
    throw new Error('useSnackbar needs a SnackbarProvider above it');
});

/** Says something for a few seconds above the footer, on whichever screen is in front. */
export const useSnackbar = (): ShowSnackbar => use(ShowSnackbarContext);
