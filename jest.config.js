const { transform } = require('jest-expo/jest-preset');

/** They hold no Flow, and no worklet that runs in a test. */
const PLAIN_LIBRARIES = [
    'react-native-(reanimated|paper|svg|screens|gesture-handler|safe-area-context)',
    '@react-navigation',
];

const ESBUILD = '<rootDir>/tests/helpers/esbuildTransformer.js';

module.exports = {
    preset: 'jest-expo',
    roots: ['<rootDir>/tests/unit', '<rootDir>/tests/integration'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/helpers/setup.ts'],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        // Its source, as phones get it. The CommonJS build's worklets capture all of React Native.
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    },
    transform: {
        [`/node_modules/(${PLAIN_LIBRARIES.join('|')})/(?!.*(jestSetup|/jest/)).*\\.[jt]sx?$`]:
            ESBUILD,
        // The layers below the components hold no worklets either.
        '^(?!.*node_modules).*/src/(core|i18n|storage|state|hooks|theme)/.*\\.ts$': ESBUILD,
        ...transform,
    },
    transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    // Looking a global up is slow in Jest's sandbox, and the simulations look this one up all the time.
    sandboxInjectedGlobals: ['Math'],
    maxWorkers: '100%',
    testSequencer: '<rootDir>/tests/helpers/sequencer.js',
    // A screen test plays whole runs, and the first in a file also compiles the app.
    testTimeout: 180_000,
};
