import type { StoreApi } from 'zustand/vanilla';

import type { Day } from '@/domain/day';
import type { AccountSpans } from '@/domain/movement';
import { LAUNCH_ZONE, zoneNamed } from '@/domain/zone';
import type { Billing } from '@/services/billing/types';
import type { Files } from '@/services/files/types';
import { OpenError, type Repository } from '@/services/repository/types';
import type { Scheduler } from '@/services/scheduler/types';
import { logError } from '@/utils/log';

import { accountActions, type AccountActions } from './accountActions';
import { billingActions, type BillingActions } from './billingActions';
import { createCore, type AppState, type Services } from './core';
import { lookForDamage } from './damage';
import { dataActions, type DataActions } from './dataActions';
import { goalActions, type GoalActions } from './goalActions';
import { importActions, type ImportActions } from './importActions';
import { tidyCopies } from './keptCopy';
import { privacyActions, type PrivacyActions } from './privacyActions';
import { reminderActions, type ReminderActions } from './reminderActions';
import { awaitedReminder, visibleSince } from './selectors';
import { snapshotActions, type SnapshotActions } from './snapshotActions';
import { createUndo, type Undo } from './undo';

export interface Actions
  extends
    AccountActions,
    SnapshotActions,
    ReminderActions,
    BillingActions,
    DataActions,
    GoalActions,
    ImportActions,
    PrivacyActions,
    Pick<Undo, 'undo'> {
  /** Reads what launch needs. May be tried again after a failure. */
  open(): Promise<void>;
  /** The quick check for damage, which follows launch. */
  checkIntegrity(): Promise<void>;
  /** The thorough one: after a crash, or `isKnownDamaged` on the user's word. */
  lookForDamage(isKnownDamaged?: boolean): Promise<void>;
  /** Catches up with the clock, the system and the store: after launch and on each return to the foreground. */
  resume(): Promise<void>;
  /** Moves the time on. */
  tick(): void;
  /** Follows reminder taps and the store's news until the returned function is called. */
  listen(): () => void;

  // These read on demand. They give amounts only up to today, and as far back as the tier may see.
  loadKindHistory: Repository['kindHistory'];
  loadAccountHistory(accountId: string): ReturnType<Repository['accountHistory']>;
  loadAccountSpans(accountIds: readonly string[]): Promise<AccountSpans>;
}

export interface App {
  store: StoreApi<AppState>;
  actions: Actions;
  /** What screens may know about the platform's services. */
  platform: {
    billing: Pick<Billing, 'isSandbox' | 'manageUrl'>;
    scheduler: Pick<Scheduler, 'limit'>;
    files: Pick<Files, 'share' | 'print'>;
    lock: Services['lock'];
  };
}

const ignore = (): void => undefined;
const logCheckFailure = (error: unknown): void => logError('The database could not be checked', error);

export function createApp(services: Services): App {
  const core = createCore(services);
  const { store, update } = core;
  const { repository } = services;
  const reminders = reminderActions(core);
  const billing = billingActions(core);
  const privacy = privacyActions(core);
  const undo = createUndo(core);

  let launchZoneName: string | null = null;
  let lastZoneName: string | null = null;

  /** Gives whether the device has changed zone. */
  function catchUpWithClock(): boolean {
    const name = services.timeZone();
    const hasMoved = name !== (lastZoneName ?? name);
    lastZoneName = name;
    launchZoneName ??= name;
    update(hasMoved ? { zone: name && name !== launchZoneName ? zoneNamed(name) : LAUNCH_ZONE } : {});
    return hasMoved;
  }

  /** Whatever changed, and however, the system is brought into step with it. */
  function followState(state: AppState, before: AppState): void {
    const isHistoryNew =
      state.timeline !== before.timeline || state.settings.onboarded !== before.settings.onboarded;
    // Like any write, this also reads the lines of a snapshot that the passing days have made the last.
    if (isHistoryNew || state.entitlement.willRenew !== before.entitlement.willRenew)
      void reminders.syncReminders();
    if (
      (isHistoryNew || state.settings.reminderRecord !== before.settings.reminderRecord) &&
      !awaitedReminder(state)
    )
      services.scheduler.dismissDelivered().catch(ignore);
  }

  async function load(): Promise<void> {
    const stored = await repository.load();
    const recentLines = await core.readRecentLines(stored);
    const lock = stored.settings.lockEnabled ? 'locked' : 'open';
    update({ ...stored, recentLines, status: 'ready', salvage: null, lock });
  }

  const upToToday = <Point extends { date: Day }>(points: Point[]): Point[] =>
    points.filter(({ date }) => date <= store.getState().today);

  const actions: Actions = {
    ...accountActions(core, undo),
    ...snapshotActions(core, undo),
    ...dataActions(core),
    ...goalActions(core),
    ...importActions(core),
    ...reminders,
    ...billing,
    ...privacy,
    undo: undo.undo,

    async open() {
      try {
        await load().catch((error: unknown) =>
          // Anything but an `OpenError` comes from stored values that make no sense.
          error instanceof OpenError && error.reason !== 'damaged'
            ? Promise.reject(error)
            : lookForDamage(core, true),
        );
        if (store.getState().lock === 'locked') void privacy.unlock();
      } catch (error) {
        update({ status: error instanceof OpenError ? error.reason : 'unavailable' });
      }
    },

    checkIntegrity: () =>
      repository
        .isIntact()
        .then((isIntact) => (isIntact ? undefined : lookForDamage(core, true)))
        .catch(logCheckFailure),

    lookForDamage: (isKnownDamaged) => lookForDamage(core, isKnownDamaged).catch(logCheckFailure),

    async resume() {
      privacy.comeBack();
      catchUpWithClock();
      await Promise.all([reminders.syncReminders(), billing.checkEntitlement(), tidyCopies(core)]);
    },

    tick: () => void (catchUpWithClock() && reminders.syncReminders()),

    listen() {
      services.files.keepStorage().catch(ignore);
      const stops = [
        reminders.listenForTaps(),
        services.billing.onChange(() => void billing.checkEntitlement()),
        services.network.onReconnect(() => void billing.checkEntitlement()),
        services.scheduler.onPermissionChange(() => void reminders.syncReminders()),
        store.subscribe(followState),
      ];
      return () => stops.forEach((stop) => stop());
    },

    loadKindHistory(dates) {
      const since = visibleSince(store.getState());
      return repository.kindHistory(dates.filter((date) => date >= since)).then(upToToday);
    },
    loadAccountHistory: (accountId) =>
      repository.accountHistory(accountId, visibleSince(store.getState())).then(upToToday),
    loadAccountSpans: (accountIds) => repository.accountSpans(accountIds, store.getState().today),
  };

  return { store, actions, platform: services };
}
