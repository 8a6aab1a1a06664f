// The two ways in which a browser gives a microphone's samples. Both queue them while the page is busy.
import { UNSTEADY_DELAY_DOUBT_MS, type Capture, type CaptureListener } from './capture';

interface TrackReader extends Pick<Capture, 'delayDoubtMs'> {
    stop: () => void;
}

type OnSound = CaptureListener['onSound'];

/** Only Chromium has it on a page, so TypeScript's DOM does not. */
declare const MediaStreamTrackProcessor:
    | (new (init: { track: MediaStreamTrack; maxBufferSize: number }) => {
          readable: ReadableStream<AudioData>;
      })
    | undefined;

/** Blocks of about 10 ms. Chromium keeps ten unless told otherwise, and drops the oldest. */
const QUEUED_BLOCKS = 2000;

/** An audio interface may have the microphone on any of its channels. */
const monoOf = (block: AudioData): Float32Array => {
    const mono = new Float32Array(block.numberOfFrames);
    const channel = new Float32Array(block.numberOfFrames);
    const { numberOfChannels } = block;
    for (let planeIndex = 0; planeIndex < numberOfChannels; planeIndex++) {
        block.copyTo(channel, { planeIndex, format: 'f32-planar' });
        for (let at = 0; at < mono.length; at++) mono[at] += channel[at] / numberOfChannels;
    }
    return mono;
};

const readBlocks = (blocks: ReadableStream<AudioData>, onSound: OnSound): TrackReader => {
    const reading = new AbortController();
    const write = (block: AudioData): void => {
        onSound(monoOf(block), block.sampleRate);
        block.close();
    };
    // Stopping rejects, and a stream that fails by itself is noticed by its silence.
    blocks.pipeTo(new WritableStream({ write }), reading).catch(() => undefined);
    return { delayDoubtMs: 0, stop: () => reading.abort() };
};

/** Text, so that it needs no file of its own: it loads offline, and from any path. */
const RELAY = `registerProcessor('relay', class extends AudioWorkletProcessor {
    block = new Float32Array(512);
    filled = 0;
    process([[samples = new Float32Array(128)]]) {
        this.block.set(samples, this.filled);
        this.filled = (this.filled + samples.length) % this.block.length;
        if (this.filled === 0) this.port.postMessage(this.block);
        return true;
    }
});`;

const readByWorklet = async (track: MediaStreamTrack, onSound: OnSound): Promise<TrackReader> => {
    const context = new AudioContext();
    const url = URL.createObjectURL(new Blob([RELAY], { type: 'text/javascript' }));
    try {
        await context.audioWorklet.addModule(url);
    } catch (error) {
        void context.close();
        throw error;
    } finally {
        URL.revokeObjectURL(url);
    }
    const relay = new AudioWorkletNode(context, 'relay', {
        channelCount: 1,
        channelCountMode: 'explicit',
    });
    relay.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
        onSound(data, context.sampleRate);
    const source = context.createMediaStreamSource(new MediaStream([track]));
    // It puts out silence, but WebKit runs only what leads to the speaker.
    source.connect(relay).connect(context.destination);
    void context.resume();
    return {
        delayDoubtMs: UNSTEADY_DELAY_DOUBT_MS,
        stop: () => {
            source.disconnect();
            void context.close();
        },
    };
};

/** The processor is the better, since its delay is the same at every opening. */
export const readTrack = async (track: MediaStreamTrack, onSound: OnSound): Promise<TrackReader> =>
    typeof MediaStreamTrackProcessor === 'undefined'
        ? readByWorklet(track, onSound)
        : readBlocks(
              new MediaStreamTrackProcessor({ track, maxBufferSize: QUEUED_BLOCKS }).readable,
              onSound,
          );
