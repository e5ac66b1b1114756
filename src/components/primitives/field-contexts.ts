import { createContext } from 'react';

/** False in a modal until it is on screen. Android opens no keyboard for a field focused sooner. */
export const CanFocusContext = createContext(true);

/** A field tells the dialog around it that it is there, and whether it holds typed text. */
export const ReportFieldContext = createContext<(name: string, isEdited: boolean) => void>(
    () => undefined,
);
