import { profileIdOf, type LatencyProfile } from '@/core/calibration/latency';

import { createCollection, type Collection } from './collection';
import type { KeyValueStore } from './keyValue';
import { PROFILE_FORMAT, withOwnDelays } from './profileFormat';

/** Profiles by `profileIdOf`. No change to one moves the delay of another, whichever release stored it. */
export const createProfileCollection = (store: KeyValueStore): Collection<LatencyProfile> => {
    const stored = createCollection(store, 'profile', PROFILE_FORMAT);

    /** A delay of version 1 depends on the speaker's profile, so it is written out before any changes. */
    const writeOwnDelays = async (): Promise<void> => {
        const { items } = await stored.list();
        for (const [index, profile] of withOwnDelays(items).entries())
            if (items[index].isVersion1)
                await stored.update(profileIdOf(profile), (now) =>
                    now && !now.isVersion1 ? now : profile,
                );
    };

    return {
        list: async () => {
            const listing = await stored.list();
            return { ...listing, items: withOwnDelays(listing.items) };
        },
        update: (id, change) => writeOwnDelays().then(() => stored.update(id, change)),
        remove: (id) => writeOwnDelays().then(() => stored.remove(id)),
    };
};
