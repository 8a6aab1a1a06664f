import type { Accent, Click } from '@/core/audio/clickSounds';
import { createHearing } from '@/core/hearing/hearing';
import { SOUND_CHECK } from '@/core/hearing/soundCheck';
import { range } from '@/core/utils/numbers';

import { heardAt, synthesiseScene, type Scene } from '../../bench/support/sounds';

/** Where the check and the first track roughly lie in the stream. */
export const CHECK_MS = 300;
export const TRACK_MS = 2400;

const BAR: Accent[] = ['strong', 'plain', 'tick', 'downbeat'];
export const beats = (count: number, spacingMs: number): Click[] =>
    range(count).map((beat) => ({ timeMs: beat * spacingMs, accent: BAR[beat % BAR.length] }));

/** A detector that has been told of a check, with all that it says. */
export const startListening = (sampleRate = 48_000) => {
    const said = { strokesMs: [], reportedAtMs: [], faults: [], outcomes: [] };
    const hearing = createHearing({
        sampleRate,
        onStroke: ({ streamMs }) => {
            said.strokesMs.push(streamMs);
            said.reportedAtMs.push(hearing.streamMs());
        },
        onFault: (fault) => said.faults.push(fault),
    });
    const check = (roughZeroMs = CHECK_MS) =>
        hearing.check(roughZeroMs, (outcome) => said.outcomes.push(outcome));
    return { hearing, check, ...said };
};

/** A scene that opens with the check, heard `delayMs` late. */
export const afterCheck = (delayMs: number, scene: Partial<Scene>): Float32Array =>
    synthesiseScene({
        sampleRate: 48_000,
        lengthMs: TRACK_MS,
        ...scene,
        clicks: [...heardAt(SOUND_CHECK.clicks, CHECK_MS + delayMs), ...(scene.clicks ?? [])],
    });

/** Each time within a ms of the one expected, and no other. */
export const expectTimes = (timesMs: number[], expectedMs: number[], withinMs = 1): void =>
    expect(timesMs).toEqual(expectedMs.map((ms) => expect.closeTo(ms, -Math.log10(2 * withinMs))));
