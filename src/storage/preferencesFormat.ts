import isEqual from 'fast-deep-equal';
import * as v from 'valibot';

import { CLICK_SOUNDS } from '@/core/audio/clickSounds';
import { PICKED_KINDS } from '@/core/calibration/latency';
import { INPUTS } from '@/core/input/inputs';
import { parseAs, wholeSchema } from '@/core/utils/parsing';
import { DEFAULT_SETUP, setupOf, setupSchema, type RunSetup } from '@/core/schedule/setup';
import { LANGUAGE_CODES } from '@/i18n/languages';

import { unchanged, type StoredFormat } from './envelope';
import { eachOrDefault } from './unknownValues';

export const RUN_BAR_CHOICES = [4, 8, 16] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** What the player chooses. Every field has a default, so one that is added leaves the others as they are. */
const choiceEntries = eachOrDefault({
    /** What Start plays. */
    setup: v.optional(v.object(eachOrDefault(setupSchema.entries, DEFAULT_SETUP)), DEFAULT_SETUP),
    /** Null follows the system. */
    language: v.optional(v.nullable(v.picklist(LANGUAGE_CODES)), null),
    clickSound: v.optional(v.picklist(CLICK_SOUNDS), 'wood'),
    /** Play shows no time and no ratings until the run ends. */
    isEarsOnly: v.optional(v.boolean(), false),
    appearance: v.optional(v.picklist(APPEARANCES), 'system'),
    pickedOutput: v.optional(v.picklist(PICKED_KINDS), 'speaker'),
});

/** What stays on the device. */
const deviceEntries = eachOrDefault({
    /** A backup leaves it out: the microphone and MIDI are asked for only where they are chosen. */
    input: v.optional(v.picklist(INPUTS), 'touch'),
    /** The routes on which calibrating has been suggested. */
    suggestedRouteIds: v.optional(v.array(v.string()), []),
    runsSinceInterstitial: v.optional(wholeSchema, 0),
    /** The choices and setup fields that the player has set, if only to their defaults. */
    chosenFields: v.optional(v.array(v.string()), []),
    isBackupOfferAnswered: v.optional(v.boolean(), false),
});

const choicesSchema = v.object(choiceEntries);
const schema = v.object({ ...choiceEntries, ...deviceEntries });

export type Choices = v.InferOutput<typeof choicesSchema>;
export type Preferences = v.InferOutput<typeof schema>;

export const DEFAULT_PREFERENCES: Preferences = v.parse(schema, {});

/** Version 1 had the setup's fields among the others. */
const gatherSetup = (data: unknown): unknown => {
    const fields = parseAs(v.record(v.string(), v.unknown()), data);
    if (!fields) return data;
    const { patternId, bpm, runBars, ...others } = fields;
    return { ...others, setup: { patternId, bpm, bars: runBars } };
};

export const PREFERENCES_FORMAT: StoredFormat<Preferences> = {
    schema,
    migrations: [gatherSetup, unchanged],
};

/** The same stored value, read for the player's choices alone. */
export const CHOICES_FORMAT: StoredFormat<Choices> = {
    ...PREFERENCES_FORMAT,
    schema: choicesSchema,
};

export const choicesOf = (preferences: Preferences): Choices => v.parse(choicesSchema, preferences);

export type PreferencePatch = Partial<Omit<Preferences, 'setup'>> & { setup?: Partial<RunSetup> };

const choicesIn = ({ setup, ...others }: PreferencePatch): string[] => [
    ...Object.keys(others).filter((field) => field in choiceEntries),
    ...Object.keys(setup ?? {}),
];

export const patched = (preferences: Preferences, patch: PreferencePatch | null): Preferences => ({
    ...preferences,
    ...patch,
    setup: setupOf({ ...preferences.setup, ...patch?.setup }),
    chosenFields: [...new Set([...preferences.chosenFields, ...choicesIn(patch ?? {})])],
});

const unlike = <Fields extends object>(fields: Fields, defaults: Fields): Partial<Fields> =>
    Object.fromEntries(
        Object.entries(fields).filter(
            ([field, value]) => !isEqual(value, defaults[field as keyof Fields]),
        ),
    ) as Partial<Fields>;

/** An older release starts again from the defaults, so whatever differs from them is its change. */
export const rejoinPreferences = (setAside: Preferences, written: Preferences): Preferences =>
    patched(setAside, {
        ...unlike(written, DEFAULT_PREFERENCES),
        setup: unlike(written.setup, DEFAULT_SETUP),
    });
