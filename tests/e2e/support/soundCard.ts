/**
 * Runs in the page. A sound card that never glitches: the position follows the test's clock, so a busy
 * machine cannot fail a test. The app still renders its real track, and the clicks are found in that.
 */
export const installSoundCard = () => {
    const card = (window.soundCard = { canPlay: true, playing: null });
    const findClicks = async (url) => {
        const file = await (await fetch(url)).arrayBuffer();
        const perMs = new DataView(file).getUint32(24, true) / 1000;
        const clicksMs = [];
        let lastLoud = -Infinity;
        new Int16Array(file, 44).forEach((sample, at) => {
            if (Math.abs(sample) < 300) return;
            if (at - lastLoud > 20 * perMs) clicksMs.push(at / perMs);
            lastLoud = at;
        });
        return clicksMs;
    };
    window.Audio = class {
        constructor(src) {
            Object.assign(this, { src, startedAt: Infinity });
        }
        get currentTime() {
            return Math.max(0, performance.now() - this.startedAt) / 1000;
        }
        play() {
            if (!card.canPlay) return;
            Object.assign(this, { startedAt: performance.now(), clicksMs: findClicks(this.src) });
            card.playing = this;
        }
        pause() {
            if (card.playing === this) card.playing = null;
            this.onpause?.();
        }
        removeAttribute() {}
        load() {}
    };
};
