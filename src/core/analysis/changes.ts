import type { Advice } from './advice';
import { isHabit, isOutputFault, isSameFinding, isUnreadable, type Habit } from './findings';

export interface HabitChange {
    way: 'back' | 'gone';
    habit: Habit;
}

/** Whether the run tells of the player, and not of a wrong output or a mashed pad. */
export const isTelling = ({ findings }: Advice): boolean =>
    !findings.some((finding) => isUnreadable(finding) || isOutputFault(finding));

const shows = ({ findings }: Advice, habit: Habit): boolean =>
    findings.some((finding) => isSameFinding(finding, habit));

/** The largest habit that has come back since an older run, and the largest of the last run's that has gone. `earlier` is newest first. */
export const habitChanges = (latest: Advice, earlier: readonly Advice[]): HabitChange[] => {
    const [last, ...older] = earlier.filter(isTelling);
    if (!last || !isTelling(latest)) return [];
    const back = latest.findings
        .filter(isHabit)
        .find((habit) => !shows(last, habit) && older.some((advice) => shows(advice, habit)));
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
