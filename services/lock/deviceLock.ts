import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceLock, LockAnswer } from './types';

const ANSWERS: Partial<Record<LocalAuthenticationError, LockAnswer>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  timeout: 'cancelled',
  lockout: 'lockedOut',
  passcode_not_set: 'noPasscode',
  not_enrolled: 'noPasscode',
  not_available: 'noPasscode',
};

async function ask(promptMessage: string): Promise<LockAnswer> {
  const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
  if (result.success) return 'granted';
  const answer = ANSWERS[result.error] ?? 'unconfirmed';
  // Those errors also stand for a missing or broken sensor, which must not open the app.
  return answer === 'noPasscode' && (await getEnrolledLevelAsync()) !== SecurityLevel.NONE
    ? 'unconfirmed'
    : answer;
}

export const createDeviceLock = (prompt: string): DeviceLock | null => ({
  ask: () => ask(prompt).catch(() => 'unconfirmed'),
});
