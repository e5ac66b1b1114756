/** `during` says in a few English words what the app was doing, such as "saving a run". */
export type ErrorListener = (during: string, error: unknown) => void;

let listener: ErrorListener | null = null;

/** The one place that errors go to. It is global so that every layer can reach it. */
export const logError: ErrorListener = (during, error) => listener?.(during, error);

export function sendErrorsTo(log: ErrorListener): void {
    listener = log;
}
