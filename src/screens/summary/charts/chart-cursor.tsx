import { createContext, use, useState, type ReactNode } from 'react';

const MomentContext = createContext<number | null>(null);
const MoveContext = createContext<((atMs: number | null) => void) | undefined>(undefined);

/** Touching one chart reads that moment off all of them, and renders nothing else. */
export function ChartCursorProvider({ children }: { children: ReactNode }) {
    const [atMs, move] = useState<number | null>(null);
    return (
        <MoveContext value={move}>
            <MomentContext value={atMs}>{children}</MomentContext>
        </MoveContext>
    );
}

/** The active time under the finger, or null. */
export const useCursor = () => use(MomentContext);
export const useMoveCursor = () => use(MoveContext);
