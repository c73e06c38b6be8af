// Reads a damaged database one record at a time, and keeps each record that a restore would accept.
import type { SQLiteDatabase } from 'expo-sqlite';

import { byPosition, newAccount, nextSortOrder, withSoundOrder, type Account } from '@/domain/account';
import { isDay, type Day } from '@/domain/day';
import { momentOn } from '@/domain/reminder';
import { makeSnapshot, newestFirst, type FullSnapshot, type SnapshotLine } from '@/domain/snapshot';
import { inZone, LAUNCH_ZONE } from '@/domain/zone';

import { NOTHING_STORED } from './applyChange';
import { versionOf } from './connection';
import { unlessDamaged } from './integrity';
import { MIGRATIONS } from './migrations';
import {
  ACCOUNT,
  linesOf,
  selectJson,
  SNAPSHOT,
  toAccount,
  toLine,
  toSnapshot,
  type AccountRow,
  type LineRow,
  type SnapshotRow,
} from './rows';
import type { Salvage, Stored } from './types';
import { areDrafts, readBackup, writeBackup, type Backup } from '../backup';
import { upgradeSettings } from '../earlierSettings';

type Select = <Value>(expression: string, ...params: string[]) => Promise<Value | undefined>;

/** Damage can stop a migration. SQL then finds the columns that the file lacks in this outer query. */
const LATER_COLUMNS = `SELECT NULL AS valued_on, NULL AS factor_since, NULL AS factor,
  NULL AS factor_mode, NULL AS factor_value, NULL AS factor_price`;

/** What `make` gives, as a restore would read it back. Undefined if either fails. */
async function restorable(make: () => Partial<Backup>): Promise<Backup | undefined> {
  try {
    const empty = { ...NOTHING_STORED, snapshots: [], createdAt: new Date(0).toISOString() };
    return await readBackup(await writeBackup({ ...empty, ...make() }));
  } catch {
    return undefined;
  }
}

/** A table's readable rows by rowid, and its unique columns as their indexes hold them, on other pages. */
async function readTable<Row>(
  select: Select,
  table: string,
  expression: string,
  uniqueColumns: string[],
): Promise<{ rows: Map<number, Row>; indexes: Map<number, string>[]; isListed: boolean }> {
  const list = <Value>(value: string, how: string): Promise<[number, Value][] | undefined> =>
    select(`SELECT json_group_array(json_array(rowid, ${value})) FROM ${table} ${how}`);
  const indexes = [];
  for (const [at, column] of uniqueColumns.entries())
    indexes.push(await list<string>(column, `INDEXED BY sqlite_autoindex_${table}_${at + 1}`));
  const all = await list<Row>(expression, 'NOT INDEXED');
  const rows = new Map(all);
  for (const [rowid] of indexes.find(Boolean) ?? []) {
    const row =
      rows.get(rowid) ?? (await select<Row>(`SELECT ${expression} FROM ${table} WHERE rowid = ${rowid}`));
    if (row) rows.set(rowid, row);
  }
  return { rows, indexes: indexes.map((index) => new Map(index)), isListed: Boolean(all ?? indexes.at(-1)) };
}

async function salvageSnapshots(
  select: Select,
  currency: string,
): Promise<{ kept: FullSnapshot[]; lost: Day[]; toCheck: Day[]; isListed: boolean }> {
  const { rows, indexes, isListed } = await readTable<SnapshotRow>(select, 'snapshots', SNAPSHOT, [
    'id',
    'date',
  ]);
  const [ids = new Map<number, string>(), dates = new Map<number, Day>()] = indexes;
  const kept = new Map<Day, FullSnapshot>();
  const [seenIds, lost, toCheck] = [new Set<string>(), new Set<Day>(), new Set<Day>()];
  const readLines = async (id = ''): Promise<() => SnapshotLine[]> => {
    const lines = await select<LineRow[]>(linesOf('?'), String(id));
    return () => (lines ?? []).map(toLine);
  };

  async function fromRow(row: SnapshotRow): Promise<FullSnapshot | undefined> {
    const lines = await readLines(row[0]);
    return (await restorable(() => ({ snapshots: [{ ...toSnapshot(row), lines: lines() }] })))?.snapshots[0];
  }

  async function fromIndexes(id = '', date: Day, row?: SnapshotRow): Promise<FullSnapshot | undefined> {
    const lines = await readLines(id);
    const [snapshot] =
      (
        await restorable(() => ({
          snapshots: [
            makeSnapshot(
              { id, date, currency, note: '', createdAt: momentOn(date, '12:00', LAUNCH_ZONE).toISOString() },
              lines(),
            ),
          ],
        }))
      )?.snapshots ?? [];
    return !row || (`${snapshot?.totalAssets}` === row[5] && `${snapshot?.totalLiabilities}` === row[6])
      ? snapshot
      : undefined;
  }

  for (const rowid of new Set([...rows.keys(), ...dates.keys()])) {
    const row = rows.get(rowid);
    const date = dates.get(rowid) ?? row?.[1] ?? '';
    const whole = row && (await fromRow(row));
    const snapshot = whole ?? (await fromIndexes(ids.get(rowid), date, row));
    if (!snapshot || kept.has(snapshot.date) || seenIds.has(snapshot.id)) lost.add(date);
    else {
      kept.set(snapshot.date, snapshot);
      seenIds.add(snapshot.id);
      if (whole?.date !== date) toCheck.add(snapshot.date);
    }
  }
  const missing = [...lost].filter((date) => !kept.has(date));
  return {
    kept: [...kept.values()].sort(newestFirst),
    lost: missing.filter(isDay).sort(),
    toCheck: [...toCheck].sort(),
    isListed: isListed && missing.every(isDay),
  };
}

/** An account as its last snapshot has it. One that the newest snapshot lacks was archived. */
function accountFromHistory(
  id: string,
  snapshots: readonly FullSnapshot[],
  sortOrder: number,
): Account | undefined {
  for (const [age, { date, createdAt, lines }] of snapshots.entries()) {
    const line = lines.find(({ accountId }) => accountId === id);
    if (!line) continue;
    const fields = { factor: null, ...line, name: line.accountName, note: '' };
    return { ...newAccount(id, fields, sortOrder, inZone(createdAt, LAUNCH_ZONE), date), archived: age > 0 };
  }
  return undefined;
}

async function salvageAccounts(
  select: Select,
  snapshots: readonly FullSnapshot[],
): Promise<{ kept: Account[]; lostCount: number; toCheck: string[]; isListed: boolean }> {
  const { rows, indexes, isListed } = await readTable<AccountRow>(select, 'accounts', ACCOUNT, ['id']);
  const unread = new Map([
    ...[...rows].map(([rowid, { id }]) => [rowid, id] as const),
    ...(indexes[0] ?? []),
  ]);
  const kept = new Map<string, Account>();
  const toCheck = [];
  for (const [rowid, row] of rows) {
    const valuedOn = row.valuedOn ?? row.balanceAsOf;
    const whole = { ...row, valuedOn, factorSince: row.factorSince ?? valuedOn };
    const [account] = (await restorable(() => ({ accounts: [toAccount(whole)] })))?.accounts ?? [];
    if (!account || kept.has(account.id)) continue;
    kept.set(account.id, account);
    if (unread.get(rowid) !== account.id) toCheck.push(account.name);
    unread.delete(rowid);
  }
  const missing = [...unread.values()].filter((id) => !kept.has(id));
  const firstPlace = nextSortOrder([...kept.values()]);
  const rebuilt = missing.flatMap((id, index) => accountFromHistory(id, snapshots, firstPlace + index) ?? []);
  return {
    kept: withSoundOrder([...kept.values(), ...rebuilt].sort(byPosition)),
    lostCount: missing.length - rebuilt.length,
    toCheck: [...toCheck, ...rebuilt.map(({ name }) => name)],
    isListed,
  };
}

async function readSalvage(select: Select): Promise<Salvage> {
  const document = <Name extends keyof Stored>(name: Name): Promise<Stored[Name] | undefined> =>
    select('SELECT value FROM documents NOT INDEXED WHERE name = ?', name);
  const [stored, drafts] = [await document('settings'), await document('drafts')];
  const hasSettings = stored && (await restorable(() => ({ settings: upgradeSettings(stored) })));
  const settings = upgradeSettings(hasSettings ? stored : { lockEnabled: Boolean(stored?.lockEnabled) });
  const snapshots = await salvageSnapshots(select, settings.baseCurrency);
  const accounts = await salvageAccounts(select, snapshots.kept);
  const baseCurrency = (!hasSettings && snapshots.kept[0]?.currency) || settings.baseCurrency;
  return {
    accounts: accounts.kept,
    snapshots: snapshots.kept,
    settings: { ...settings, baseCurrency, onboarded: true },
    entitlement: { ...NOTHING_STORED.entitlement, ...(await document('entitlement')) },
    drafts: areDrafts(drafts) ? drafts : {},
    lost: {
      snapshotDates: snapshots.lost,
      accountCount: accounts.lostCount,
      settings: !hasSettings,
      drafts: drafts !== undefined && !areDrafts(drafts),
      perhapsMore: !snapshots.isListed || !accounts.isListed,
    },
    toCheck: { snapshotDates: snapshots.toCheck, accountNames: accounts.toCheck },
  };
}

export async function salvage(db: SQLiteDatabase): Promise<Salvage> {
  // With this on, SQLite reads past a broken schema and from a file that was cut short.
  await unlessDamaged(db.execAsync('PRAGMA writable_schema = ON'));
  try {
    const isCurrent = (await unlessDamaged(versionOf(db))) === MIGRATIONS.length;
    return await readSalvage((expression, ...params) =>
      unlessDamaged(
        selectJson(db, isCurrent ? expression : `SELECT (${expression}) FROM (${LATER_COLUMNS})`, ...params),
      ),
    );
  } finally {
    await unlessDamaged(db.execAsync('PRAGMA writable_schema = OFF'));
  }
}

export const isWhole = ({ lost, toCheck }: Salvage): boolean =>
  ![...Object.values(lost), ...Object.values(toCheck)].flat().some(Boolean);
