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
    transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    // A screen test plays whole runs, and the first in a file also compiles the app.
    testTimeout: 180_000,
};
