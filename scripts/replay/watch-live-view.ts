import type { Stores } from '@/stores';

/** Notes what the workout screen shows, until the run ends. The result fills in as it goes. */
export function watchLiveView(store: Stores['run']) {
    const liveIntervals = [{ fromMs: 0, shownAtMs: 0 }];
    const stopWatching = store.subscribe(({ view, phase }) => {
        if (!view || phase === 'saving') return stopWatching();
        const { fromMs } = view.interval;
        if (fromMs !== liveIntervals.at(-1)?.fromMs)
            liveIntervals.push({ fromMs, shownAtMs: view.activeMs });
    });
    return { liveIntervals };
}
