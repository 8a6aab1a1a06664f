import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@/state/appStores';
import type { Preferences } from '@/storage/collections';

export const StoresContext = createContext<AppStores | null>(null);

export const useStores = (): AppStores => {
    const stores = use(StoresContext);
    if (!stores) throw new Error('useStores needs a StoresContext above it');
    return stores;
};

export const usePreference = <Key extends keyof Preferences>(
    key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] => {
    const { preferences } = useStores();
    return [
        useStore(preferences, (state) => state[key]),
        (value) => preferences.getState().change({ [key]: value }),
    ];
};
