import { patternOf } from '../patterns/patterns';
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

export const isLifetime = (entitlement: Entitlement | null): boolean =>
    entitlement?.pro === true && entitlement.expiresAt === null;

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** A store that answers ends Pro at expiry. Without an answer, its last one holds three days more. */
export const grantsPro = (entitlement: Entitlement | null, nowMs: number): boolean =>
    entitlement?.pro === true &&
    (entitlement.expiresAt === null ||
        nowMs <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS);

/** Anything that can be locked: a feature, a routine, or something played in a pattern. */
export type Lockable = 'editor' | 'fullStats' | { pro: boolean } | Pick<RunSetup, 'patternId'>;

/** The one rule for what a free user cannot open. */
export const isLocked = (item: Lockable, hasPro: boolean): boolean => {
    if (hasPro) return false;
    if (typeof item === 'string') return true;
    return 'pro' in item ? item.pro : patternOf(item).pro;
};
