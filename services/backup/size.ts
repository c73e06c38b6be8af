import type { Account } from '@/domain/account';
import type { FullSnapshot, Snapshot } from '@/domain/snapshot';

import { BACKUP_LIMIT_MB } from './format';

/** What a backup spends on each, besides its text, at most. */
const LINE_BYTES = 44;
const RECORD_BYTES = 500;
/** The rest is left for the years to come. */
const SHARE_FOR_IMPORTS = 0.9;

const bytesOf = (text: string): number => new TextEncoder().encode(JSON.stringify(text)).length;

/** `kept` measures the stored lines that stay: their number, and their ids, names and factors as JSON. */
export function outgrowsBackup(
  after: { accounts: readonly Account[]; snapshots: readonly Snapshot[] },
  added: readonly FullSnapshot[],
  kept: { count: number; bytes: number },
): boolean {
  const known = new Map<string, number>();
  let bytes = kept.bytes + kept.count * LINE_BYTES;
  for (const { note } of [...after.accounts, ...after.snapshots])
    bytes += RECORD_BYTES + (note ? bytesOf(note) : 0);
  for (const { name } of after.accounts) bytes += bytesOf(name);
  for (const { lines } of added) {
    for (const { accountId, accountName } of lines) {
      const size = known.get(accountId) ?? bytesOf(accountId) + bytesOf(accountName) + LINE_BYTES;
      known.set(accountId, size);
      bytes += size;
    }
  }
  return bytes > BACKUP_LIMIT_MB * 2 ** 20 * SHARE_FOR_IMPORTS;
}
