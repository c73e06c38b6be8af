import { byPosition } from '@/domain/account';
import { NEVER_VERIFIED } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { newestFirst, withoutLines, type Snapshot } from '@/domain/snapshot';

import type { Change, Stored } from './types';

export const NOTHING_STORED: Stored = {
  accounts: [],
  snapshots: [],
  recentLines: new Map(),
  settings: DEFAULT_SETTINGS,
  entitlement: NEVER_VERIFIED,
  drafts: {},
};

const touchesSnapshots = (change: Change): boolean =>
  Boolean(change.clear || change.snapshots || change.deleteSnapshotId || change.relabelSnapshot);

function merged<Item extends { id: string }>(
  items: readonly Item[],
  put: readonly Item[],
  deleteId?: string,
): Item[] {
  const replaced = new Set([deleteId, ...put.map((item) => item.id)]);
  return [...items.filter((item) => !replaced.has(item.id)), ...put];
}

function snapshotsAfter(snapshots: readonly Snapshot[], change: Change): Snapshot[] {
  const { relabelSnapshot: label } = change;
  return merged(snapshots, change.snapshots?.map(withoutLines) ?? [], change.deleteSnapshotId)
    .map((snapshot) => (snapshot.id === label?.id ? { ...snapshot, ...label } : snapshot))
    .sort(newestFirst);
}

/**
 * What `load` would return after a commit, without reading it all again. Untouched parts keep their identity.
 * The lines are those at hand, which may no longer be the last two snapshots'.
 */
export function applyChange(stored: Stored, change: Change): Stored {
  const base = change.clear ? NOTHING_STORED : stored;
  return {
    accounts:
      change.accounts || change.deleteAccountId
        ? merged(base.accounts, change.accounts ?? [], change.deleteAccountId).sort(byPosition)
        : base.accounts,
    snapshots: touchesSnapshots(change) ? snapshotsAfter(base.snapshots, change) : base.snapshots,
    recentLines: change.snapshots
      ? new Map([...base.recentLines, ...change.snapshots.map(({ id, lines }) => [id, lines] as const)])
      : base.recentLines,
    settings: change.settings ?? base.settings,
    entitlement: change.entitlement ?? stored.entitlement,
    drafts: change.drafts ?? base.drafts,
  };
}
