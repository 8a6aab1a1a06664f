import { mean } from '../utils/numbers';
import { runAccuracy, type Run } from '../runs/run';
import { daysEnding, practiceOn, type DailyPractice, type PracticeLog } from './practice';

export const COMPARED_DAYS = 14;

export interface WeekFigures extends DailyPractice {
    /** The mean over the week's runs that were not deleted. */
    accuracyPct: number | null;
}

/** The last 7 days beside the 7 before. `runs` must hold every kept run of those days. */
export const compareWeeks = (
    log: PracticeLog,
    runs: readonly Run[],
    today: string,
): { latest: WeekFigures; before: WeekFigures } => {
    const figuresOn = (days: string[]): WeekFigures => {
        const accuracies = runs.filter(({ day }) => days.includes(day)).map(runAccuracy);
        return {
            ...practiceOn(log, days),
            accuracyPct: accuracies.length > 0 ? mean(accuracies) : null,
        };
    };
    const days = daysEnding(today, COMPARED_DAYS);
    return { latest: figuresOn(days.slice(7)), before: figuresOn(days.slice(0, 7)) };
};
