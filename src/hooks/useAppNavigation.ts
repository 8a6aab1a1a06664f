import { useNavigation } from '@react-navigation/native';
import type {
    NativeStackNavigationProp,
    NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RunSetup } from '@/core/setup';
import type { CustomRoutine, Routine } from '@/core/routines';
import type { Run } from '@/core/run';
import type { FinishedRun } from '@/state/progress';

// An interface would lack the index signature that React Navigation asks for.
export type StackParams = {
    Home: undefined;
    Play: { setup: RunSetup; shadowCode?: string | null } | { routine: Routine };
    Results: FinishedRun;
    RunDetail: { run: Run; canDelete: boolean };
    Calibration: undefined;
    Settings: undefined;
    Stats: undefined;
    Challenge: undefined;
    Routines: undefined;
    RoutineEditor: { routine?: CustomRoutine };
    RoutineSummary: { routine: Routine; runs: Run[] };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const useAppNavigation = (): NativeStackNavigationProp<StackParams> =>
    useNavigation<NativeStackNavigationProp<StackParams>>();
