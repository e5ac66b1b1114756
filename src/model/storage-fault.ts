/**
 * Why runs could not be read or written, in terms that the runner can act on. A `bug` is the app's
 * own, so trying again would not help.
 */
export type StorageFault = 'full' | 'damaged' | 'newer' | 'inUse' | 'other' | 'bug';
