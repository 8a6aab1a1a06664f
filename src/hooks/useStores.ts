import { createContext, use } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { AppStores, Services } from '@/state/appStores';
import type { Preferences } from '@/storage/preferencesFormat';

export const StoresContext = createContext<AppStores | null>(null);

/** For what spans the stores, such as loading and playing. To read a store, use its own hook. */
export const useStores = (): AppStores => {
    const stores = use(StoresContext);
    if (!stores) throw new Error('useStores needs a StoresContext above it');
    return stores;
};

export const useServices = (): Services => useStores().services;

const selectorHook = <Store extends StoreApi<unknown>>(storeOf: (stores: AppStores) => Store) => {
    const useSelection = <Slice>(select: (state: ExtractState<Store>) => Slice): Slice =>
        useStore(storeOf(useStores()), select);
    return useSelection;
};

export const useHealth = selectorHook((stores) => stores.health);
export const usePreferences = selectorHook((stores) => stores.preferences);
export const usePro = selectorHook((stores) => stores.pro);
export const useProfiles = selectorHook((stores) => stores.profiles);
export const useProgress = selectorHook((stores) => stores.progress);
export const useRhythms = selectorHook((stores) => stores.rhythms);
export const useRoutines = selectorHook((stores) => stores.routines);
export const useSystemOutput = selectorHook((stores) => stores.output);

export const usePreference = <Key extends keyof Preferences>(
    key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] => {
    const change = usePreferences((state) => state.change);
    return [usePreferences((state) => state[key]), (value) => change({ [key]: value })];
};
