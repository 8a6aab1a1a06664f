import { listedRhythms } from '@/core/patterns/ownRhythms';

import { openDevice } from '../helpers/backupDevice';

jest.mock('@/services/files/textFiles');

const [OLD, NEW] = ['2/4:X,-x', '2/4:X,xx'];
const rhythm = (id, name, day, state = 'listed') => ({
    id,
    name,
    state,
    updatedAt: `2027-01-0${day}T00:00:00.000Z`,
});
const deviceWith = async (rhythms) => {
    const device = await openDevice();
    for (const one of rhythms) await device.rhythms.getState().update(one.id, () => one);
    return device;
};
const listedOn = (device) =>
    listedRhythms(device.rhythms.getState().items).map(({ id, name }) => `${name} ${id}`);

it.each([
    ['a new rhythm', [], [rhythm(OLD, 'Клаве 🥁', 1)], [`Клаве 🥁 ${OLD}`]],
    ['one deleted here', [rhythm(OLD, 'A', 2, 'deleted')], [rhythm(OLD, 'A', 1)], [`A ${OLD}`]],
    ['one deleted there', [rhythm(OLD, 'A', 1)], [rhythm(OLD, 'A', 2, 'deleted')], [`A ${OLD}`]],
    ['a later name', [rhythm(OLD, 'A', 1)], [rhythm(OLD, 'B', 2)], [`B ${OLD}`]],
    ['an earlier name', [rhythm(OLD, 'B', 2)], [rhythm(OLD, 'A', 1)], [`B ${OLD}`]],
    [
        'an edit',
        [rhythm(OLD, 'A', 1)],
        [rhythm(OLD, 'A', 2, 'replaced'), rhythm(NEW, 'A', 2)],
        [`A ${NEW}`],
    ],
    [
        'an edit of one renamed here',
        [rhythm(OLD, 'Mine', 2)],
        [rhythm(OLD, 'A', 3, 'replaced'), rhythm(NEW, 'A', 3)],
        [`A ${NEW}`, `Mine ${OLD}`],
    ],
    [
        'an edit that was deleted',
        [rhythm(OLD, 'A', 1)],
        [rhythm(OLD, 'A', 2, 'replaced'), rhythm(NEW, 'A', 3, 'deleted')],
        [`A ${OLD}`],
    ],
    [
        'what has been edited here',
        [rhythm(OLD, 'A', 2, 'replaced'), rhythm(NEW, 'A', 2)],
        [rhythm(OLD, 'A', 1)],
        [`A ${NEW}`],
    ],
])(
    'a backup with %s leaves the right rhythms, and adds nothing a second time',
    async (_, ours, theirs, listed) => {
        const device = await deviceWith(ours);
        const file = await (await deviceWith(theirs)).exportText();
        await device.importText(file);
        expect([listedOn(device), await device.importText(file)]).toEqual([listed, 'nothingNew']);
    },
);

it('leaves out a rhythm whose text is damaged, and imports the rest', async () => {
    const file = await (await deviceWith([rhythm(OLD, 'A', 1), rhythm(NEW, 'B', 1)])).exportText();
    const device = await openDevice();
    await device.importText(file.replace(OLD, '2/4:X,?'));
    expect(listedOn(device)).toEqual([`B ${NEW}`]);
});
