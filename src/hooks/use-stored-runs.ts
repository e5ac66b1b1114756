import {
    infiniteQueryOptions,
    keepPreviousData,
    useInfiniteQuery,
    useQuery,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ListedRun } from '@/db/run-reads';
import { runtime } from '@/runtime';
import { runsInNoBackupQuery } from './use-backup';
import { useSetting } from './use-stores';
import { useToday } from './use-today';

const RECENT_COUNT = 5;
const PAGE_SIZE = 20;
const { library } = runtime;

// A list that lies under another screen is not subscribed, and reads afresh when it is uncovered.

/** The weeks up to this one, oldest first. */
export function useWeeks(count: number) {
    const today = useToday();
    const withDemo = useSetting((settings) => settings.demoMode);
    return useQuery({
        queryKey: ['weeks', today, count, withDemo],
        queryFn: () => library.weeks(today, count, withDemo),
        placeholderData: keepPreviousData,
        subscribed: useIsFocused(),
    });
}

export function useRecentRuns() {
    return useQuery({
        queryKey: ['recent'],
        queryFn: () => library.page(RECENT_COUNT, null),
        subscribed: useIsFocused(),
    });
}

const allRunsQuery = infiniteQueryOptions({
    queryKey: ['history'],
    queryFn: ({ pageParam }) => library.page(PAGE_SIZE, pageParam),
    initialPageParam: null as ListedRun | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
});

export function useAllRuns() {
    return useInfiniteQuery({
        ...allRunsQuery,
        select: ({ pages }) => pages.flat(),
        subscribed: useIsFocused(),
    });
}

/** Reads History's first rows ahead, so that its tab opens with them. */
export function prefetchHistory(): void {
    void runtime.queries.prefetchInfiniteQuery(allRunsQuery);
    void runtime.queries.prefetchQuery(runsInNoBackupQuery);
}

const savedRunQuery = (id: string) => ({ queryKey: ['run', id], queryFn: () => library.peek(id) });

/** Starts the read now, so that it is done by the time that the summary has opened. */
export function prefetchSavedRun(id: string): void {
    void runtime.queries.prefetchQuery(savedRunQuery(id));
}

/** Its totals come first. If its analysis has to be built, that starts once they are on screen. */
export function useSavedRun(id: string) {
    const run = useQuery(savedRunQuery(id));
    const { data, error, refetch, isPending } = run;
    const isStale = data?.analysis === null;
    const [triedId, setTriedId] = useState<string | null>(null);
    useEffect(() => {
        if (!isStale) return;
        const frame = requestAnimationFrame(() => {
            void library.rebuildStale([id]).then(async (isRebuilt) => {
                // The background may have got there first.
                if (!isRebuilt && !(await refetch()).data?.analysis) setTriedId(id);
            });
        });
        return () => cancelAnimationFrame(frame);
    }, [id, isStale, refetch]);
    return { data, error, refetch, isPending, hasAnalysisFailed: isStale && triedId === id };
}
