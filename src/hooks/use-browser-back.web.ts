import { useEffect } from 'react';

/**
 * While `instead` is given, the browser's Back calls it and the page stays. The navigator cannot
 * do this: it hears of that Back only once it has happened.
 */
export function useBrowserBack(instead: (() => void) | undefined): void {
    useEffect(() => {
        if (!instead || !('navigation' in window)) return;
        const hold = (event: NavigateEvent) => {
            if (event.navigationType !== 'traverse' || !event.userInitiated) return;
            event.preventDefault();
            if (event.defaultPrevented) instead();
        };
        navigation.addEventListener('navigate', hold);
        return () => navigation.removeEventListener('navigate', hold);
    }, [instead]);
}
