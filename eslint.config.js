const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

// A layer may import its own row and the rows below it.
const LAYERS = [
    ['App.tsx', 'navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['state'],
    ['storage'],
    ['services'],
    ['theme', 'i18n'],
    ['core'],
];
const inSource = (name) => `./src/${name}`;
const zones = LAYERS.slice(1).map((layer, above) => ({
    target: layer.map(inSource),
    from: LAYERS.slice(0, above + 1)
        .flat()
        .map(inSource),
    message: 'Imports point down the layers in docs/architecture.md.',
}));

const message = 'Hermes, the JavaScript engine on phones, lacks this.';
const MISSING_INTL = [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
];

const VIEWS = 'View|ScrollView|Row|Column|Wrap|Card|Untouchable|Touchable|ScreenLayout';

module.exports = defineConfig([
    { ignores: ['dist', 'build', '.expo', 'ios', 'android', 'test-results'] },
    expo,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            'func-style': ['error', 'expression'],
            'react-hooks/exhaustive-deps': 'error',
        },
    },
    {
        files: ['index.ts', 'src/**/*.{ts,tsx}', 'bench/**/*.ts', 'scripts/**/*.ts'],
        extends: [typescript.configs.recommendedTypeChecked.filter((config) => !config.plugins)],
        languageOptions: {
            parserOptions: {
                project: ['tsconfig.json', 'tsconfig.tools.json'],
                tsconfigRootDir: __dirname,
            },
        },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            // react-native-svg marks x and y as old transforms even where they are a shape's own place.
            '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
            '@typescript-eslint/prefer-nullish-coalescing': 'error',
            '@typescript-eslint/switch-exhaustiveness-check': 'error',
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                { zones: [...zones, { target: './src', from: ['./tests', './bench'] }] },
            ],
            'no-restricted-globals': ['error', { name: 'crypto', message }],
            'no-restricted-properties': [
                'error',
                ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message })),
                { object: 'Object', property: 'groupBy', message },
                { property: 'toSorted', message },
            ],
            'react/jsx-no-literals': 'error',
        },
    },
    {
        files: ['src/{screens,components}/**/*.{ts,tsx}'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'MemberExpression[property.name="getState"]',
                    message: 'Read a store through its hook in src/hooks/useStores.ts.',
                },
                ...[
                    `:matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[raw=/^['"]/]`,
                    `JSXElement[openingElement.name.name=/^(${VIEWS})$/] > JSXExpressionContainer > :matches(TemplateLiteral, [callee.name="t"], [callee.object.name="format"])`,
                ].map((selector) => ({
                    selector,
                    message: 'Raw text crashes a phone. Put it in a Typography.',
                })),
            ],
        },
    },
    {
        files: ['src/core/**/*.ts'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: ['react*', 'expo*', '@expo/*', '@react*'],
                            message: 'The core is pure TypeScript.',
                        },
                    ],
                },
            ],
        },
    },
    { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    { files: ['tests/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
