import { DARK, LIGHT } from '@/theme/palettes';

const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
        const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return (
            total +
            weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
        );
    }, 0);
const contrast = (...colours) => {
    const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
};

const TEXT = [
    'text',
    'secondary',
    'accent',
    'danger',
    'perfect',
    'great',
    'good',
    'okay',
    'miss',
    'stray',
];

it.each([LIGHT, DARK])('meets WCAG AA (dark: $isDark)', (palette) => {
    const pairs = [
        ...['ground', 'card'].flatMap((ground) => [
            ...TEXT.map((tone) => [tone, ground, 4.5]),
            ['outline', ground, 3],
            ['shadow', ground, 3],
        ]),
        ['ink', 'sand', 4.5],
        ['ink', 'sandStrong', 4.5],
        ['text', 'hairline', 4.5],
        ['danger', 'hairline', 4.5],
    ];
    expect(pairs.filter(([a, b, least]) => contrast(palette[a], palette[b]) < least)).toEqual([]);
});
