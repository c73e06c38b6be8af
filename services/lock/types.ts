/** `noPasscode`: the phone itself has no lock, so it can vouch for no one. */
export type LockAnswer = 'granted' | 'cancelled' | 'lockedOut' | 'unconfirmed' | 'noPasscode';

/** The phone's own biometrics or passcode. */
export interface DeviceLock {
  /** Takes the place of any request that is still open. Never rejects. */
  ask(): Promise<LockAnswer>;
  dismissSystemSheets(): void;
}
