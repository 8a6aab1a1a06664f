/** A quarter note is equally wide at every tempo, so a pattern always looks the same. */
export const QUARTER_WIDTH = 84;
/** Where the fixed line stands, as a share of the width. */
export const PLAYHEAD_SHARE = 0.42;
/** Room on each side of a bar for its early and late taps. */
export const OVERHANG = 44;

export const BEAT_BASE = 48;
export const PLAIN_TOP = 28;
export const ACCENT_TOP = 10;
export const TAP_LANE = 62;
export const OWN_HEIGHT = 76;
export const SHADOW_HEIGHT = 26;
