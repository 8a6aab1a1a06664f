import * as v from 'valibot';

import type { LatencyProfile } from '@/core/calibration/latency';
import type { OwnRhythm } from '@/core/patterns/ownRhythms';
import { parseJsonAs } from '@/core/utils/parsing';
import type { LogEntry } from '@/core/progress/summary';
import type { CustomRoutine } from '@/core/routines/routines';

import { groupsOf, inBatches, type OnProgress } from '../batches';
import { ROUTINE_FORMAT } from '../collections';
import { toEnvelope, unchanged, type StoredFormat } from '../envelope';
import { CHOICES_FORMAT, choicesOf, DEFAULT_PREFERENCES, type Choices } from '../preferencesFormat';
import { PROFILE_FORMAT, withOwnDelays } from '../profileFormat';
import { RHYTHM_FORMAT } from '../rhythmFormat';
import { CHUNK_RUNS } from '../runPages';
import { fromRow, ROWS_FORMAT, toRow } from '../runRows';
import { createItemReader, readPart, refuse } from './backupParts';

/** All that is the player's own. Pro is not: it comes from the app store. */
export interface PlayerData {
    choices: Choices;
    calibrations: LatencyProfile[];
    routines: CustomRoutine[];
    rhythms: OwnRhythm[];
    entries: LogEntry[];
}

/** What could be read of a file, and how many items could not. */
export interface BackupContents {
    data: PlayerData;
    leftOut: number;
}

const KIND = 'rhythm-timing-trainer/backup';
const OPENING = `{"kind":"${KIND}"`;

/** Each part is checked by itself, so that a damaged one costs none of the others. */
const partsSchema = v.array(v.unknown());

const contentsSchema = v.object({
    settings: v.optional(v.unknown()),
    calibrations: partsSchema,
    routines: partsSchema,
    rhythms: v.optional(partsSchema, []),
    runs: partsSchema,
});

/** Each part is as it is stored, with its own version, so the store's migrations serve old files too. */
const BACKUP_FORMAT: StoredFormat<v.InferOutput<typeof contentsSchema>> = {
    schema: contentsSchema,
    migrations: [unchanged],
};

/** In ASCII alone, names survive an editor that saves in another encoding. */
const asAscii = (json: string): string =>
    json.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export const writeBackup = async (
    { choices, calibrations, routines, rhythms, entries }: PlayerData,
    onProgress?: OnProgress,
): Promise<string> => {
    const runs = await inBatches(
        groupsOf(entries, CHUNK_RUNS),
        (pages) => pages.map((page) => toEnvelope(ROWS_FORMAT, page.map(toRow))),
        onProgress,
    );
    const contents = toEnvelope(BACKUP_FORMAT, {
        settings: toEnvelope(CHOICES_FORMAT, choices),
        calibrations: calibrations.map((profile) => toEnvelope(PROFILE_FORMAT, profile)),
        routines: routines.map((routine) => toEnvelope(ROUTINE_FORMAT, routine)),
        rhythms: rhythms.map((rhythm) => toEnvelope(RHYTHM_FORMAT, rhythm)),
        runs: runs.flat(),
    });
    return asAscii(
        JSON.stringify({ kind: KIND, exportedAt: new Date().toISOString(), ...contents }),
    );
};

/** A page that cannot be read counts as one entry. */
const readEntries = (page: unknown): (LogEntry | undefined)[] =>
    readPart(ROWS_FORMAT, page)?.data.map(fromRow) ?? [undefined];

/** Rejects with a `BackupFileError` when the file as a whole cannot be used. */
export const readBackup = async (
    text: string,
    onProgress?: OnProgress,
): Promise<BackupContents> => {
    // Trimming also takes a byte-order mark off.
    const json = text.trim();
    const file = parseJsonAs(v.unknown(), json);
    if (file === undefined)
        refuse(json.includes(KIND) || (json && OPENING.startsWith(json)) ? 'cut' : 'notBackup');
    if (!v.is(v.object({ kind: v.literal(KIND) }), file)) refuse('notBackup');

    const contents = readPart(BACKUP_FORMAT, file)?.data ?? refuse('damaged');
    const reader = createItemReader();
    const settings = readPart(CHOICES_FORMAT, contents.settings);
    const entries = await inBatches(
        contents.runs,
        (pages) => pages.flatMap(readEntries),
        onProgress,
    );
    const data = {
        choices: settings?.data ?? choicesOf(DEFAULT_PREFERENCES),
        calibrations: withOwnDelays(reader.items(PROFILE_FORMAT, contents.calibrations)),
        routines: reader.items(ROUTINE_FORMAT, contents.routines),
        rhythms: reader.items(RHYTHM_FORMAT, contents.rhythms),
        entries: reader.readable(entries.flat()),
    };
    return { data, leftOut: reader.leftOut + (settings?.unknownValues ?? 1) };
};
