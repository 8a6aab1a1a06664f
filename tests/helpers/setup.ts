import { jest } from '@jest/globals';
import * as fc from 'fast-check';

// React and the fake timers capture a stack for each element and timer, and Jest asks for 100 frames.
Error.stackTraceLimit = 6;

fc.configureGlobal({ seed: 20270106, numRuns: 150 });

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native views to find.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(), getStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageTag: 'en-US' }]) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
