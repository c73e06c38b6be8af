import { createStore, type StoreApi } from 'zustand/vanilla';

import { accessFor, type Access } from '@/domain/access';
import { dayOf, type Day } from '@/domain/day';
import { hasFullAccess, type Entitlement } from '@/domain/entitlement';
import type { Settings } from '@/domain/settings';
import type { Billing } from '@/services/billing/types';
import type { Files } from '@/services/files/types';
import type { DeviceLock, LockAnswer } from '@/services/lock/types';
import type { Network } from '@/services/network';
import { applyChange, NOTHING_STORED } from '@/services/repository/applyChange';
import type { Change, OpenFailure, Repository, Stored } from '@/services/repository/types';
import type { Scheduler } from '@/services/scheduler/types';
import type { OnProgress } from '@/utils/chunks';
import { logError } from '@/utils/log';
import { createQueue } from '@/utils/queue';

export interface Services {
  repository: Repository;
  billing: Billing;
  scheduler: Scheduler;
  files: Files;
  /** Null where the platform has none. */
  lock: DeviceLock | null;
  network: Network;
  clock(): Date;
  /** The name of the zone that the device is in now. */
  timeZone(): string | null;
  newId(): string;
}

/** What the system is doing about reminders, as opposed to what the settings ask for. */
export type ReminderStatus = 'off' | 'active' | 'blocked' | 'failed';

export interface AppState extends Stored {
  status: 'opening' | 'ready' | OpenFailure;
  now: Date;
  today: Day;
  access: Access;
  /** Null until the first sync. */
  reminderStatus: ReminderStatus | null;
  /** The user's last request for permission was refused, and it has not been granted since. */
  notificationsDenied: boolean;
  /** A tap on a reminder that navigation has not answered yet. */
  reminderTapped: boolean;
  /** How many times the store has answered. A message that it cannot be reached ends with the next. */
  storeAnswers: number;
  /** `covered`: in the background, where the first frame on return must not show anything yet. */
  lock: 'open' | 'covered' | 'locked';
  /** How the last try to unlock ended. */
  lockAnswer: LockAnswer | null;
}

/**
 * `locked` needs Full Access. `dateTaken` would give a date two snapshots. `invalid` breaks a rule that the
 * form shows. `stale` was typed over something that has changed, or gone, since. `tooLarge` would not fit
 * in a backup.
 */
export type Refusal = 'locked' | 'dateTaken' | 'invalid' | 'stale' | 'tooLarge';
export type Outcome = 'saved' | 'failed' | Refusal;

export interface Core {
  store: StoreApi<AppState>;
  services: Services;
  /** Sets state together with everything that follows from the time. */
  update(patch?: Partial<AppState>): void;
  /**
   * The one way to change what is stored. Writes run in turn, each built from the state that the last one
   * left, and memory changes only after the commit.
   */
  write(
    build: (state: AppState) => Change | Refusal | Promise<Change | Refusal>,
    onProgress?: OnProgress,
  ): Promise<Outcome>;
}

/** Changes the settings that `patch` names. If it names none, nothing is written. */
export const saveSettings = (
  { write }: Core,
  patch: (state: AppState) => Partial<Settings>,
): Promise<Outcome> =>
  write((state) => {
    const changed = patch(state);
    return Object.keys(changed).length > 0 ? { settings: { ...state.settings, ...changed } } : {};
  });

const timeState = (now: Date, entitlement: Entitlement): Pick<AppState, 'now' | 'today' | 'access'> => ({
  now,
  today: dayOf(now),
  access: accessFor(hasFullAccess(entitlement, now)),
});

export function createCore(services: Services): Core {
  const queue = createQueue();
  const store = createStore<AppState>(() => ({
    ...NOTHING_STORED,
    ...timeState(services.clock(), NOTHING_STORED.entitlement),
    status: 'opening',
    reminderStatus: null,
    notificationsDenied: false,
    reminderTapped: false,
    storeAnswers: 0,
    lock: 'open',
    lockAnswer: null,
  }));

  const update: Core['update'] = (patch = {}) =>
    store.setState((state) => ({
      ...patch,
      ...timeState(services.clock(), patch.entitlement ?? state.entitlement),
    }));

  const write: Core['write'] = (build, onProgress) =>
    queue(async () => {
      onProgress?.(0);
      update();
      const change = await build(store.getState());
      if (typeof change === 'string') return change;
      if (Object.keys(change).length === 0) return 'saved';
      const recentLines = await services.repository.commit(change, onProgress);
      update(applyChange(store.getState(), change, recentLines));
      return 'saved';
    }).catch((error: unknown) => {
      logError('A write failed', error);
      return 'failed';
    });

  return { store, services, update, write };
}
