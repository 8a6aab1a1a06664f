import { act, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openApp, press, text, view, wait } from '../helpers/app';

/** The views that a finger can land on, as Android picks them, leaving out buttons. */
const touchTargets = (node) => {
    if (typeof node === 'string') return [];
    const below = () => node.children.flatMap(touchTargets);
    if (typeof node.type !== 'string') return below();
    const { role, accessibilityRole, pointerEvents, style } = node.props;
    const mode = pointerEvents ?? StyleSheet.flatten(style)?.pointerEvents;
    const isButton = (one) => [one.props.role, one.props.accessibilityRole].includes('button');
    // Paper wraps a button in views of the button's own size.
    const isWrapper = /container/.test(node.props.testID) && node.findAll(isButton).length > 0;
    if (mode === 'none' || isWrapper || [role, accessibilityRole].includes('button')) return [];
    return mode === 'box-none' ? below() : [node.props.testID ?? node.type, ...below()];
};

describe.each(['ios', 'android'])('on %s', (os) => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', os));
    afterEach(() => jest.restoreAllMocks());

    it('fails the pad’s gesture on the last lift and on a cancel, and never activates or ends it', async () => {
        await openApp();
        await press('start-run');
        const calls = [];
        const state = Object.fromEntries(
            ['begin', 'activate', 'end', 'fail'].map((name) => [name, () => calls.push(name)]),
        );
        const send = (name, numberOfTouches) => {
            act(
                () =>
                    void getByGestureTestId('pad-gesture').handlers[name](
                        { numberOfTouches },
                        state,
                    ),
            );
            return calls.splice(0);
        };
        expect(
            [send('onTouchesDown', 1), send('onTouchesDown', 2), send('onTouchesUp', 1)].flat(),
        ).toEqual([]);
        expect(send('onTouchesUp', 0)).toEqual(['fail']);
        expect([send('onTouchesDown', 1), send('onTouchesCancelled', 1)].flat()).toEqual(['fail']);
    });

    it('gives a resting thumb only views that stay mounted through a routine', async () => {
        const app = await openApp();
        await press('open-routines');
        await press(screen.getByText('Groove Builder'));
        const [surface, pad] = [view('tap-surface'), view('tap-pad')];
        const expectSameTargets = () => {
            expect(touchTargets(view('tap-surface'))).toEqual(['tap-surface', 'tap-pad']);
            expect(view('tap-surface') === surface && view('tap-pad') === pad).toBe(true);
        };

        await app.reach(app.beatsMs()[0] - 500);
        expect(text('count-in')).toBe('1');
        expectSameTargets();
        await app.tapBeat(0, 10);
        expectSameTargets();
        await app.tapAlong(null);
        expect(text('routine-break')).toContain('Shuffle');
        expectSameTargets();
        await wait(3000);
        await app.tapBeat(0, -20);
        expect(text('tap-feedback')).toBe('GREAT −20 ms');
        expectSameTargets();
    });
});
