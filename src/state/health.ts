import { createStore, type StoreApi } from 'zustand/vanilla';

import { NewerItemError } from '@/storage/collection';
import type { Trouble } from '@/storage/envelope';

/** What the player has to be told about their stored data. */
export interface StorageHealth extends Trouble {
    didReadFail: boolean;
    isUnreadableDismissed: boolean;
    /** A routine, a calibration or an import could not be written. */
    didWriteFail: boolean;
    /** The page is offline and has no copy of the language, or a newer release has replaced that copy. */
    didLanguageFail: boolean;
    dismissUnreadable: () => void;
    dismissWriteFailure: () => void;
}

export type HealthStore = StoreApi<StorageHealth>;

export const createHealthStore = (): HealthStore =>
    createStore<StorageHealth>((set) => ({
        didReadFail: false,
        hasUnreadable: false,
        hasNewer: false,
        isUnreadableDismissed: false,
        didWriteFail: false,
        didLanguageFail: false,
        dismissUnreadable: () => set({ isUnreadableDismissed: true }),
        dismissWriteFailure: () => set({ didWriteFail: false }),
    }));

/** The outcome of a read, or undefined when it failed. Any trouble is noted. */
export const watchRead = async <Result extends Trouble>(
    health: HealthStore,
    read: Promise<Result>,
): Promise<Result | undefined> => {
    try {
        const result = await read;
        if (result.hasUnreadable) health.setState({ hasUnreadable: true });
        if (result.hasNewer) health.setState({ hasNewer: true });
        return result;
    } catch {
        health.setState({ didReadFail: true });
        return undefined;
    }
};

/** Whether a write went through. */
export const succeeds = (write: Promise<unknown>): Promise<boolean> =>
    write.then(
        () => true,
        () => false,
    );

/** The same, and notes when it was refused because a newer release has written the item. */
export const watchWrite = (health: HealthStore, write: Promise<unknown>): Promise<boolean> =>
    write.then(
        () => true,
        (error: unknown) => {
            if (error instanceof NewerItemError)
                health.setState({
                    hasUnreadable: true,
                    hasNewer: true,
                    isUnreadableDismissed: false,
                });
            return false;
        },
    );
