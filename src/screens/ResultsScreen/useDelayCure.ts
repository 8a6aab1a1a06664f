import { useState } from 'react';

import { analysisOf } from '@/core/analysis/analysis';
import { isOutputFault } from '@/core/analysis/findings';
import { fittingOutput } from '@/core/calibration/fittingOutput';
import { calibrationOf, pickedRoute, type PickedKind } from '@/core/calibration/latency';
import { hidesLead } from '@/core/calibration/lead';
import { rescored, type Run } from '@/core/runs/run';
import { useOutput } from '@/hooks/useOutput';
import { usePreference, useProfiles, useProgress } from '@/hooks/useStores';

/** Resolves to whether the run was replaced. */
type Accept = () => Promise<boolean>;

/** What to do about a run that was scored with the wrong delay. */
export type DelayCure = { hasFoundDelay: boolean } & (
    | { name: 'rescore'; delayMs: number; accept: Accept }
    | { name: 'switch'; kind: PickedKind; accept: Accept }
    | { name: 'calibrate' }
);

/** How late the run's taps were, if that is the output's doing. */
const faultOf = (run: Run): number | null => {
    const fault = analysisOf(run).findings.find(isOutputFault);
    if (!fault || !('ms' in fault)) return null;
    return fault.kind === 'delay' ? fault.ms : -fault.ms;
};

/** Null where the run's delay seems right. */
export const useDelayCure = (run: Run, onReplaced: (run: Run) => void): DelayCure | null => {
    const profiles = useProfiles((state) => state.items);
    const replace = useProgress((state) => state.replace);
    const [, pickOutput] = usePreference('pickedOutput');
    const { route, isPickedByHand } = useOutput();
    const delayOn = (routeId: string): number => calibrationOf(profiles, routeId, run.input) ?? 0;
    const playedOn = run.routeId ?? route.id;
    // The part of the latency that is the clock's own stays as it was.
    const [clockLatencyMs] = useState(() => run.latencyMsUsed - delayOn(playedOn));
    if (run.isClickHeard) return null;

    const usedMs = run.latencyMsUsed - clockLatencyMs;
    const scoreOn = async (routeId: string, kindToPick?: PickedKind): Promise<boolean> => {
        const again = {
            ...rescored(run, delayOn(routeId) - usedMs),
            routeId,
            isDriftRelative: hidesLead(profiles, routeId, run.input),
        };
        if (!(await replace(again))) return false;
        if (kindToPick) pickOutput(kindToPick);
        onReplaced(again);
        return true;
    };

    const faultMs = faultOf(run);
    const hasFoundDelay = faultMs !== null && faultMs > 0;
    // An output that is picked by hand may have been picked wrongly for the run.
    const routeId = isPickedByHand ? route.id : playedOn;
    const delayMs = delayOn(routeId);
    const extraMs = delayMs - usedMs;
    if (faultMs === null ? extraMs !== 0 : Math.abs(faultMs - extraMs) < Math.abs(faultMs))
        return { name: 'rescore', hasFoundDelay, delayMs, accept: () => scoreOn(routeId) };
    if (faultMs === null) return null;

    const kind = isPickedByHand ? fittingOutput(profiles, run.input, usedMs + faultMs) : null;
    return kind && delayOn(pickedRoute(kind).id) !== usedMs
        ? { name: 'switch', hasFoundDelay, kind, accept: () => scoreOn(pickedRoute(kind).id, kind) }
        : { name: 'calibrate', hasFoundDelay };
};
