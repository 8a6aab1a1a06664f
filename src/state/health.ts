import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the player has to be told about their stored data. */
export interface StorageHealth {
    didReadFail: boolean;
    hasUnreadable: boolean;
    isUnreadableDismissed: boolean;
    /** A routine, a calibration or an import could not be written. */
    didWriteFail: boolean;
    dismissUnreadable: () => void;
    dismissWriteFailure: () => void;
}

export type HealthStore = StoreApi<StorageHealth>;

export const createHealthStore = (): HealthStore =>
    createStore<StorageHealth>((set) => ({
        didReadFail: false,
        hasUnreadable: false,
        isUnreadableDismissed: false,
        didWriteFail: false,
        dismissUnreadable: () => set({ isUnreadableDismissed: true }),
        dismissWriteFailure: () => set({ didWriteFail: false }),
    }));

/** The outcome of a read, or undefined when it failed. Either kind of trouble is noted. */
export const watchRead = async <Result extends { hasUnreadable: boolean }>(
    health: HealthStore,
    read: Promise<Result>,
): Promise<Result | undefined> => {
    try {
        const result = await read;
        if (result.hasUnreadable) health.setState({ hasUnreadable: true });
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
