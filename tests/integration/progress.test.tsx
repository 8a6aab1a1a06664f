import { screen } from '@testing-library/react-native';

import { range } from '@/core/utils/numbers';

import { COURSES, practise } from '../../bench/support/pupils';
import { IMPROVING } from '../../bench/support/pupilTrials';
import { seededRandom } from '../../bench/support/random';
import { isShown, mainButton, openApp, press, text, texts, view, wait } from '../helpers/app';
import { SPEAKER } from '../helpers/fakeRoutes';
import { storedRun, storeWith } from '../helpers/runs';

const QUICK = { bpm: 200, bars: 4 };

/** Runs of this morning, oldest first. */
const earlierToday = (...runs) =>
    runs.map((run, at) =>
        storedRun(at, {
            ...QUICK,
            routeId: SPEAKER.id,
            startedAt: Date.now() - (99 - at) * 60_000,
            ...run,
        }),
    );
const times = (count, run) => Array(count).fill(run);
const openWith = async (runs, options) => openApp({ storage: await storeWith(runs), ...options });

describe('Stats', () => {
    const openStats = async (runs) => {
        await openWith(runs, { purchase: 'lifetime' });
        await press('open-stats');
    };
    /** One check a day for three weeks, with taps to either side of the drift. */
    const checks = (driftOn, swingOn) =>
        range(21).map((day) =>
            storedRun(day, {
                bars: 4,
                startedAt: Date.now() - (20 - day) * 86_400_000,
                offsets: range(16).map((beat) => driftOn(day) + (beat % 2 ? 1 : -1) * swingOn(day)),
            }),
        );

    it('says better, the same or worse, and by how much', async () => {
        await openStats(
            checks(
                (day) => 2 * day - 50,
                () => 20,
            ),
        );
        expect(['progress-drift-better', 'progress-spread-same'].map(text)).toEqual([
            'Better by 40 ms: from −50 ms to −10 ms.',
            'The same, as far as your runs can tell: about 21 ms.',
        ]);
        expect(view('drift-by-day').props['aria-label']).toMatch(
            /^Dec 17: −50 ms;.*Jan 6: −10 ms$/,
        );
        expect(isShown('week-material')).toBe(false);
    });

    it('tells of a wider spread', async () => {
        await openStats(
            checks(
                () => 0,
                (day) => Math.round(10 * 3 ** (day / 20)),
            ),
        );
        expect(text('progress-spread-worse')).toBe('Worse by 21 ms: from 10 ms to 31 ms.');
    });

    it('tells a pupil who moved on to harder things that they got better, and that the material got harder', async () => {
        await openStats(practise(IMPROVING, COURSES.withCheck, seededRandom(7)));
        expect(isShown('progress-drift-better')).toBe(true);
        expect(text('week-material')).toMatch(/^You played harder material/);
    });

    it('says what would be enough, and which runs set a clean tempo', async () => {
        await openStats(earlierToday({ bpm: 110, clickOn: 'backbeat' }));
        expect([isShown(/^progress-/), isShown('clean-tempo-classic')]).toEqual([false, false]);
        expect(text('drift-too-little')).toMatch(/Today’s practice each day.*about 12\.$/);
        expect(text('clean-tempo-rule')).toMatch(/click on every note and no silent bars/);
    });
});

describe('Results', () => {
    const retry = async (app, offsets) => {
        await press('result-retry');
        await app.tapAlong(offsets);
        return texts(/^habit-(gone|back)/);
    };

    it('charts like with like, and leaves out spoiled runs', async () => {
        const others = [{ silentBars: 1 }, { patternId: 'waltz' }, { input: 'midi' }];
        const app = await openWith(earlierToday({ offsetMs: -30, bpm: 120 }, ...others));
        await app.playRun(150);
        await retry(app, -40);
        await press('result-detail');
        expect(view('last-runs-chart').props['aria-label']).toBe('−30 ms ±0 ms; −40 ms ±0 ms');
    });

    it('names from several runs a note that is too little off for one', async () => {
        const offsets = range(16).map((beat) => (beat % 4 === 2 ? -8 : 0));
        const app = await openWith(earlierToday(...times(5, { offsets })));
        await app.playRun((beat) => offsets[beat]);
        expect([texts(/^advice-/), text('habit-lasting')]).toEqual([
            ['Clean and steady.'],
            'Over your last runs: Beat 3, early (8 ms)',
        ]);
    });

    it('says that a habit has gone, or come back, only once several runs show it', async () => {
        const app = await openApp();
        await app.playRun(-40);
        const told = [];
        for (const offsetMs of [-40, -40, 0, 0, 0, -40, -40, -40])
            told.push(await retry(app, offsetMs));
        expect(told).toEqual([
            ...times(4, []),
            ['Gone from your last runs: Rushing'],
            ...times(2, []),
            ['Back again: Rushing'],
        ]);
    });

    it('gives another tip, and another step, when one has not helped', async () => {
        const app = await openWith(earlierToday(...times(2, { offsetMs: -40 })));
        await app.playRun(-40);
        expect(text('advice-rushing')).toMatch(/relax and let the click come/);
        const steps = [view('result-next').props.accessibilityLabel];
        for (let run = 0; run < 7; run++) {
            await retry(app, -40);
            steps.push(view('result-next').props.accessibilityLabel);
        }
        expect(text('advice-rushing')).toBe('Still there: Rushing (40 ms). Try another way.');
        expect([...new Set(steps)]).toEqual([
            'Learn',
            'Slower: 190 BPM',
            'Click on 2 and 4',
            '1 silent bar in 4',
        ]);
    });

    it('keeps the tip while the habit is yielding to it', async () => {
        const app = await openWith(earlierToday(...times(4, { offsetMs: -60 })));
        await app.playRun(-25);
        expect(text('advice-rushing')).toMatch(/^You are rushing by 25 ms: relax/);
    });

    it('tells a player who waits through the silence to play it again', async () => {
        const app = await openApp({ preferences: { ...QUICK, bars: 8, silentBars: 2 } });
        await app.playRun((beat) => (beat % 16 < 8 ? 0 : null));
        expect(text('result-tip')).toMatch(/tap right through the silence/);
        await press('result-next');
        expect(app.clock().clicks).toHaveLength(4 + 16 + 1);
    });
});

describe('Today’s practice', () => {
    it('is gentle for a new player, and one press plays its check as a routine', async () => {
        const app = await openApp();
        expect(text('start-practice')).toMatch(/Today’s practice · 5 min.*a gentle start/);
        expect(texts('practice-step')).toEqual([
            '1. Classic 4/4 · 100 BPM · 8 bars',
            '2. Classic 4/4 · 80 BPM · 20 bars',
            '3. Strict Waltz 3/4 · 90 BPM · 32 bars',
            '4. Eighths · 60 BPM · 16 bars',
            '5. Classic 4/4 · 100 BPM · 24 bars',
        ]);
        await press('start-practice');
        expect([text('routine-step-count'), app.beatsMs().length]).toEqual(['Step 1 of 5', 32]);
        await app.tapAlong(0);
        await press('go-back');
        expect(texts('summary-step')).toHaveLength(1);
        await press('result-retry');
        expect(text('routine-step-count')).toBe('Step 1 of 5');
    });

    it('works on the most lasting habit, and ends just past the best A', async () => {
        const offsets = range(48).map((beat) => (beat % 3 === 2 ? -25 : 0));
        await openWith(
            earlierToday(
                { bpm: 130 },
                { patternId: '7-8', bpm: 180 },
                ...times(3, { patternId: 'waltz', offsetMs: 50 }),
                ...times(6, { patternId: 'gallop', bpm: 90, offsets }),
            ),
        );
        expect(text('start-practice')).toContain('habit: The “a” of each beat, early (25 ms)');
        expect(texts('practice-step').map((step) => step.split(' · ', 2).join(' '))).toEqual([
            '1. Classic 4/4 100 BPM',
            '2. Gallop Run 70 BPM',
            '3. Gallop Run 80 BPM',
            '4. Gallop Run 90 BPM',
            '5. Gallop Run 95 BPM',
        ]);
    });
});

describe('a routine’s summary', () => {
    const playInnerClock = async (...offsetsOfSteps) => {
        const app = await openApp();
        await press('open-routines');
        await press(screen.getByText('Inner Clock'));
        for (const offsets of offsetsOfSteps) {
            await app.tapAlong(offsets);
            await wait(3000);
        }
        await press('go-back');
        return app;
    };

    it('gives the finding that ran through the steps, the tempo held in silence, and a next step', async () => {
        // 3% fast from the last click before each gap.
        const fastAlone = (beat) => Math.max(0, (beat % 16) - 11) * (600 / 1.03 - 600);
        const app = await playInnerClock(-30, -60, -30, fastAlone);
        expect(text('summary-finding')).toMatch(
            /^Rushing \(3\d ms\)\. Steps that showed it: 3 of 4\.$/,
        );
        expect(texts('summary-step')[3]).toContain('Tempo held in the silent bars: 103 BPM');
        expect([text('result-tip'), text('result-next')]).toEqual([
            expect.stringMatching(/more of the click/),
            'Click on every note',
        ]);
        await press('result-next');
        expect([isShown('routine-step-count'), app.clock().clicks.length]).toEqual([false, 4 + 16]);
    });

    it('leads to Calibration when the steps were spoiled by delay', async () => {
        await playInnerClock(200, 200);
        expect([text('summary-finding'), mainButton()]).toEqual([
            expect.stringMatching(/headphone delay/),
            'result-calibrate',
        ]);
    });
});
