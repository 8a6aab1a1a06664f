/** The part of AsyncStorage that the app uses. Each write of one key is atomic; nothing else is. */
export interface KeyValueStore {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    getAllKeys: () => Promise<readonly string[]>;
    multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
    multiRemove: (keys: readonly string[]) => Promise<void>;
}

export const keyOf = (name: string): string => `rt:${name}`;

export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another, so that no two interleave their reads and writes. */
export const createQueue = (): Queue => {
    let last: Promise<unknown> = Promise.resolve();
    return (task) => (last = last.then(task, task));
};
