import { parseAs, parseJsonAs } from '@/core/utils/parsing';

import {
    envelopeSchema,
    fromEnvelope,
    isNewer,
    isOlder,
    migrated,
    serialize,
    troubleIn,
    type Envelope,
    type StoredFormat,
    type Trouble,
} from './envelope';
import { createQueue, keyOf, type KeyValueStore } from './keyValue';
import { countUnknown, keepingUnknown } from './unknownValues';

export interface Listing<Item> extends Trouble {
    items: Item[];
}

/**
 * Items of one kind, each under its own key, so that one damaged value or one other tab costs none
 * of the rest. Every call rejects when the store fails: a failed read is never an empty collection.
 * A change to an item of a newer version rejects with a `NewerItemError`.
 */
export interface Collection<Item> {
    list: () => Promise<Listing<Item>>;
    /** `change` gets what is stored now: undefined when that is nothing or is unreadable. */
    update: (id: string, change: (stored: Item | undefined) => Item) => Promise<void>;
    remove: (id: string) => Promise<void>;
}

export class NewerItemError extends Error {}

/**
 * Releases up to 1.1.0 set a newer item aside and write their own in its place. This makes one
 * item of the two again.
 */
type Rejoin<Item> = (setAside: Item, written: Item) => Item;

interface Found<Item> extends Trouble {
    text: string;
    /** In the latest version, with whatever this release does not know. */
    data?: unknown;
    item?: Item;
    /** Where the rest of the item lies, if an older release has set it aside. */
    asideKey?: string;
}

const ASIDE = keyOf('aside:');

export const createCollection = <Item>(
    store: KeyValueStore,
    name: string,
    format: StoredFormat<Item>,
    rejoin?: Rejoin<Item>,
): Collection<Item> => {
    const prefix = keyOf(`${name}:`);
    const inTurn = createQueue();

    const read = (text: string, envelope?: Envelope): Found<Item> => {
        if (!envelope || isNewer(format, envelope))
            return { text, hasUnreadable: true, hasNewer: envelope !== undefined };
        const data = migrated(format, envelope);
        const item = parseAs(format.schema, data);
        const hasUnreadable = item === undefined || countUnknown(data, item) > 0;
        return { text, data, item, hasUnreadable, hasNewer: false };
    };

    /** The last value that was set aside from this id, if it is of a later version than `written`. */
    const displacedBy = async (id: string, written: Envelope): Promise<Found<Item> | undefined> => {
        const asideKey = (await store.getAllKeys())
            .filter((key) => key.startsWith(ASIDE) && key.endsWith(`:${name}:${id}`))
            .sort()
            .at(-1);
        const text = (asideKey && (await store.getItem(asideKey))) ?? '';
        const envelope = parseJsonAs(envelopeSchema, text);
        return envelope && envelope.v > written.v
            ? { ...read(text, envelope), asideKey }
            : undefined;
    };

    const open = async (id: string, text: string): Promise<Found<Item>> => {
        const envelope = parseJsonAs(envelopeSchema, text);
        const written =
            envelope && rejoin && isOlder(format, envelope) && fromEnvelope(format, envelope);
        const displaced = written ? await displacedBy(id, envelope) : undefined;
        if (!written || !displaced?.item) return read(text, envelope);
        const item = rejoin(displaced.item, written);
        return { ...displaced, item, data: keepingUnknown(displaced.data, displaced.item, item) };
    };

    const openToChange = async (id: string): Promise<Found<Item> | undefined> => {
        const text = await store.getItem(prefix + id);
        const found = text === null ? undefined : await open(id, text);
        if (found?.hasNewer) throw new NewerItemError(`${prefix}${id} is of a newer version`);
        return found;
    };

    return {
        list: () =>
            inTurn(async () => {
                const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
                const found = await Promise.all(
                    (await store.multiGet(keys)).flatMap(([key, text]) =>
                        text === null ? [] : [open(key.slice(prefix.length), text)],
                    ),
                );
                return {
                    items: found.map(({ item }) => item).filter((item) => item !== undefined),
                    ...troubleIn(found),
                };
            }),
        update: (id, change) =>
            inTurn(async () => {
                const found = await openToChange(id);
                const next = change(found?.item);
                const data = keepingUnknown(found?.data, found?.item, next);
                const isLossy =
                    found?.item === undefined ||
                    countUnknown(found.data, found.item) >
                        countUnknown(data, parseAs(format.schema, data));
                if (found && isLossy)
                    await store.setItem(`${ASIDE}${Date.now()}:${name}:${id}`, found.text);
                await store.setItem(prefix + id, serialize<unknown>(format, data));
                if (found?.asideKey && !isLossy) await store.multiRemove([found.asideKey]);
            }),
        remove: (id) =>
            inTurn(async () => {
                await openToChange(id);
                await store.multiRemove([prefix + id]);
            }),
    };
};
