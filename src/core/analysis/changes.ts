import type { Analysis } from './analysis';
import { isHabit, isSameFinding, type Habit } from './findings';

export interface HabitChange {
    way: 'back' | 'gone';
    habit: Habit;
}

const shows = ({ findings }: Analysis, habit: Habit): boolean =>
    findings.some((finding) => isSameFinding(finding, habit));

/** The largest habit that has come back since an older run, and the largest of the last run's that has gone. `earlier` is newest first. */
export const habitChanges = (latest: Analysis, earlier: readonly Analysis[]): HabitChange[] => {
    const [last, ...older] = earlier.filter(({ reflectsPlayer }) => reflectsPlayer);
    if (!last || !latest.reflectsPlayer) return [];
    const back = latest.findings
        .filter(isHabit)
        .find((habit) => !shows(last, habit) && older.some((analysis) => shows(analysis, habit)));
    // A habit of the silent bars cannot show in a run that has none.
    const gone = last.findings
        .filter(isHabit)
        .find(
            (habit) =>
                !shows(latest, habit) &&
                !('isAlone' in habit && habit.isAlone && !latest.innerClock),
        );
    return [
        ...(back ? [{ way: 'back', habit: back } as const] : []),
        ...(gone ? [{ way: 'gone', habit: gone } as const] : []),
    ];
};
