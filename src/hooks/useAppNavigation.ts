import { useNavigation } from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RhythmText } from '@/core/patterns/rhythmText';
import type { RunSetup } from '@/core/schedule/setup';

import type { Run } from '@/core/runs/run';
import type { FinishedRun } from '@/state/progress';

// Parameters are plain data, since a browser's history keeps them.
// An interface would lack the index signature that React Navigation asks for.
export type StackParams = {
    Home: undefined;
    Play:
        | { setup: RunSetup; shadowCode?: string | null }
        | { routineId: string }
        | { practice: RunSetup[] };
    /** Without a setup of its own, it loops Home's. */
    Learn: { setup: RunSetup } | undefined;
    Results: FinishedRun;
    RunDetail: { run: Run; canDelete: boolean };
    /** Whether steadily late taps led here. */
    Calibration: { hasFoundDelay: boolean } | undefined;
    Settings: undefined;
    Stats: undefined;
    Challenge: undefined;
    Routines: undefined;
    /** A rhythm that is not among the player's own is offered for keeping. */
    RhythmEditor: { rhythmId?: RhythmText };
    RoutineEditor: { routineId?: string };
    /** The name and steps are those that were played, whatever has become of the routine. */
    RoutineSummary: { routineId: string; name: string; runs: Run[]; unplayed: RunSetup[] };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<StackParams> =>
    useNavigation<NativeStackNavigationProp<StackParams>>();
