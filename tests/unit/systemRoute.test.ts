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

    it('does not take a watch that older Android lists for calls for the output', () => {
        const watch = { type: '7', name: 'Watch' };
        const phone = ['1', '2'].map((type) => ({ type, name: 'Pixel' }));
        expect(chooseRoute([watch, ...phone]).id).toBe('speaker:Pixel');
        expect(chooseRoute([watch, ...phone, { type: '8', name: 'Buds' }]).label).toBe('Buds');
    });

    it('names a headset in call mode where the system says that it is the output', () => {
        expect(chooseRoute([{ type: '7', name: 'Headset' }]).id).toBe('bluetooth:Headset');
    });

    it('uses the port’s uid and reported latency on iOS', () => {
        expect(
            chooseRoute([{ type: 'AirPlay', name: 'Kitchen', uid: 'ab', latencyMs: 2000 }]),
        ).toEqual({ id: 'ab', kind: 'other', label: 'Kitchen', reportedLatencyMs: 2000 });
    });
});
