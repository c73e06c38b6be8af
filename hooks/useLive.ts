import { activeAccounts, type Account } from '@/domain/account';
import { baselineOf, type Baseline } from '@/domain/baseline';
import { kindTotalsOf, totalsOf, type KindTotals, type Totals } from '@/domain/totals';
import type { AppState } from '@/store/core';

import { useAppState } from './useTracker';

/** The position now, and what its changes are measured from. */
export interface Live {
  active: readonly Account[];
  totals: Totals;
  byKind: KindTotals;
  baseline: Baseline | null;
}

// Every row asks for this, so it is worked out once for each pair of accounts and snapshots.
const known = new WeakMap<AppState['accounts'], WeakMap<AppState['snapshots'], Live>>();

function liveOf({ accounts, snapshots, recentLines }: AppState): Live {
  const bySnapshots = known.get(accounts) ?? new WeakMap<AppState['snapshots'], Live>();
  known.set(accounts, bySnapshots);
  let live = bySnapshots.get(snapshots);
  if (!live) {
    const active = activeAccounts(accounts);
    const baseline = baselineOf(active, snapshots, recentLines);
    live = { active, baseline, totals: totalsOf(active), byKind: kindTotalsOf(active) };
    bySnapshots.set(snapshots, live);
  }
  return live;
}

export const useLive = (): Live => useAppState(liveOf);
