import type { z } from 'zod/v3';

import { withSoundOrder } from '@/domain/account';
import { valuedOnFrom } from '@/domain/age';
import { type Day } from '@/domain/day';
import { isUsableId } from '@/domain/draft';
import { factorFromJson } from '@/domain/factor';
import { fromDecimal, toDecimal, type Money } from '@/domain/money';
import { makeSnapshot, newestFirst, type FullSnapshot, type SnapshotLine } from '@/domain/snapshot';
import { nameError, repairedName } from '@/domain/text';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { BACKUP_VERSION, looksLikeBackup, type Backup } from './format';
import { upgradeSettings } from '../earlierSettings';
import { allDiffer, fileSchema, snapshotSchema, stampSchema } from './schema';
import { splitBackup } from './splitBackup';
import { FileError } from '../files/fileError';

/** Names the account or the snapshot at fault, by its place in the file. */
function damagedAt([part, index]: (string | number)[]): FileError {
  if (part === 'settings') return new FileError('backupBadSettings');
  if (typeof index !== 'number') return new FileError('backupDamaged');
  return new FileError(part === 'accounts' ? 'backupBadAccount' : 'backupBadSnapshot', { place: index + 1 });
}

function checked<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  value: unknown,
  ...path: (string | number)[]
): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw damagedAt([...path, ...(result.error.issues[0]?.path ?? [])]);
  return result.data;
}

/** An account's id and name repeat from one snapshot to the next, so they are checked and held once. */
type KnownAccounts = Map<string, { written: string; accountId: string; accountName: string }>;

function toSnapshot(json: unknown, index: number, known: KnownAccounts): FullSnapshot {
  const { netWorth, lines, ...head } = checked(snapshotSchema, json, 'snapshots', index);
  const snapshot = makeSnapshot(
    head,
    lines.map(([id, written, kind, balance, factor]): SnapshotLine => {
      let account = known.get(id);
      if (account?.written !== written) {
        account = { written, accountId: id, accountName: repairedName(written) };
        if (nameError(account.accountName) || !isUsableId(id)) throw damagedAt(['snapshots', index]);
        known.set(id, account);
      }
      const { accountId, accountName } = account;
      const line = { accountId, accountName, kind, balance: fromDecimal(balance) };
      return factor ? { ...line, factor: factorFromJson(factor) } : line;
    }),
  );
  if (toDecimal(snapshot.netWorth) !== netWorth) throw new FileError('backupBadSum', { date: head.date });
  return snapshot;
}

function historiesOf(
  ids: string[],
  snapshots: readonly FullSnapshot[],
): Map<string, { date: Day; balance: Money }[]> {
  const histories = new Map<string, { date: Day; balance: Money }[]>(ids.map((id) => [id, []]));
  for (const { date, lines } of ids.length > 0 ? snapshots : [])
    for (const { accountId, balance } of lines) histories.get(accountId)?.push({ date, balance });
  return histories;
}

const CHARACTERS_PER_LINE = 80;

/** Checks the whole file before anything is written. Rejects with a `FileError`. */
export async function readBackup(text: string, onProgress?: OnProgress): Promise<Backup> {
  function parsed(json = ''): unknown {
    try {
      return JSON.parse(json);
    } catch {
      throw new FileError(looksLikeBackup(text) ? 'backupCutOff' : 'notBackup');
    }
  }

  const { head, snapshots: pieces = [] } = splitBackup(text) ?? {};
  const json = parsed(head);
  const stamp = stampSchema.safeParse(json);
  if (!stamp.success) throw new FileError('notBackup');
  if (stamp.data.version > BACKUP_VERSION) throw new FileError('backupNewer');

  const file = checked(fileSchema, json);
  const snapshots: FullSnapshot[] = [];
  const known: KnownAccounts = new Map();
  await inChunks(
    pieces,
    (piece) => piece.length / CHARACTERS_PER_LINE,
    (chunk) => chunk.forEach((piece) => snapshots.push(toSnapshot(parsed(piece), snapshots.length, known))),
    onProgress,
  );
  const areDistinct =
    allDiffer(snapshots.map(({ id }) => id)) && allDiffer(snapshots.map(({ date }) => date));
  if (!areDistinct || snapshots.length !== file.snapshots.length) throw damagedAt(['snapshots']);
  snapshots.sort(newestFirst);

  const histories = historiesOf(
    file.accounts.flatMap(({ id, valuedOn }) => (valuedOn ? [] : id)),
    snapshots,
  );
  const accounts = file.accounts.map((account) => {
    const { id, balance, balanceAsOf } = account;
    const valuedOn = account.valuedOn ?? valuedOnFrom(balance, balanceAsOf, histories.get(id) ?? []);
    return { ...account, valuedOn, factorSince: account.factorSince ?? valuedOn };
  });
  return { ...file, settings: upgradeSettings(file.settings), accounts: withSoundOrder(accounts), snapshots };
}
