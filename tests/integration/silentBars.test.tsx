import { screen } from '@testing-library/react-native';

import { writeShareCode } from '@/core/runs/shareCode';

import { isShown, openApp, press, text, type, view } from '../helpers/app';

const SETUP = { patternId: 'classic', bpm: 150, bars: 8, silentBars: 2 };
const SOURCES_OF_TIME = [
    'timeline-strip',
    'timeline-playhead',
    'lit-note',
    'shadow-track',
    'offset-meter',
    'combo-value',
    'live-accuracy',
    'learn-drift',
];

/** All that is drawn above the pad, with whatever the UI thread has moved. */
const drawn = (node = view('tap-surface')) => {
    if (typeof node === 'string') return node;
    if (node.props.testID === 'tap-pad') return '';
    const { style, jestAnimatedStyle, d } = node.props;
    const own = typeof node.type === 'string' ? JSON.stringify([style, jestAnimatedStyle, d]) : '';
    return own + node.children.map(drawn).join('');
};

const openShadow = async () => {
    await press('open-challenge');
    type(
        'challenge-input',
        writeShareCode({ ...SETUP, offsets: Array(32).fill(9), strayCount: 0 }),
    );
    await press('challenge-load', 'challenge-play');
    expect(isShown('shadow-track')).toBe(true);
};

it.each([
    ['Play', () => press('start-run')],
    ['a challenge', openShadow],
    ['Learn', () => press('open-learn')],
])(
    '%s warns a bar ahead, and then nothing on screen changes until the click returns',
    async (_, open) => {
        const app = await openApp({ preferences: SETUP });
        await open();
        const beatsMs = app.beatsMs();
        await app.tapBeat(3, 5);
        expect(isShown('silence-warning')).toBe(false);
        await app.tapBeat(4, 5);
        expect(isShown('silence-warning')).toBe(true);
        for (const beat of [5, 6, 7]) await app.tapBeat(beat, 5);
        const beforeGap = drawn();
        await app.reach(beatsMs[7] + 100);
        expect(drawn()).not.toBe(beforeGap);

        await app.reach(beatsMs[8] - 150);
        const still = drawn();
        expect(
            SOURCES_OF_TIME.filter((id) =>
                screen.queryByTestId(id, { includeHiddenElements: true }),
            ),
        ).toEqual([]);
        expect(text('tap-feedback')).toBe('');
        // Hits, strays and skipped beats alike.
        for (const [at, offsetMs] of [-60, 8, null, 140, 30, null, -20, 45].entries()) {
            if (offsetMs !== null) await app.tapBeat(8 + at, offsetMs);
            for (const afterMs of [0, 150, 250, 395]) {
                await app.reach(beatsMs[8 + at] + afterMs);
                expect(drawn()).toBe(still);
            }
        }
        await app.reach(beatsMs[16] + 20);
        expect([isShown('silent-bars'), isShown('outline-marks')]).toEqual([false, true]);
    },
);

it('draws no note of a gap before it has been played', async () => {
    const app = await openApp({ preferences: { ...SETUP, silentBars: 3 } });
    await press('start-run');
    await app.tapBeat(3, 0);
    expect([screen.getAllByTestId('timeline-bar').length, isShown('blank-bar')]).toEqual([1, true]);
});

it.each([
    ['a little early', -6, '−48 ms'],
    ['over a beat early', -55, '−440 ms'],
    ['over a beat late', 55, '+440 ms'],
])('says how far off a player came back: %s', async (_, driftMsPerBeat, figure) => {
    const app = await openApp({ preferences: SETUP });
    await press('start-run');
    const backMs = app.beatsMs()[16];
    for (let beat = 0; beat <= 16; beat++) {
        const offsetMs = Math.max(0, beat - 8) * driftMsPerBeat;
        if (app.beatsMs()[beat] + offsetMs < backMs) await app.tapBeat(beat, offsetMs);
    }
    await app.reach(backMs + 20);
    expect(text('gap-return')).toBe(figure);
    await app.tapBeat(18, 7);
    expect(['gap-return', 'tap-feedback'].map(text)).toEqual([figure, 'PERFECT +7 ms']);
});
