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

const isSameSpot = (a: Contact, b: Contact): boolean =>
    Math.hypot(a.x - b.x, a.y - b.y) <= SAME_SPOT;

/** The second half of a double tap does not count when it lands on another control than the first. */
export const createPressLog = (): PressLog => {
    let timesMs: EventTime[] = [];
    let held: Contact | null = null;
    let lastPress: Contact | null = null;
    return {
        down: (contact) => {
            timesMs = [...timesMs, contact.timeMs].slice(-REMEMBERED_TOUCHES);
            const isAccident =
                lastPress !== null &&
                contact.timeMs - lastPress.timeMs < DOUBLE_TAP_MS &&
                isSameSpot(contact, lastPress) &&
                contact.control !== lastPress.control;
            // An ignored touch starts no wait of its own, so pressing again and again gets through.
            held = isAccident ? null : contact;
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
