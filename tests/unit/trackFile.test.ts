import { renderTrack } from '@/core/audio/clickTrack';
import { range } from '@/core/utils/numbers';
import { storeTrack } from '@/services/clock/trackFile';

const mockWrites = [];
jest.mock('expo-file-system', () => ({
    Paths: {},
    FileMode: {},
    File: class {
        create = () => {};
        open = () => ({
            writeBytes: (bytes) => mockWrites.push(Buffer.from(bytes)),
            close: () => {},
        });
    },
}));

const MEGABYTE = 2 ** 20;
const clicks = range(400).map((beat) => ({ timeMs: 83.3 * beat, accent: 'plain' }));

it.each([
    [
        'a dense track',
        renderTrack({ clicks, lengthMs: 35_000, sound: 'wood', sampleRate: 48_000 }),
        4,
    ],
    [
        'a short track',
        renderTrack({ clicks: [], lengthMs: 100, sound: 'wood', sampleRate: 8000 }),
        1,
    ],
    [
        'pieces that fill or span blocks',
        [1, 2.5, 0.5].map((blocks) => new Uint8Array(blocks * MEGABYTE).fill(2 * blocks)),
        4,
    ],
])('writes %s byte for byte, a megabyte at a time', (_, pieces, writes) => {
    mockWrites.length = 0;
    storeTrack(pieces);
    expect(mockWrites).toHaveLength(writes);
    expect(Buffer.concat(mockWrites).equals(Buffer.concat(pieces))).toBe(true);
});
