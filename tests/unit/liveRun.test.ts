import { PATTERN_IDS } from '@/core/patterns/patterns';
import { firstBeatOf, scheduleBeats } from '@/core/schedule/schedule';
import { createLiveRun } from '@/state/liveRun';

const TICK_MS = 15;
const LEANS_MS = [-18, 9, -4, 22, -11];

/** Plays as the screens do, and gives every state that they were shown, with its time. */
const follow = (schedule, tapsMs, options) => {
    const live = createLiveRun(schedule, options);
    const shown = [];
    let nowMs = -5 * schedule.quarterMs;
    live.subscribe((state) => shown.push({ ...state, atMs: nowMs }));
    const waiting = [...tapsMs];
    for (; nowMs < schedule.durationMs + 800; nowMs += TICK_MS) {
        while (waiting[0] <= nowMs) live.tap(waiting.shift());
        live.advance(nowMs);
    }
    return shown;
};
const roughTaps = ({ beatTimesMs }, skipped = -1) =>
    beatTimesMs.flatMap((timeMs, beat) => (beat === skipped ? [] : timeMs + LEANS_MS[beat % 5]));

describe.each(PATTERN_IDS)('%s', (patternId) => {
    it('shows a miss at every position and tempo, for long enough to be read', () => {
        for (const bpm of [40, 100, 170, 240]) {
            const schedule = scheduleBeats({ patternId, bpm, bars: 3 });
            for (let skipped = 0; skipped < schedule.notes.length; skipped++) {
                const shown = follow(schedule, roughTaps(schedule, skipped));
                const first = shown.find(({ hasFreshMiss }) => hasFreshMiss);
                const gone = shown.find((one) => one.atMs > first?.atMs && !one.hasFreshMiss);
                const waitedMs = first?.atMs - schedule.beatTimesMs[skipped];
                expect({
                    bpm,
                    skipped,
                    marked: first?.beatsToLastMiss,
                    isPrompt: waitedMs > 100 && waitedMs <= 101 + TICK_MS,
                    isReadable: !gone || gone.atMs - first.atMs > 600,
                }).toEqual({ bpm, skipped, marked: skipped + 1, isPrompt: true, isReadable: true });
            }
        }
    });

    it('shows no miss to a player who skips nothing', () => {
        const schedule = scheduleBeats({ patternId, bpm: 240, bars: 3 });
        expect(follow(schedule, roughTaps(schedule)).filter((one) => one.hasFreshMiss)).toEqual([]);
    });

    it.each([1, 2, 3])('shows nothing new through %i silent bars', (silentBars) => {
        const schedule = scheduleBeats({ patternId, bpm: 140, bars: 8, silentBars });
        const shown = follow(schedule, roughTaps(schedule, firstBeatOf(schedule, 3)));
        for (const endBar of [4, 8]) {
            const [fromMs, toMs] = [endBar - silentBars, endBar].map((bar) => bar * schedule.barMs);
            expect(shown.filter(({ atMs }) => atMs >= fromMs - 20 && atMs < toMs)).toEqual([]);
            const back = shown.find(({ atMs }) => atMs >= toMs);
            expect(back.atMs - toMs).toBeLessThan(TICK_MS);
            // The last but one, unless that is the note that was skipped.
            const late = Math.max(firstBeatOf(schedule, endBar) - 2, firstBeatOf(schedule, 3) + 1);
            expect(back.matched.offsets[late]).not.toBeNull();
        }
    });
});

const classic = scheduleBeats({ patternId: 'classic', bpm: 100, bars: 2 });

it('leaves a stray on screen in place of the miss that it caused', () => {
    const live = createLiveRun(classic);
    live.tap(-140);
    live.advance(150);
    expect(live.getState()).toMatchObject({ latest: { offsetMs: -140 }, hasFreshMiss: true });
});

it('takes a miss back when its tap arrives late', () => {
    const live = createLiveRun(classic);
    live.advance(180);
    live.tap(20);
    expect(live.getState()).toMatchObject({ latest: { rating: 'great' }, hasFreshMiss: false });
});

it('calls nothing a miss until a player who is waited for joins in', () => {
    const shown = follow(classic, [3010], { waitsForPlayer: true });
    expect(shown.find(({ latest }) => latest === 'miss').beatsToLastMiss).toBe(7);
});

it('leaves a tap its rating when the note before it turns out missed', () => {
    for (const bpm of [160, 200, 240]) {
        const schedule = scheduleBeats({ patternId: 'gallop', bpm, bars: 1 });
        const shown = follow(
            schedule,
            schedule.beatTimesMs.filter((_, beat) => beat !== 1),
        );
        const { latest, beatsToLastMiss } = shown.find(({ hasFreshMiss }) => hasFreshMiss);
        expect([latest, beatsToLastMiss]).toEqual([{ rating: 'perfect', beat: 2, offsetMs: 0 }, 2]);
    }
});
