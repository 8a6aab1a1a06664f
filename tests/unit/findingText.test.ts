import { countText, findingText, heldTempoText } from '@/components/RunReport/findingText';
import { scheduleBeats } from '@/core/schedule/schedule';
import { createFormat } from '@/i18n/format';
import { createTranslator } from '@/i18n/translator';

import { analysisOfTaps } from '../../bench/support/players';
import { CLASSIC } from '../helpers/runs';

const translator = createTranslator('en');
const i18n = { t: translator.t, format: createFormat(translator) };

const toldFirst = (setup, offsetOf) => {
    const taps = scheduleBeats(setup).notes.map((note) => note.timeMs + offsetOf(note));
    return findingText(i18n, setup, analysisOfTaps(setup, taps).findings[0]).split(':')[0];
};

it.each([
    ['clave', ({ position }) => position === 3, 'Beat 2 in bar 2'],
    ['bossa', ({ position }) => position === 0, 'Beat 1 in bar 1'],
    ['3+3/8:X,x,xx,X,x,x', ({ position }) => position === 3, 'The “and” of 3'],
    ['triplets', ({ subdivision }) => subdivision === 'let', 'The “let” of each beat'],
])('names the early note of %s', (patternId, isEarly, name) => {
    expect(toldFirst({ ...CLASSIC, patternId }, (note) => (isEarly(note) ? -70 : 0))).toBe(
        `${name} comes 70 ms earlier than the rest`,
    );
});

it('leaves the bar out where the run’s own bar is given beside it', () => {
    expect(countText(i18n, { ...CLASSIC, patternId: 'clave' }, 3)).toBe('Beat 2');
});

it('asks for more bars, not more taps, where every note of a short run was tapped', () => {
    expect(toldFirst({ ...CLASSIC, patternId: 'clave', bars: 2 }, () => 0)).toBe(
        'This run has too few notes to read your timing',
    );
});

it.each([
    [1, '97 BPM'],
    [2, '96.9 BPM'],
])('spells a tempo held over %i silent bars one way', (silentBars, spelling) => {
    const setup = { ...CLASSIC, silentBars };
    const finding = { kind: 'slowing', bpm: 96.9, ms: 80, isAlone: true };
    expect(heldTempoText(i18n, setup, 96.9)).toBe(spelling);
    expect(findingText(i18n, setup, finding)).toContain(`slowed to ${spelling}:`);
});
