import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Trainer } from '@/state/trainer';
import type { Preferences } from '@/storage/records';

export const TrainerContext = createContext<Trainer | null>(null);

export const useTrainer = (): Trainer => {
    const trainer = use(TrainerContext);
    if (!trainer) throw new Error('useTrainer needs a TrainerContext above it');
    return trainer;
};

export const usePreference = <Key extends keyof Preferences>(
    key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] => {
    const { preferences } = useTrainer();
    return [
        useStore(preferences, (state) => state[key]),
        (value) => preferences.getState().change({ [key]: value }),
    ];
};
