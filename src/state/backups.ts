import type { StoreApi } from 'zustand/vanilla';

import { isCalibration, profileIdOf } from '@/core/calibration/latency';
import { localDay } from '@/core/progress/practice';
import { isKeptRun } from '@/core/progress/summary';
import { askToKeepData } from '@/services/browser/page';
import { offerJsonFile, pickFile } from '@/services/files/textFiles';
import {
    additionsFrom,
    countAdditions,
    type AdditionCounts,
    type Additions,
} from '@/storage/backup/additions';
import {
    readBackup,
    writeBackup,
    type BackupContents,
    type PlayerData,
} from '@/storage/backup/backupFile';
import { BackupFileError, type FileFault } from '@/storage/backup/backupParts';
import type { OnProgress } from '@/storage/batches';
import { SINGLETON_ID, type Collections } from '@/storage/collections';
import { choicesOf, DEFAULT_PREFERENCES } from '@/storage/preferencesFormat';
import type { RunLog } from '@/storage/runLog';
import { distinctEntries } from '@/storage/runPages';

import { watchRead, watchWrite, type HealthStore } from './health';
import type { PreferenceState } from './preferences';
import type { ProgressState } from './progress';

export type BackupFault =
    FileFault | 'tooLarge' | 'fileUnread' | 'storeUnread' | 'storeFull' | 'notExported';

export interface BackupPreview {
    name: 'preview';
    counts: AdditionCounts;
    hasFork: boolean;
    /** How many of the file's items are damaged. */
    leftOut: number;
    confirm: (onProgress: OnProgress) => Promise<BackupOutcome>;
}

export type BackupOutcome =
    | BackupPreview
    | { name: 'exported'; runs: number; isWhole: boolean; isConfirmed: boolean }
    | { name: 'needsPress'; offer: () => Promise<BackupOutcome | null> }
    | { name: 'imported' | 'nothingNew'; leftOut: number }
    | { name: 'failed'; fault: BackupFault };

/** Neither rejects. */
export interface Backups {
    /** Null when the player is known to have cancelled. */
    exportFile: (onProgress: OnProgress) => Promise<BackupOutcome | null>;
    /** Changes nothing until the preview is confirmed. Null when no file is picked. */
    previewFile: (onProgress: OnProgress) => Promise<BackupOutcome | null>;
}

interface BackupSources {
    log: RunLog;
    collections: Collections;
    health: HealthStore;
    preferences: StoreApi<PreferenceState>;
    progress: StoreApi<ProgressState>;
    reload: () => Promise<void>;
}

const LARGEST_FILE_BYTES = 50_000_000;

const failed = (fault: BackupFault): BackupOutcome => ({ name: 'failed', fault });

const halves = (onProgress: OnProgress): [OnProgress, OnProgress] => [
    (share) => onProgress(share / 2),
    (share) => onProgress((1 + share) / 2),
];

/** Hands the file over, and says how that went. */
const offerFile = async (
    text: string,
    contents: { runs: number; isWhole: boolean },
): Promise<BackupOutcome | null> => {
    const name = `rhythm-trainer-${localDay(Date.now())}.json`;
    const offer = await offerJsonFile(name, text).catch(() => null);
    if (offer === null) return failed('notExported');
    if (offer === 'cancelled') return null;
    if (offer === 'needsPress') return { name: offer, offer: () => offerFile(text, contents) };
    return { name: 'exported', ...contents, isConfirmed: offer === 'taken' };
};

export const createBackups = ({
    log,
    collections,
    health,
    preferences,
    progress,
    reload,
}: BackupSources): Backups => {
    /** As much as can be read, with what is still waiting to be saved. */
    const readDevice = async (
        onProgress: OnProgress,
    ): Promise<{
        data: PlayerData;
        chosenFields: string[];
        didFail: boolean;
        hasUnreadable: boolean;
    }> => {
        const { unsaved } = progress.getState();
        const reads = await Promise.all([
            watchRead(health, log.all(onProgress)),
            watchRead(health, collections.profiles.list()),
            watchRead(health, collections.routines.list()),
            watchRead(health, collections.rhythms.list()),
            watchRead(health, collections.preferences.list()),
        ]);
        await preferences.getState().load();
        const [runs, profiles, routines, rhythms] = reads;
        return {
            data: {
                choices: choicesOf(preferences.getState()),
                calibrations: profiles?.items.filter(isCalibration) ?? [],
                routines: routines?.items ?? [],
                rhythms: rhythms?.items ?? [],
                entries: distinctEntries([...(runs?.entries ?? []), ...unsaved]),
            },
            chosenFields: preferences.getState().chosenFields,
            didFail: reads.includes(undefined),
            hasUnreadable: reads.some((read) => read?.hasUnreadable),
        };
    };

    /** Each write is whole by itself. The small things go first, so that a store that fills has them. */
    const add = async (
        { choices, setup, calibrations, routines, rhythms, entries }: Additions,
        onProgress: OnProgress,
    ): Promise<void> => {
        if (Object.keys({ ...choices, ...setup }).length > 0)
            await collections.preferences.update(SINGLETON_ID, (stored = DEFAULT_PREFERENCES) => ({
                ...stored,
                ...choices,
                setup: { ...stored.setup, ...setup },
            }));
        for (const profile of calibrations)
            await collections.profiles.update(profileIdOf(profile), () => profile);
        for (const routine of Object.values(routines).flat())
            await collections.routines.update(routine.id, () => routine);
        for (const rhythm of rhythms) await collections.rhythms.update(rhythm.id, () => rhythm);
        await log.addAll(entries, onProgress);
    };

    const importData = async (
        { data: backup, leftOut }: BackupContents,
        onProgress: OnProgress,
    ): Promise<BackupOutcome> => {
        onProgress(0);
        const [onRead, onWritten] = halves(onProgress);
        // Read again, since another window may have saved while the question was open.
        const device = await readDevice(onRead);
        if (device.didFail) return failed('storeUnread');
        const isAdded = await watchWrite(
            health,
            add(additionsFrom(backup, device.data, device.chosenFields), onWritten),
        );
        await reload();
        askToKeepData();
        health.setState({ didWriteFail: !isAdded });
        return isAdded ? { name: 'imported', leftOut } : failed('storeFull');
    };

    const preview = async (text: string, onProgress: OnProgress): Promise<BackupOutcome> => {
        const [onParsed, onRead] = halves(onProgress);
        const backup = await readBackup(text, onParsed);
        const device = await readDevice(onRead);
        if (device.didFail) return failed('storeUnread');
        const additions = additionsFrom(backup.data, device.data, device.chosenFields);
        const { leftOut } = backup;
        const counts = countAdditions(additions);
        if (Object.values(counts).every((count) => count === 0))
            return { name: 'nothingNew', leftOut };
        return {
            name: 'preview',
            counts,
            leftOut,
            hasFork: additions.routines.forked.length > 0,
            confirm: (onImported) => importData(backup, onImported),
        };
    };

    return {
        exportFile: async (onProgress) => {
            onProgress(0);
            const [onRead, onWritten] = halves(onProgress);
            const { data, didFail, hasUnreadable } = await readDevice(onRead);
            const text = await writeBackup(data, onWritten).catch(() => null);
            if (text === null) return failed('notExported');
            return offerFile(text, {
                runs: data.entries.filter(isKeptRun).length,
                isWhole: !didFail && !hasUnreadable,
            });
        },
        previewFile: async (onProgress) => {
            try {
                const file = await pickFile();
                if (!file) return null;
                if (file.bytes > LARGEST_FILE_BYTES) return failed('tooLarge');
                onProgress(0);
                return await preview(await file.readText(), onProgress);
            } catch (error) {
                return failed(error instanceof BackupFileError ? error.fault : 'fileUnread');
            }
        },
    };
};
