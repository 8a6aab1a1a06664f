/** A WAV file's header fields, and the sample on which each click starts. */
export const readWav = (pieces) => {
    const bytes = Buffer.concat(pieces);
    const samples = new Int16Array(
        bytes.buffer.slice(bytes.byteOffset + 44, bytes.byteOffset + bytes.length),
    );
    const sampleRate = bytes.readUInt32LE(24);
    const onsets = [];
    let lastLoud = -Infinity;
    for (let at = 0; at < samples.length; at++) {
        if (samples[at] < 300 && samples[at] > -300) continue;
        if (at - lastLoud > sampleRate * 0.02) onsets.push(at);
        lastLoud = at;
    }
    return { bytes, samples, sampleRate, onsets };
};
