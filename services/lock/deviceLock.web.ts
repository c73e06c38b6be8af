/** A browser has no lock to offer. */
export const createDeviceLock = (): null => null;
