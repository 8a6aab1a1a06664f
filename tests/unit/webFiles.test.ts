import { offerJsonFile } from '@/services/files/textFiles.web';

jest.mock('expo-document-picker', () => ({}));

const click = jest.fn();
const inBrowser = (navigator) => {
    click.mockClear();
    Object.defineProperty(globalThis, 'navigator', { value: navigator, configurable: true });
    Object.assign(globalThis, {
        document: { createElement: () => ({ click }) },
        File: require('node:buffer').File,
    });
    Object.assign(URL, { createObjectURL: () => 'blob:backup', revokeObjectURL: () => {} });
};
const refusal = (name) => () => Promise.reject(Object.assign(new Error(name), { name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
    ['taken', () => Promise.resolve()],
    ['cancelled', refusal('AbortError')],
    ['needsPress', refusal('NotAllowedError')],
])(
    'opens the share sheet in an app on the Home Screen of iOS, and tells of a file that is %s',
    async (offer, answer) => {
        const share = jest.fn(answer);
        inBrowser({ standalone: true, canShare: () => true, share });
        expect(await offerJsonFile('backup.json', '{}')).toBe(offer);
        const [file] = share.mock.lastCall[0].files;
        expect([file.name, file.type, file.size, click.mock.calls]).toEqual([
            'backup.json',
            'application/json',
            2,
            [],
        ]);
    },
);

it.each([
    ['a tab', { standalone: false, canShare: () => true }],
    ['an app that cannot share files', { standalone: true }],
])('downloads the file in %s', async (_, navigator) => {
    inBrowser(navigator);
    expect(await offerJsonFile('backup.json', '{}')).toBe('taken');
    expect(click).toHaveBeenCalledTimes(1);
});
