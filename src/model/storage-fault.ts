/** Why runs could not be read or written, in terms that the runner can act on. */
export type StorageFault = 'full' | 'damaged' | 'newer' | 'inUse' | 'other';
