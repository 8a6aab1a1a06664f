import * as fc from 'fast-check';

import {
    calibratedProfile,
    calibrationOf,
    PICKED_KINDS,
    pickedRoute,
    profileIdOf,
} from '@/core/calibration/latency';
import { hidesLead, leadOf } from '@/core/calibration/lead';
import {
    measuredProfile,
    profilesToImport,
    speakerStepProfile,
    tappedProfile,
} from '@/core/calibration/profiles';
import { INPUTS } from '@/core/input/inputs';
import { clamp } from '@/core/utils/numbers';
import { saveCalibration } from '@/state/calibrations';
import { createCollectionStore } from '@/state/collectionStore';
import { createHealthStore } from '@/state/health';
import { readBackup, writeBackup } from '@/storage/backup/backupFile';
import { createCollections } from '@/storage/collections';
import { choicesOf, DEFAULT_PREFERENCES } from '@/storage/preferencesFormat';

import format2 from '../fixtures/format-2.json';
import { createFaultyStore } from '../helpers/faultyStore';

const backupOf = (calibrations) =>
    writeBackup({
        choices: choicesOf(DEFAULT_PREFERENCES),
        calibrations,
        routines: [],
        rhythms: [],
        entries: [],
    });

const openDevice = async (values = new Map()) => {
    const storage = createFaultyStore(values);
    const store = createCollectionStore(createCollections(storage).profiles, createHealthStore());
    await store.getState().load();
    const items = () => store.getState().items;
    const saver =
        (make) =>
        (kind, ms, input = 'touch') =>
            saveCalibration(store, make(items(), { route: pickedRoute(kind), input }, ms));
    return {
        storage,
        items,
        tap: saver(tappedProfile),
        measure: saver(measuredProfile),
        speakerStep: saver((...taps) => speakerStepProfile(...taps, true)),
        remove: (kind) => store.getState().remove(`picked:${kind}`),
        take: async (text) => {
            const { calibrations } = (await readBackup(text)).data;
            for (const profile of profilesToImport(calibrations, items()))
                await store.getState().update(profileIdOf(profile), () => profile);
        },
        delay: (kind, input = 'touch') => calibrationOf(items(), `picked:${kind}`, input),
        restart: () => openDevice(values),
    };
};

it('adds the lead once, and not again when the speaker is tapped to anew or removed', async () => {
    const device = await openDevice();
    await device.tap('bluetooth', 198);
    expect(await device.tap('speaker', -25)).toMatchObject([{ addedMs: 25 }]);
    expect(await device.tap('speaker', -60)).toEqual([]);
    await device.remove('speaker');
    await device.tap('speaker', 0);
    expect(device.delay('bluetooth')).toBe(223);
});

it('learns no lead from a speaker that is as slow as headphones', async () => {
    const device = await openDevice();
    await device.tap('bluetooth', 195);
    await device.tap('speaker', 195);
    expect(leadOf(device.items(), 'touch')).toBeNull();
    expect(hidesLead(device.items(), 'picked:bluetooth', 'touch')).toBe(true);
    await device.tap('speaker', -25);
    expect(device.delay('bluetooth')).toBe(220);
});

it('gives an input the touch value until it has its own, and its own lead', async () => {
    const device = await openDevice();
    await device.tap('speaker', -30);
    await device.tap('bluetooth', 170);
    expect(device.delay('bluetooth', 'midi')).toBe(200);
    expect(calibratedProfile(device.items(), 'picked:bluetooth', 'midi')).toBeUndefined();
    await device.tap('bluetooth', 160, 'midi');
    await device.tap('speaker', -10, 'midi');
    expect(INPUTS.map((input) => device.delay('bluetooth', input))).toEqual([200, 200, 170]);
});

it('adds no lead to a measured delay, and reads the lead against a measured speaker', async () => {
    const device = await openDevice();
    await device.measure('wired', 60);
    await device.tap('speaker', 55);
    await device.measure('speaker', 15);
    await device.tap('bluetooth', 240);
    expect(leadOf(device.items(), 'touch')).toBe(-40);
    expect(PICKED_KINDS.map((kind) => device.delay(kind))).toEqual([15, 60, 200]);
    expect(device.items().some(({ routeId }) => hidesLead(device.items(), routeId, 'touch'))).toBe(
        false,
    );
});

it('takes a microphone player’s drag, timed against the heard click, for no delay', async () => {
    const device = await openDevice();
    await device.tap('bluetooth', 280, 'microphone');
    await device.speakerStep('speaker', 40, 'microphone');
    expect(['speaker', 'bluetooth'].map((kind) => device.delay(kind, 'microphone'))).toEqual([
        0, 240,
    ]);
});

describe('what release 1.1.0 stored', () => {
    const version1 = ([kind, medianMs]) => ({
        v: 1,
        data: {
            routeId: `picked:${kind}`,
            kind,
            label: '',
            offsetMs: clamp(medianMs ?? 181, 0, 400),
            medianMs,
            measuredAt: '2027-01-06T12:00:00.000Z',
            source: 'calibration',
        },
    });
    const storeOf = (envelopes) =>
        new Map(envelopes.map((one) => [`rt:profile:${one.data.routeId}`, JSON.stringify(one)]));

    it.each([
        [{ bluetooth: 198, speaker: -25, wired: -10 }, [0, 15, 223]],
        [{ bluetooth: 390, speaker: -40 }, [0, null, 400]],
        [{ bluetooth: 240, speaker: 40 }, [40, null, 240]],
        [{ bluetooth: 195, speaker: 195 }, [195, null, 195]],
        [{ bluetooth: 150 }, [null, null, 150]],
        [{ bluetooth: undefined, speaker: -35 }, [0, null, 181]],
    ])(
        'gives the same delays from its store and its backup: medians %p',
        async (medians, delays) => {
            const envelopes = Object.entries(medians).map(version1);
            const file = JSON.parse(await backupOf([]));
            file.data.calibrations = envelopes;
            const [old, fresh] = [await openDevice(storeOf(envelopes)), await openDevice()];
            await fresh.take(JSON.stringify(file));
            for (const device of [old, fresh, await fresh.restart()])
                expect(PICKED_KINDS.map((kind) => device.delay(kind))).toEqual(delays);
        },
    );

    it('keeps its delay when the speaker changes, wherever the writing is cut short', async () => {
        for (const change of [(one) => one.tap('speaker', -70), (one) => one.remove('speaker')])
            for (const writesLeft of [0, 1, 2, 3]) {
                const device = await openDevice(new Map(Object.entries(format2)));
                device.storage.writesLeft = writesLeft;
                await change(device);
                expect((await device.restart()).delay('bluetooth')).toBe(180);
            }
    });

    it('takes no lead from an imported speaker', async () => {
        const [device, other] = [
            await openDevice(storeOf([version1(['bluetooth', 150])])),
            await openDevice(),
        ];
        await other.tap('speaker', -38);
        await device.take(await backupOf(other.items()));
        expect((await device.restart()).delay('bluetooth')).toBe(150);
    });
});

it('changes no delay that a step did not address, but for the one addition of the lead', async () => {
    const calibration = fc.record({
        how: fc.constantFrom('tap', 'tap', 'measure'),
        kind: fc.constantFrom(...PICKED_KINDS),
        ms: fc.oneof(fc.integer({ min: -80, max: 40 }), fc.integer({ min: 0, max: 440 })),
        input: fc.constantFrom('touch', ...INPUTS),
    });
    const step = fc.oneof(
        { arbitrary: calibration, weight: 4 },
        fc.record({ backup: fc.array(calibration, { maxLength: 5 }) }),
        fc.constant('restart'),
    );
    const run = (device, { how, kind, ms, input }) => device[how](kind, ms, input);
    const delaysOf = (device) => new Map(device.items().map((own) => [profileIdOf(own), own]));

    await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 20 }), async (steps) => {
            let device = await openDevice();
            const hasHadLead = new Set();
            for (const one of steps) {
                const before = delaysOf(device);
                const other = await openDevice();
                for (const theirs of one.backup ?? []) await run(other, theirs);
                if (one === 'restart') device = await device.restart();
                else if (one.backup) await device.take(await backupOf(other.items()));
                else await run(device, one);

                const after = delaysOf(device);
                for (const [id, theirs] of delaysOf(other))
                    expect(after.get(id).offsetMs).toBe((before.get(id) ?? theirs).offsetMs);
                for (const [id, was] of before) {
                    const { offsetMs } = after.get(id);
                    if (was.kind === one.kind && was.input === one.input) hasHadLead.delete(id);
                    else if (offsetMs !== was.offsetMs) {
                        expect([
                            one.kind,
                            one.input,
                            was.source,
                            was.leadMs,
                            hasHadLead.has(id),
                        ]).toEqual(['speaker', was.input, 'calibration', null, false]);
                        expect(offsetMs).toBe(
                            clamp(was.medianMs + leadOf(device.items(), was.input), 0, 400),
                        );
                        hasHadLead.add(id);
                    }
                }
            }
        }),
    );
});
