/** A phone's Back reaches the navigator and modals by itself. See the web file. */
export function useBrowserBack(_instead: (() => void) | undefined): void {}
