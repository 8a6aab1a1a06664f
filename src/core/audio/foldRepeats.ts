/** A pair that comes less often than this costs more to join than it saves. */
const FEWEST_REPEATS = 8;
/** More than there can be distinct parts, so that one number names a pair. */
const PAIR_BASE = 2 ** 15;

/**
 * The same parts in the same order, as a much shorter list: the commonest pair of neighbours is joined
 * into one part, again and again. Ten minutes of a pattern fold from thousands of parts to dozens.
 */
export const foldRepeats = <Part>(
    parts: readonly Part[],
    join: (first: Part, second: Part) => Part,
): Part[] => {
    const distinct = [...new Set(parts)];
    const idOf = new Map(distinct.map((part, id) => [part, id]));
    const ids = parts.map((part) => idOf.get(part) ?? 0);

    while (distinct.length < PAIR_BASE) {
        const counts = new Map<number, number>();
        let commonest = { pair: 0, count: 0 };
        for (let at = 1; at < ids.length; at++) {
            const pair = ids[at - 1] * PAIR_BASE + ids[at];
            const count = (counts.get(pair) ?? 0) + 1;
            counts.set(pair, count);
            if (count > commonest.count) commonest = { pair, count };
        }
        if (commonest.count < FEWEST_REPEATS) break;

        const [first, second] = [
            Math.floor(commonest.pair / PAIR_BASE),
            commonest.pair % PAIR_BASE,
        ];
        const joined = distinct.push(join(distinct[first], distinct[second])) - 1;
        let kept = 0;
        for (let at = 0; at < ids.length; at++) {
            const isPair = ids[at] === first && ids[at + 1] === second;
            ids[kept++] = isPair ? joined : ids[at];
            if (isPair) at++;
        }
        ids.length = kept;
    }
    return ids.map((id) => distinct[id]);
};
