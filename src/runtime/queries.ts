import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '@/model/log-error';
import type { Stores } from '@/stores';

/** React Query's client. A query is fresh until `refreshQueries` says that stored runs changed. */
export function createQueries(app: Stores['app']) {
    const queries = new QueryClient({
        defaultOptions: {
            queries: { staleTime: Infinity, retry: false, networkMode: 'always' },
            mutations: { networkMode: 'always' },
        },
        queryCache: new QueryCache({
            // The rest of a key can hold a run's id or date.
            onError: (error, { queryKey }) => logError(`reading ${String(queryKey[0])}`, error),
        }),
        mutationCache: new MutationCache({
            onError: (error) => logError('saving a change', error),
        }),
    });

    // Nothing may render in the background, so a refresh waits there for the app's return.
    let isOutdated = false;
    function refreshQueries(): void {
        isOutdated = !app.getState().isInForeground;
        if (!isOutdated) void queries.invalidateQueries();
    }
    app.subscribe(() => isOutdated && refreshQueries());

    return { queries, refreshQueries };
}
