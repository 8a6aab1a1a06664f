import { isBuiltIn, patternOf } from '../patterns/patterns';
import type { RunSetup } from '../schedule/setup';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Entitlement {
    pro: boolean;
    productId: ProductId | null;
    /** ISO time. Null for a lifetime purchase. */
    expiresAt: string | null;
    lastCheckedAt: string;
}

/** How long a plan runs before it renews. */
export const PLAN_MONTHS: Record<ProductId, number | null> = {
    monthly: 1,
    yearly: 12,
    lifetime: null,
};

export const noEntitlement = (now: Date): Entitlement => ({
    pro: false,
    productId: null,
    expiresAt: null,
    lastCheckedAt: now.toISOString(),
});

const endMsOf = (entitlement: Entitlement | null): number => {
    if (!entitlement?.pro) return -Infinity;
    return entitlement.expiresAt === null ? Infinity : Date.parse(entitlement.expiresAt);
};

/** The one that ends later, and `offered` if neither does. */
export const longerOf = (held: Entitlement | null, offered: Entitlement): Entitlement =>
    held && endMsOf(held) > endMsOf(offered) ? held : offered;

/** Whether a subscription's time has run out, and the store has not said what became of it. */
export const isOverdue = (entitlement: Entitlement | null, nowMs: number): boolean =>
    entitlement?.pro === true && endMsOf(entitlement) <= nowMs;

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** A store that answers ends Pro at expiry. Without an answer, its last one holds three days more. */
export const grantsPro = (entitlement: Entitlement | null, nowMs: number): boolean =>
    nowMs <= endMsOf(entitlement) + OFFLINE_GRACE_MS;

/** Anything that can be locked: a feature, a routine, or something played in a pattern. */
export type Lockable = 'editor' | 'fullStats' | { pro: boolean } | Pick<RunSetup, 'patternId'>;

/** A player's own rhythm is locked as routines are, though the same notes may play free from a code. */
export const asChoice = (choice: Pick<RunSetup, 'patternId'>): Lockable =>
    isBuiltIn(choice.patternId) ? choice : 'editor';

/** The one rule for what a free user cannot open. */
export const isLocked = (item: Lockable, hasPro: boolean): boolean => {
    if (hasPro) return false;
    if (typeof item === 'string') return true;
    return 'pro' in item ? item.pro : patternOf(item).pro;
};
