import { narrowClick } from '@/core/audio/narrowClick';
import { onsetOf } from '@/core/hearing/recording';

import { seededRandom } from '../../bench/support/random';
import { mixIn, synthesiseStroke } from '../../bench/support/sounds';

/**
 * What a microphone hears, on Jest's fake time: the clicks that the fake clocks play, `delayMs` late,
 * and strokes. A test may change any of its fields, at any time.
 */
export const createFakeRoom = (clocks) => {
    const random = seededRandom(1);
    const strokes = [];
    const voices = {};
    const room = {
        sampleRate: 32_000,
        blockMs: 20,
        /** Of the output. Nothing reports it. */
        delayMs: 0,
        /** Of the microphone. */
        inputDelayMs: 0,
        /** 0 is headphones. */
        clickGain: 0.3,
        noise: 0.001,
        /** Opening gives this fault. */
        refusal: null,
        isCallMode: false,
        /** Blocks are thrown away while this holds. */
        isDropping: false,
        openings: 0,
        /** The open capture's, or null. */
        listener: null,

        /** A stroke at this moment of `performance.now()`. */
        strikeAt: (stampMs, kind = 'clap', gain = 0.3) =>
            strokes.push({
                stampMs,
                gain,
                sound: synthesiseStroke(kind, room.sampleRate, strokes.length + 1),
            }),

        /** The block that ends at this moment. */
        blockUntil: (endMs) => {
            const perMs = room.sampleRate / 1000;
            // With a spare sample at either end, where mixing between samples is incomplete.
            const fromMs = endMs - room.blockMs - room.inputDelayMs - 1 / perMs;
            const block = new Float32Array(room.blockMs * perMs + 2);
            for (let at = 0; at < block.length; at++) block[at] = room.noise * (2 * random() - 1);
            const play = (sound, stampMs, gain) => {
                const position = (stampMs - fromMs) * perMs;
                if (position > block.length + 200 || position < -sound.length) return;
                mixIn(block, sound, position - onsetOf(sound), gain);
            };
            for (const clock of clocks.filter(({ options }) => options)) {
                if (clock.stoppedAt + room.delayMs + 100 < fromMs) continue;
                for (const { timeMs, accent } of clock.clicks) {
                    const sentMs = clock.stampOf(timeMs);
                    if (sentMs > Math.min(clock.stoppedAt, endMs + 10)) break;
                    voices[accent] ??= narrowClick(accent, room.sampleRate);
                    play(voices[accent], sentMs + room.delayMs, room.clickGain);
                }
            }
            for (const { sound, stampMs, gain } of strokes) play(sound, stampMs, gain);
            return block.subarray(1, -1).map((sample) => Math.max(-1, Math.min(1, sample)));
        },

        /** Calls back with each block as it ends, until the function that it returns is called. */
        record: (onBlock) => {
            const timer = setInterval(() => {
                if (!room.isDropping) onBlock(room.blockUntil(performance.now()));
            }, room.blockMs);
            return () => clearInterval(timer);
        },

        open: async (listener) => {
            room.openings++;
            if (room.refusal) return room.refusal;
            room.listener = listener;
            const stop = room.record((block) => listener.onSound(block, room.sampleRate));
            return {
                name: 'Built-in microphone',
                isCallMode: room.isCallMode,
                delayDoubtMs: 0,
                close: () => {
                    room.listener = null;
                    stop();
                },
            };
        },
    };
    return room;
};
