import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { range, sum } from '../utils/numbers';

export interface DailyPractice {
    runs: number;
    durationMs: number;
}

/** Practice by local date, YYYY-MM-DD. Deleting a run does not take it out. */
export type PracticeLog = Record<string, DailyPractice>;

export const localDay = (time: Date | number): string => lightFormat(time, 'yyyy-MM-dd');

export const dateOfDay = (day: string): Date => parseISO(day);

/** Steps by calendar dates, so a 23- or 25-hour day is one day like any other. */
const shiftDay = (day: string, days: number): string => localDay(addDays(dateOfDay(day), days));

/** `count` dates in order, ending on `last`. */
export const daysEnding = (last: string, count: number): string[] =>
    range(count).map((index) => shiftDay(last, index + 1 - count));

/** A date as a count of days. A bare date parses as UTC, where every day has 24 hours. */
const dayNumber = (day: string): number => Date.parse(day) / 86_400_000;

export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from);

const practisedDays = (log: PracticeLog): Set<number> => new Set(Object.keys(log).map(dayNumber));

const streakEnding = (days: Set<number>, last: number): number => {
    let length = 0;
    while (days.has(last - length)) length++;
    return length;
};

/** Dates after today, left by travel or a changed clock, count once they are reached again. */
export const currentStreak = (log: PracticeLog, today: string): number => {
    const days = practisedDays(log);
    return streakEnding(days, dayNumber(today)) || streakEnding(days, dayNumber(today) - 1);
};

export const longestStreak = (log: PracticeLog): number => {
    const days = practisedDays(log);
    return Math.max(
        0,
        ...[...days].map((day) => (days.has(day + 1) ? 0 : streakEnding(days, day))),
    );
};

/** The practice on the given dates, or on all of them. */
export const practiceOn = (
    log: PracticeLog,
    days: readonly string[] = Object.keys(log),
): DailyPractice => {
    const practised = days.filter((day) => day in log).map((day) => log[day]);
    return {
        runs: sum(practised.map(({ runs }) => runs)),
        durationMs: sum(practised.map(({ durationMs }) => durationMs)),
    };
};
