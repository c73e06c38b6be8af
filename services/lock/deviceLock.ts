import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

import { privacy, withSystemPrompt } from '@/modules/device-privacy';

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

const untilActive = (): Promise<void> =>
  new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });

async function ask(promptMessage: string): Promise<LockAnswer> {
  // On Android a request from the background may never settle, and then every later one is refused.
  await untilActive();
  if (Platform.OS === 'android') await cancelAuthenticate();
  const result = await withSystemPrompt(() =>
    authenticateAsync({ promptMessage, requireConfirmation: false }),
  );
  if (result.success) return 'granted';
  const answer = ANSWERS[result.error] ?? 'unconfirmed';
  // Those errors also stand for a missing or broken sensor, which must not open the app.
  return answer === 'noPasscode' && (await getEnrolledLevelAsync()) !== SecurityLevel.NONE
    ? 'unconfirmed'
    : answer;
}

export const createDeviceLock = (prompt: string): DeviceLock | null => ({
  ask: () => ask(prompt).catch(() => 'unconfirmed'),
  dismissSystemSheets: () => void privacy?.dismissSystemSheets(),
});
