import { mean } from '../utils/numbers';
import { runAccuracy, type Run } from '../runs/run';
import { difficultyOf, NOTICEABLY_HARDER } from './difficulty';
import { daysEnding, practiceOn, type DailyPractice, type PracticeLog } from './practice';

export const COMPARED_DAYS = 14;

export interface WeekFigures extends DailyPractice {
    /** The mean over the week's runs that were not deleted. */
    accuracyPct: number | null;
}

export interface WeekComparison {
    latest: WeekFigures;
    before: WeekFigures;
    /** How the latest week's runs differ, where that is enough to move accuracy. */
    material: 'harder' | 'easier' | null;
}

/** The last 7 days beside the 7 before. `runs` must hold every kept run of those days. */
export const compareWeeks = (
    log: PracticeLog,
    runs: readonly Run[],
    today: string,
): WeekComparison => {
    const runsOn = (days: string[]): Run[] => runs.filter(({ day }) => days.includes(day));
    const figuresOn = (days: string[]): WeekFigures => {
        const accuracies = runsOn(days).map(runAccuracy);
        return {
            ...practiceOn(log, days),
            accuracyPct: accuracies.length > 0 ? mean(accuracies) : null,
        };
    };
    const days = daysEnding(today, COMPARED_DAYS);
    const weeks = [days.slice(7), days.slice(0, 7)];
    const [latest, before] = weeks.map(figuresOn);
    const [now, then] = weeks.map((week) => mean(runsOn(week).map(difficultyOf)));
    const isChanged = Math.abs(now - then) >= NOTICEABLY_HARDER;
    return { latest, before, material: isChanged ? (now > then ? 'harder' : 'easier') : null };
};
