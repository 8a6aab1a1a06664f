import { countsOf } from '@/core/patterns/counting';
import { patternOf } from '@/core/patterns/patterns';

it.each([
    ['classic', '1 · 2 · 3 · 4'],
    ['waltz', '1 · 2 · 3'],
    ['shuffle', '1 let · 2 let · (3) let · 4 let'],
    ['poly', '1 · 2 trip · 3 let · 4'],
    ['gallop', '1 and a · 2 and a · 3 and a · 4 and a'],
    ['5-4', '1 2 3 · 1 2'],
    ['7-4', '1 2 3 4 · 1 2 3'],
    ['5-8', '1 2 · 1 2 3'],
    ['6-8', '1 2 3 · 1 2 3'],
    ['7-8', '1 2 · 1 2 · 1 2 3'],
    ['9-8', '1 2 · 1 2 · 1 2 · 1 2 3'],
])('counts %s as "%s", with a count under every note', (patternId, spoken) => {
    const counts = countsOf(patternOf({ patternId }), 0);
    const words = counts.flatMap(({ says, isRest, group }, index) => [
        ...(index > 0 && group !== counts[index - 1].group ? ['·'] : []),
        isRest ? `(${says})` : says,
    ]);
    expect(words.join(' ')).toBe(spoken);
    expect(counts.filter(({ isRest }) => !isRest).map(({ quarters }) => quarters)).toEqual(
        patternOf({ patternId }).notes.map(({ quarters }) => quarters),
    );
});
