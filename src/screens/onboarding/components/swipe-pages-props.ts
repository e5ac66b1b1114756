import type { ReactElement } from 'react';

export interface SwipePagesProps {
    /** The page to show. A swipe asks for another through `onTurn`. */
    index: number;
    onTurn: (index: number) => void;
    /** One for each page, with a key. */
    children: ReactElement[];
}
