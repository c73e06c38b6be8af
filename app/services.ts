import { getRandomValues } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

import { nativeStore } from '@/modules/store-billing';
import { createStoreBilling } from '@/services/billing/storeBilling';
import type { Billing } from '@/services/billing/types';
import { deviceFiles } from '@/services/files/deviceFiles';
import { createDeviceLock } from '@/services/lock/deviceLock';
import { network } from '@/services/network';
import { createSqliteRepository } from '@/services/repository/sqliteRepository';
import { createSystemScheduler } from '@/services/scheduler/systemScheduler';
import type { Services } from '@/store/core';
import { i18n } from '@/utils/i18n';

const clock = (): Date => new Date();

/** The condition is settled when bundling, so a phone's release build does not contain the sandbox. */
function chooseBilling(): Billing {
  if (Platform.OS === 'web' || (__DEV__ && process.env.EXPO_PUBLIC_REAL_STORE !== '1')) {
    /* eslint-disable @typescript-eslint/no-require-imports -- an import would stay in the bundle */
    const { createSandboxBilling } =
      require('@/services/billing/sandboxBilling') as typeof import('@/services/billing/sandboxBilling');
    const { sandboxStorage } =
      require('@/services/billing/sandboxStorage') as typeof import('@/services/billing/sandboxStorage');
    /* eslint-enable @typescript-eslint/no-require-imports */
    return createSandboxBilling(sandboxStorage, clock);
  }
  return createStoreBilling(nativeStore, clock);
}

/** The only place that picks an implementation. */
export const createServices = (): Services => ({
  repository: createSqliteRepository(),
  billing: chooseBilling(),
  scheduler: createSystemScheduler({
    title: i18n.t('reminders.notification'),
    channelName: i18n.t('reminders.switch'),
  }),
  files: deviceFiles,
  lock: createDeviceLock(i18n.t('lock.prompt')),
  network,
  clock,
  timeZone: () => getCalendars()[0].timeZone,
  // Hermes has no global `crypto` for uuid to use.
  newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
});
