import { isLocked } from '@/core/pro/access';
import { PATTERN_IDS, patternOf, readPatternId } from '@/core/patterns/patterns';
import { asSounded } from '@/core/schedule/clickOptions';
import { looped } from '@/core/schedule/loop';
import { clicksOf, scheduleBeats } from '@/core/schedule/schedule';

const FRACTIONS = { beat: '', e: '¼', trip: '⅓', and: '½', let: '⅔', a: '¾' };

/** The meter, then each note's count, with > before an accent and | between bars. */
const counted = (patternId) => {
    const { meterNum, meterDen, notes } = patternOf({ patternId });
    const words = notes.flatMap(({ bar, count, subdivision, isAccent }, index) => [
        ...(bar > notes[index - 1]?.bar ? ['|'] : []),
        `${isAccent ? '>' : ''}${count}${FRACTIONS[subdivision]}`,
    ]);
    return `${meterNum}/${meterDen} ${words.join(' ')}`;
};

it('the patterns have the positions and accents that share codes rely on', () => {
    expect(Object.fromEntries(PATTERN_IDS.map((id) => [id, counted(id)]))).toMatchObject({
        classic: '4/4 >1 2 3 4',
        waltz: '3/4 >1 2 3',
        shuffle: '4/4 >1 1⅔ 2 >2⅔ 3⅔ 4 4⅔',
        poly: '4/4 >1 2 >2⅓ 3 >3⅔ 4',
        gallop: '4/4 >1 1½ 1¾ >2 2½ 2¾ >3 3½ 3¾ >4 4½ 4¾',
        '5-4': '5/4 >1 2 3 >4 5',
        '7-4': '7/4 >1 2 3 4 >5 6 7',
        '5-8': '5/8 >1 2 >3 4 5',
        '6-8': '6/8 >1 2 3 >4 5 6',
        '7-8': '7/8 >1 2 >3 4 >5 6 7',
        '9-8': '9/8 >1 2 >3 4 >5 6 >7 8 9',
        eighths: '4/4 >1 1½ >2 2½ >3 3½ >4 4½',
        offbeats: '4/4 1½ 2½ 3½ 4½',
        triplets: '4/4 >1 1⅓ 1⅔ >2 2⅓ 2⅔ >3 3⅓ 3⅔ >4 4⅓ 4⅔',
        sixteenths: '4/4 >1 1¼ 1½ 1¾ >2 2¼ 2½ 2¾ >3 3¼ 3½ 3¾ >4 4¼ 4½ 4¾',
        swing: '4/4 1 >2 2⅔ 3 >4 4⅔',
        tresillo: '4/4 >1 2½ 4',
        clave: '4/4 >1 2½ 4 | 2 3',
        bossa: '4/4 >1 2½ 4 | 2 3½',
        salsa: '4/4 >1 2 3',
        'cha-cha': '4/4 >1 2 3 4 4½',
    });
});

it.each([40, 97, 240])('loops a three-bar rhythm at %i BPM in whole rounds and phrases', (bpm) => {
    const setup = { patternId: '7/4:x,x,x,x,x,x,x|-,x,x,x,x,x,x|X,x,x,x,x,x,x', bpm, bars: 8 };
    const { bars } = looped(setup, 590_000);
    expect([bars % 3, bars % 4, (bars * 7 * 60) / bpm < 590]).toEqual([0, 0, true]);
});

describe('the pulse tick', () => {
    const ticks = (setup) =>
        clicksOf(scheduleBeats({ bpm: 60, bars: 2, ...setup }))
            .filter(({ accent }) => accent === 'tick')
            .map(({ timeMs }) => timeMs / 1000);

    it.each([
        [{ patternId: 'offbeats' }, [0, 1, 2, 3, 4, 5, 6, 7]],
        [{ patternId: 'clave' }, [1, 2, 4, 7]],
        [{ patternId: 'salsa' }, [3, 7]],
        [{ patternId: '2+2+3/8:X,x,-,x,-,x,x', bars: 1 }, [1, 2]],
        [{ patternId: 'salsa', bars: 4, silentBars: 3 }, [3]],
        [{ patternId: 'eighths' }, []],
        [{ patternId: 'shuffle' }, []],
        [{ patternId: 'offbeats', clickOn: 'bar' }, []],
    ])('of %j sounds on the quarters %j', (setup, quarters) => {
        expect(ticks(setup)).toEqual(quarters);
    });

    it('sets the default apart from an option that clicks the same notes', () => {
        const setup = { patternId: '4/4:-,x,-,x', bpm: 100, bars: 4, clickOn: 'backbeat' };
        expect(asSounded(setup)).toEqual(setup);
    });
});

describe('a rhythm’s text', () => {
    it.each([
        ['2+2+3/8:X,-,X,-,X,xx,x', '2+2+3/8:X,-,X,-,X,xx,x'],
        ['2/4:x-x-,X--', '2/4:xx,X'],
        ['3/4:--x-,----,-x-', '3/4:-x,-,-x-'],
        ['2/4:x,x|x-,x|x,x', '2/4:x,x'],
        ['2/4:x,x|-,x|x,x|-,x', '2/4:x,x|-,x'],
        ['2/4:x,x|-,-|x,x', '2/4:x,x|-,-|x,x'],
        ['4/4:X,-x,-,x|-,x,x,-', 'clave'],
        ['4/4:X---,x,x,x|X,x,x,x', 'classic'],
        ['5/4:X,x,x,X,x', '5-4'],
        ['2+2+3/8:X,x,X,x,X,x,x', '7-8'],
        ['3+2+2/8:X,x,X,x,X,x,x', '3+2+2/8:X,x,X,x,X,x,x'],
    ])('%s is spelled %s', (text, id) => {
        expect(readPatternId(text)).toBe(id);
    });

    it.each([
        '',
        'constructor',
        '1/4:x',
        '8/4:x,x,x,x,x,x,x,x',
        '2+2/4:x,x,x,x',
        '2/8:x,x',
        '6/8:x,x,x,x,x,x',
        '3+3+3+2+2/8:x,x,x,x,x,x,x,x,x,x,x,x,x',
        '3/8:xxx,x,x',
        '2/4:xxxxx,x',
        '2/4:x,',
        '2/4:x,x,x',
        '2/4:x,o',
        '2/4:-,-|x,x',
        '2/4:x,x|x,-|-,x|X,x|x,X',
    ])('%j names no pattern', (text) => {
        expect(readPatternId(text)).toBeNull();
    });

    it.each([
        ['2/4:x,-x', false],
        ['3/4:x,-x,x', false],
        ['4/4:x,-x,x,x', false],
        ['5/4:x,-x,x,x,x', true],
        ['3/8:x,-,x', true],
    ])('%s needs Pro to be played: %s', (patternId, needsPro) => {
        expect(isLocked({ patternId }, false)).toBe(needsPro);
    });
});
