/** `noPasscode`: the phone itself has no lock, so it can vouch for no one. */
export type LockAnswer = 'granted' | 'cancelled' | 'lockedOut' | 'unconfirmed' | 'noPasscode';

/** The phone's own biometrics or passcode. */
export interface DeviceLock {
  /** Never rejects. */
  ask(): Promise<LockAnswer>;
}
