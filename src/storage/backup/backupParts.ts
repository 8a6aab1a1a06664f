import { parseAs } from '@/core/utils/parsing';

import { envelopeSchema, isNewer, migrated, type StoredFormat } from '../envelope';
import { countUnknown } from '../unknownValues';

export type FileFault = 'notBackup' | 'cut' | 'damaged' | 'newer';

export class BackupFileError extends Error {
    constructor(readonly fault: FileFault) {
        super(`The backup cannot be read: ${fault}`);
    }
}

export const refuse = (fault: FileFault): never => {
    throw new BackupFileError(fault);
};

/** Undefined where the part is damaged. A newer part refuses the file, since an update reads it all. */
export const readPart = <Data>(
    format: StoredFormat<Data>,
    part: unknown,
): { data: Data; unknownValues: number } | undefined => {
    const envelope = parseAs(envelopeSchema, part);
    if (!envelope) return undefined;
    if (isNewer(format, envelope)) refuse('newer');
    const stored = migrated(format, envelope);
    const data = parseAs(format.schema, stored);
    return data === undefined ? undefined : { data, unknownValues: countUnknown(stored, data) };
};

/** Reads the items of one file, and counts those that it leaves out. */
export interface ItemReader {
    /** An item comes whole or not at all, so that a later import of a sound file still adds it. */
    items: <Item>(format: StoredFormat<Item>, parts: readonly unknown[]) => Item[];
    readable: <Item>(items: readonly (Item | undefined)[]) => Item[];
    leftOut: number;
}

export const createItemReader = (): ItemReader => {
    const reader: ItemReader = {
        items: (format, parts) =>
            reader.readable(
                parts
                    .map((part) => readPart(format, part))
                    .map((read) => (read?.unknownValues === 0 ? read.data : undefined)),
            ),
        readable: (items) => {
            const readable = items.filter((item) => item !== undefined);
            reader.leftOut += items.length - readable.length;
            return readable;
        },
        leftOut: 0,
    };
    return reader;
};
