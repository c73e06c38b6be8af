import { allowsActiveAccounts } from '@/domain/access';
import { activeAccounts, type Account } from '@/domain/account';
import type { Settings } from '@/domain/settings';
import type { FullSnapshot } from '@/domain/snapshot';
import { snapshotOn } from '@/domain/timeline';
import { applyChange } from '@/services/repository/applyChange';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome, Refusal } from './core';

export interface Undo {
  /** A write of accounts and at most one snapshot, which `undo` can take back. */
  writeUndoably: Core['write'];
  /** Takes back the last such write. It is `stale` if what that touched has changed since. */
  undo(): Promise<Outcome>;
}

interface Undoable {
  before: AppState;
  after: AppState;
  change: Change;
  /** The snapshot that was deleted or replaced. */
  snapshot?: FullSnapshot;
}

/** A change can also renew a goal's news, and keep a reminder. */
function settingsBack(settings: Settings, { before, after, snapshot }: Undoable): Settings {
  return {
    ...settings,
    goal: settings.goal === after.settings.goal ? before.settings.goal : settings.goal,
    reminderRecord: settings.reminderRecord.map(
      (reminder) =>
        (snapshot &&
          reminder.savedWhileDue === snapshot.id &&
          before.reminders.find(({ day }) => day === reminder.day)) ||
        reminder,
    ),
  };
}

function changeBack(state: AppState, undoable: Undoable): Change | Refusal {
  const { before, after, change, snapshot } = undoable;
  const ids = new Set([change.deleteAccountId, ...(change.accounts ?? []).map(({ id }) => id)]);
  const touchedAccounts = ({ accounts }: AppState): Account[] => accounts.filter(({ id }) => ids.has(id));
  const [then = [], now = []] = [after, state].map((each) => [
    each.settings.keptCopy,
    each.settings.onboarded,
    snapshot &&
      (snapshotOn(each.snapshots, snapshot.date) ?? each.snapshots.find(({ id }) => id === snapshot.id)),
    ...touchedAccounts(each),
  ]);
  if (now.length !== then.length || now.some((part, index) => part !== then[index])) return 'stale';

  const draft = before.drafts[change.deleteSnapshotId ?? ''];
  const back = {
    accounts: touchedAccounts(before),
    snapshots: snapshot && [snapshot],
    drafts: snapshot && draft && { ...state.drafts, [snapshot.id]: draft },
    settings: settingsBack(state.settings, undoable),
  };
  // Measured from before the change, since a lapsed user may have been past the free limit.
  const [activeBefore = 0, activeAfter = 0] = [before, applyChange(state, back)].map(
    ({ accounts }) => activeAccounts(accounts).length,
  );
  return allowsActiveAccounts(state.access, activeBefore, activeAfter) ? back : 'locked';
}

export function createUndo({ store, write, services }: Core): Undo {
  let last: Undoable | null = null;

  return {
    async writeUndoably(build) {
      let made: Omit<Undoable, 'after'> | undefined;
      const outcome = await write(async (before) => {
        const change = await build(before);
        if (typeof change === 'string') return change;
        const old = before.snapshots.find(
          ({ id }) => id === (change.deleteSnapshotId ?? change.snapshots?.[0]?.id),
        );
        made = {
          before,
          change,
          snapshot: old && { ...old, lines: await services.repository.lines(old.id) },
        };
        return change;
      });
      if (made && outcome === 'saved') last = { ...made, after: store.getState() };
      return outcome;
    },

    undo: () => write((state) => (last ? changeBack(state, last) : 'stale')),
  };
}
