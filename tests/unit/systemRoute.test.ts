import { chooseRoute } from '@/services/route/systemRoute';

describe('naming the output', () => {
    it('prefers Bluetooth, then a cable, then the speaker among what older Android lists', () => {
        const outputs = [
            { type: '1', name: 'Pixel' },
            { type: '2', name: 'Pixel' },
            { type: '4', name: 'Pixel' },
            { type: '8', name: 'Buds' },
        ];
        expect([4, 3, 2].map((count) => chooseRoute(outputs.slice(0, count)))).toEqual([
            { id: 'bluetooth:Buds', kind: 'bluetooth', label: 'Buds', reportedLatencyMs: null },
            { id: 'wired:Pixel', kind: 'wired', label: '', reportedLatencyMs: null },
            { id: 'speaker:Pixel', kind: 'speaker', label: '', reportedLatencyMs: null },
        ]);
    });

    it('uses the port’s uid and reported latency on iOS', () => {
        expect(
            chooseRoute([{ type: 'AirPlay', name: 'Kitchen', uid: 'ab', latencyMs: 2000 }]),
        ).toEqual({ id: 'ab', kind: 'other', label: 'Kitchen', reportedLatencyMs: 2000 });
    });
});
