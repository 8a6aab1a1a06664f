declare const timeBase: unique symbol;

/** Ms on one time base. The compiler refuses one where another, or a bare number, is wanted. */
type Time<Base extends string> = number & { readonly [timeBase]: Base };

/** On the base of `performance.now()`, as input events are stamped. */
export type EventTime = Time<'event'>;
/** A position in the playing track, from the start of its sound. */
export type TrackTime = Time<'track'>;
/** From the first downbeat, as the player hears it: the latency has been taken off. */
export type HeardTime = Time<'heard'>;

/** The result of arithmetic. A time that has a base cannot be given another. */
type BareMs = number & { readonly [timeBase]?: never };

export const eventTime = (ms: BareMs): EventTime => ms as number as EventTime;
export const trackTime = (ms: BareMs): TrackTime => ms as number as TrackTime;
export const heardTime = (ms: BareMs): HeardTime => ms as number as HeardTime;

export const eventNow = (): EventTime => eventTime(performance.now());

const OLDEST_STAMP_MS = 3000;
/** Browsers round stamps and the present separately, so a true stamp can seem a little ahead. */
const NEWEST_STAMP_MS = 2;

/** An input event's own time stamp, or the present where the stamp is on some other time base. */
export const plausibleStamp = (stampMs: number, nowMs: EventTime): EventTime =>
    stampMs <= nowMs + NEWEST_STAMP_MS && stampMs >= nowMs - OLDEST_STAMP_MS
        ? eventTime(stampMs)
        : nowMs;
