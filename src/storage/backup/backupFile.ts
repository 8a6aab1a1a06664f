import * as v from 'valibot';

import type { LatencyProfile } from '@/core/calibration/latency';
import { parseAs, parseJsonAs } from '@/core/utils/parsing';
import type { LogEntry } from '@/core/progress/summary';
import type { CustomRoutine } from '@/core/routines/routines';

import { groupsOf, inBatches, type OnProgress } from '../batches';
import { ROUTINE_FORMAT } from '../collections';
import {
    envelopeSchema,
    fromEnvelope,
    isNewer,
    toEnvelope,
    type Envelope,
    type StoredFormat,
} from '../envelope';
import { CHOICES_FORMAT, type Choices } from '../preferencesFormat';
import { PROFILE_FORMAT, withOwnDelays } from '../profileFormat';
import { CHUNK_RUNS } from '../runPages';
import { fromRow, ROWS_FORMAT, toRow } from '../runRows';

/** All that is the player's own. Pro is not: it comes from the app store. */
export interface PlayerData {
    choices: Choices;
    calibrations: LatencyProfile[];
    routines: CustomRoutine[];
    entries: LogEntry[];
}

export type FileFault = 'notBackup' | 'cut' | 'damaged' | 'newer';

export class BackupFileError extends Error {
    constructor(readonly fault: FileFault) {
        super(`The backup cannot be read: ${fault}`);
    }
}

const KIND = 'rhythm-timing-trainer/backup';
const OPENING = `{"kind":"${KIND}"`;

const contentsSchema = v.object({
    settings: envelopeSchema,
    calibrations: v.array(envelopeSchema),
    routines: v.array(envelopeSchema),
    runs: v.array(envelopeSchema),
});

/** Each part is as it is stored, with its own version, so the store's migrations serve old files too. */
const BACKUP_FORMAT: StoredFormat<v.InferOutput<typeof contentsSchema>> = {
    schema: contentsSchema,
    migrations: [],
};

/** In ASCII alone, names survive an editor that saves in another encoding. */
const asAscii = (json: string): string =>
    json.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export const writeBackup = async (
    { choices, calibrations, routines, entries }: PlayerData,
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
        runs: runs.flat(),
    });
    return asAscii(
        JSON.stringify({ kind: KIND, exportedAt: new Date().toISOString(), ...contents }),
    );
};

const refuse = (fault: FileFault): never => {
    throw new BackupFileError(fault);
};

const readPart = <Data>(format: StoredFormat<Data>, envelope: Envelope): Data =>
    fromEnvelope(format, envelope) ?? refuse(isNewer(format, envelope) ? 'newer' : 'damaged');

const readEntries = (page: Envelope): LogEntry[] =>
    readPart(ROWS_FORMAT, page).map((row) => fromRow(row) ?? refuse('damaged'));

/** All of the file or none of it: rejects with a `BackupFileError`. */
export const readBackup = async (text: string, onProgress?: OnProgress): Promise<PlayerData> => {
    // Trimming also takes a byte-order mark off.
    const json = text.trim();
    const file = parseJsonAs(v.unknown(), json);
    if (file === undefined)
        refuse(json.includes(KIND) || OPENING.startsWith(json) ? 'cut' : 'notBackup');
    if (!v.is(v.object({ kind: v.literal(KIND) }), file)) refuse('notBackup');

    const { settings, calibrations, routines, runs } = readPart(
        BACKUP_FORMAT,
        parseAs(envelopeSchema, file) ?? refuse('damaged'),
    );
    return {
        choices: readPart(CHOICES_FORMAT, settings),
        calibrations: withOwnDelays(
            calibrations.map((profile) => readPart(PROFILE_FORMAT, profile)),
        ),
        routines: routines.map((routine) => readPart(ROUTINE_FORMAT, routine)),
        entries: (await inBatches(runs, (pages) => pages.flatMap(readEntries), onProgress)).flat(),
    };
};
