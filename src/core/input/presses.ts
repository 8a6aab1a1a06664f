import type { EventTime } from '../utils/time';

/** A finger or a mouse button going down or up. */
export interface Contact {
    timeMs: EventTime;
    x: number;
    y: number;
    /** What is under it. Only ever compared. */
    control: unknown;
}

export interface PressLog {
    /** Returns whether the touch counts. */
    down: (contact: Contact) => boolean;
    /** The touch that came down found no control, so a second try at once is no double tap. */
    miss: () => void;
    up: (contact: Contact) => void;
    /** When the latest touches came down, oldest first. */
    recentTimesMs: () => readonly EventTime[];
}

export const DOUBLE_TAP_MS = 500;
/** In points: more than a finger wanders between two taps, and less than the way to the next button. */
export const SAME_SPOT = 30;
const REMEMBERED_TOUCHES = 24;

export const distance = (a: Contact, b: Contact): number => Math.hypot(a.x - b.x, a.y - b.y);

const isSameSpot = (a: Contact, b: Contact): boolean => distance(a, b) <= SAME_SPOT;

/** In a burst of taps on one spot, only those count that land on the same control as the first. */
export const createPressLog = (): PressLog => {
    let timesMs: EventTime[] = [];
    let held: Contact | null = null;
    let lastPress: Contact | null = null;
    return {
        down: (contact) => {
            timesMs = [...timesMs, contact.timeMs].slice(-REMEMBERED_TOUCHES);
            const burst =
                lastPress &&
                contact.timeMs - lastPress.timeMs < DOUBLE_TAP_MS &&
                isSameSpot(contact, lastPress)
                    ? lastPress
                    : null;
            const isAccident = burst !== null && contact.control !== burst.control;
            // An ignored touch carries the burst on, or the third tap would press what the second did not.
            if (isAccident) lastPress = { ...contact, control: burst.control };
            held = isAccident ? lastPress : contact;
            return !isAccident;
        },
        miss: () => {
            held = null;
        },
        up: (contact) => {
            if (held && isSameSpot(held, contact)) lastPress = { ...held, timeMs: contact.timeMs };
            held = null;
        },
        recentTimesMs: () => timesMs,
    };
};
