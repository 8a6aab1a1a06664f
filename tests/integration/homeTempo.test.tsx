import { fireEvent } from '@testing-library/react-native';

import { isShown, openApp, press, text, type, view, wait } from '../helpers/app';

const submit = async (typed) => {
    type('tempo-input', typed);
    fireEvent(view('tempo-input'), 'submitEditing');
    await wait();
};

it('takes a tapped tempo, a typed one and a run length, and starts with them', async () => {
    const app = await openApp();
    for (let tap = 0; tap < 4; tap++) {
        await press('tempo-tap');
        await wait(750);
    }
    expect(text('tempo-value')).toBe('80');

    await press('tempo-type');
    await submit(' ♩ = 132 ');
    expect(text('tempo-value')).toBe('132');

    // Start is pressed with the keyboard still open.
    await press('home-bars-16', 'tempo-type');
    type('tempo-input', '150');
    await press('start-run');
    expect([app.beatsMs().length, app.beatsMs()[1] - app.beatsMs()[0]]).toEqual([64, 400]);
});

it('says why a text is no tempo, and keeps both the text and the old tempo', async () => {
    await openApp({ preferences: { bpm: 90 } });
    await press('tempo-type');
    type('tempo-input', '45');
    await submit('450');
    expect([text('tempo-error'), view('tempo-input').props.value]).toEqual([
        'The tempo goes from 40 to 240 BPM.',
        '450',
    ]);
    await submit('allegro');
    expect(text('tempo-error')).toBe('Enter one number, such as 120.');

    await press('tempo-up');
    expect([text('tempo-value'), isShown('tempo-error')]).toEqual(['91', false]);
});
