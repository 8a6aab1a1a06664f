import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const GUTTER = 16;
export const GAP = 12;
export const CARD_PADDING = 14;
/** From the screen's edge to what is in a card. */
export const CARD_INSET = GUTTER + CARD_PADDING;
export const CARD_RADIUS = 14;
export const TILE_RADIUS = 20;
export const ROUND = 999;
export const TOUCH_TARGET = 44;
/** On a tablet or a desktop the app keeps the shape of a phone. */
export const COLUMN_WIDTH = 560;

export const DISPLAY_FONT = 'DaysOne';
/** Text in an SVG would otherwise be a serif on the web. */
export const CHART_FONT = Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** On the web, gives a view that moves or fades a layer of its own, so that frames repaint nothing. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform, opacity' } }) as
    ViewStyle | undefined;

const figures: TextStyle = { fontWeight: '700', fontVariant: ['tabular-nums'] };

export const TYPE = {
    huge: { ...figures, fontSize: 96 },
    large: { ...figures, fontSize: 56 },
    result: { ...figures, fontSize: 36 },
    figure: { ...figures, fontSize: 20 },
    grade: { fontFamily: DISPLAY_FONT, fontSize: 52 },
    display: { fontFamily: DISPLAY_FONT, fontSize: 20 },
    title: { fontSize: 24, fontWeight: '700' },
    heading: { fontSize: 18, fontWeight: '700' },
    strong: { fontSize: 16, fontWeight: '600' },
    body: { fontSize: 16 },
    small: { fontSize: 14 },
    caption: { fontSize: 12 },
} satisfies Record<string, TextStyle>;

export type TypeSize = keyof typeof TYPE;
