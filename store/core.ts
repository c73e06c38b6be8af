import { createStore, type StoreApi } from 'zustand/vanilla';

import { activeAccounts, isValidAccount, isValidBalance, lineOf } from '@/domain/account';
import { dayOf } from '@/domain/day';
import { isMet, standingOf } from '@/domain/goal';
import type { Settings } from '@/domain/settings';
import type { SnapshotLine } from '@/domain/snapshot';
import { countAfter } from '@/domain/timeline';
import { inZone, LAUNCH_ZONE, type TimeZone, type ZonedDate } from '@/domain/zone';
import type { Billing } from '@/services/billing/types';
import type { Files } from '@/services/files/types';
import type { DeviceLock, LockAnswer } from '@/services/lock/types';
import type { Network } from '@/services/network';
import { applyChange, NOTHING_STORED } from '@/services/repository/applyChange';
import type { Change, OpenFailure, Repository, Salvage, Stored } from '@/services/repository/types';
import type { Scheduler } from '@/services/scheduler/types';
import type { OnProgress } from '@/utils/chunks';
import { logError } from '@/utils/log';
import { createQueue } from '@/utils/queue';

import { derive, type Derived } from './derived';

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

export interface AppState extends Stored, Derived {
  zone: TimeZone;
  status: 'opening' | 'ready' | OpenFailure;
  /** What can still be read, once the status is `damaged`. */
  salvage: Salvage | null;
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
 * in a backup. `noCopy` could not first keep a copy to go back to.
 */
export type Refusal = 'locked' | 'dateTaken' | 'invalid' | 'stale' | 'tooLarge' | 'noCopy';
export type Outcome = 'saved' | 'failed' | Refusal;

export interface Core {
  store: StoreApi<AppState>;
  services: Services;
  /** Sets state together with everything that follows from it and from the time. */
  update(patch?: Partial<AppState>): void;
  /** The lines of the two snapshots that are the last today. It reads only those that are not at hand. */
  readRecentLines(stored: Stored): Promise<Stored['recentLines']>;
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

/** Every way in passes this: a form, an import and a restore. */
const isValid = ({ accounts = [], snapshots = [] }: Change): boolean =>
  accounts.every(isValidAccount) && snapshots.every(({ lines }) => lines.every(isValidBalance));

/** A goal that is no longer met can be announced again. */
function withGoalRenewed(state: AppState, change: Change): Change {
  const settings = change.settings ?? state.settings;
  const { goal } = settings;
  if (!goal?.wasAnnounced || (change.clear && !change.settings)) return change;
  const lines = activeAccounts(applyChange(state, change).accounts).map(lineOf);
  return isMet(goal, standingOf(goal.type, lines, settings.liquidOverrides))
    ? change
    : { ...change, settings: { ...settings, goal: { ...goal, wasAnnounced: false } } };
}

export function createCore(services: Services): Core {
  const queue = createQueue();
  const store = createStore<AppState>(() => ({
    ...NOTHING_STORED,
    ...derive(NOTHING_STORED, inZone(services.clock(), LAUNCH_ZONE)),
    zone: LAUNCH_ZONE,
    status: 'opening',
    salvage: null,
    reminderStatus: null,
    notificationsDenied: false,
    reminderTapped: false,
    storeAnswers: 0,
    lock: 'open',
    lockAnswer: null,
  }));

  const now = (zone = store.getState().zone): ZonedDate => inZone(services.clock(), zone);

  const update: Core['update'] = (patch = {}) =>
    store.setState((state) => ({ ...patch, ...derive({ ...state, ...patch }, now(patch.zone), state) }));

  const readRecentLines: Core['readRecentLines'] = async ({ snapshots, recentLines: atHand }) => {
    const first = countAfter(snapshots, dayOf(now()));
    const ids = snapshots.slice(first, first + 2).map(({ id }) => id);
    if (ids.length === atHand.size && ids.every((id) => atHand.has(id))) return atHand;
    const recentLines = new Map<string, readonly SnapshotLine[]>();
    for (const id of ids) recentLines.set(id, atHand.get(id) ?? (await services.repository.lines(id)));
    return recentLines;
  };

  const write: Core['write'] = (build, onProgress) =>
    queue(async () => {
      onProgress?.(0);
      update();
      const built = await build(store.getState());
      if (typeof built === 'string') return built;
      if (!isValid(built)) return 'invalid';
      const change = withGoalRenewed(store.getState(), built);
      const recentLines = await readRecentLines(applyChange(store.getState(), change));
      if (Object.keys(change).length > 0) await services.repository.commit(change, onProgress);
      update({ ...applyChange(store.getState(), change), recentLines });
      return 'saved';
    }).catch((error: unknown) => {
      logError('A write failed', error);
      return 'failed';
    });

  return { store, services, update, readRecentLines, write };
}
