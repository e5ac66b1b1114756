const VIBRATION_MS = 80;

/** A browser allows it only once the page has been touched, and some not at all. */
export function vibrate(): void {
    if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(VIBRATION_MS);
}
