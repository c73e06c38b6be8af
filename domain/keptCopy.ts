// The whole copy that an import, a restore or going back keeps first.
import type { Account } from './account';
import { dayOf, isNewer, shiftDays, type Day, type Instant } from './day';
import type { Snapshot } from './snapshot';
import { inZone, type TimeZone } from './zone';

export const KEPT_COPY_DAYS = 30;
/** A new copy takes the folder that is free, so the old one stays whole until the change is committed. */
export const COPY_FOLDERS = ['copy-a', 'copy-b'] as const;

export interface KeptCopy {
  before: 'import' | 'restore' | 'goingBack';
  madeAt: Instant;
  folder: (typeof COPY_FOLDERS)[number];
  partCount: number;
}

export const lastDayOf = ({ madeAt }: KeptCopy, zone: TimeZone): Day =>
  shiftDays(dayOf(inZone(madeAt, zone)), KEPT_COPY_DAYS);

interface Contents {
  accounts: readonly Account[];
  snapshots: readonly Snapshot[];
}

/** The accounts and snapshots that `other` lacks, or holds differently. */
export function missingFrom(other: Contents, { accounts, snapshots }: Contents): Contents {
  const accountKey = ({ id, name, kind, balance, note, archived }: Account): string =>
    [id, name, kind, balance, note, archived].join();
  const snapshotKey = ({ date, netWorth, note }: Snapshot): string => `${date} ${netWorth} ${note}`;
  const held = new Set([...other.accounts.map(accountKey), ...other.snapshots.map(snapshotKey)]);
  return {
    accounts: accounts.filter((account) => !held.has(accountKey(account))),
    snapshots: snapshots.filter((snapshot) => !held.has(snapshotKey(snapshot))),
  };
}

/** Of the snapshots that a backup lacks, how many were saved since it was made or are dated after its last. */
export const countNewerThan = (
  backup: Contents & { createdAt: Instant },
  stored: Contents,
  now: Date,
): number =>
  missingFrom(backup, stored).snapshots.filter(
    ({ date, createdAt }) =>
      date > (backup.snapshots[0]?.date ?? '') || isNewer(createdAt, backup.createdAt, now.toISOString()),
  ).length;
