export const SPEAKER = { id: 'speaker:phone', kind: 'speaker', label: '', reportedLatencyMs: null };
export const EARBUDS = {
    id: 'bluetooth:Buds',
    kind: 'bluetooth',
    label: 'Buds',
    reportedLatencyMs: null,
};

/** With a null route it is a system that cannot name its output. */
export const createFakeRoutes = (first = SPEAKER) => {
    const listeners = new Set();
    const routes = {
        current: first,
        read: () => routes.current,
        sampleRate: () => 48_000,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        switchTo: (route) => {
            routes.current = route;
            [...listeners].forEach((listener) => listener());
        },
    };
    return routes;
};
