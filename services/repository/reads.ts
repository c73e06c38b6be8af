import type { SQLiteDatabase } from 'expo-sqlite';

import type { Day } from '@/domain/day';
import type { Holding, Kind } from '@/domain/kind';
import type { AccountSpans } from '@/domain/movement';
import type { FullSnapshot, Snapshot, SnapshotLine } from '@/domain/snapshot';
import { type KindTotals } from '@/domain/totals';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { NOTHING_STORED } from './applyChange';
import { OpenError, type Stored } from './types';
import { upgradeSettings } from '../earlierSettings';
import {
  ACCOUNT,
  LINE,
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

const ACCOUNTS = `SELECT json_group_array(${ACCOUNT} ORDER BY sort_order, id) FROM accounts`;
const SNAPSHOTS = `SELECT json_group_array(${SNAPSHOT} ORDER BY date DESC) FROM snapshots`;
const RECENT_LINES = `
  SELECT json_group_array(json_array(recent.id, json((${linesOf('recent.id')}))))
  FROM (SELECT id FROM snapshots ORDER BY date DESC LIMIT 2) AS recent`;
const DOCUMENTS = 'SELECT json_group_object(name, json(value)) FROM documents';

export async function readStored(db: SQLiteDatabase): Promise<Stored> {
  const parts = [ACCOUNTS, SNAPSHOTS, RECENT_LINES, DOCUMENTS].map((query) => `json((${query}))`);
  const [accounts, snapshots, lines, documents] = await selectJson<
    [AccountRow[], SnapshotRow[], [string, LineRow[]][], Partial<Stored>]
  >(db, `json_array(${parts.join()})`);
  try {
    // A document from an earlier release lacks the fields added since, which take their defaults.
    return {
      settings: upgradeSettings(documents.settings ?? {}),
      entitlement: { ...NOTHING_STORED.entitlement, ...documents.entitlement },
      drafts: documents.drafts ?? NOTHING_STORED.drafts,
      accounts: accounts.map(toAccount),
      snapshots: snapshots.map(toSnapshot),
      recentLines: new Map(lines.map(([id, rows]) => [id, rows.map(toLine)])),
    };
  } catch (error) {
    throw new OpenError('damaged', error);
  }
}

export const readLines = async (db: SQLiteDatabase, snapshotId: string): Promise<SnapshotLine[]> =>
  (await selectJson<LineRow[]>(db, linesOf('?'), snapshotId)).map(toLine);

export async function readKindHistory(
  db: SQLiteDatabase,
  dates: readonly Day[],
): Promise<{ date: Day; byKind: KindTotals }[]> {
  const rows = await selectJson<[Day, Record<string, string>][]>(
    db,
    `SELECT json_group_array(json_array(date, json(kind_totals)) ORDER BY date DESC)
     FROM snapshots WHERE date IN (SELECT value FROM json_each(?))`,
    JSON.stringify(dates),
  );
  return rows.map(([date, texts]) => {
    const byKind: KindTotals = {};
    for (const [kind, text] of Object.entries(texts)) byKind[kind as Kind] = BigInt(text);
    return { date, byKind };
  });
}

export async function readAccountHistory(
  db: SQLiteDatabase,
  accountId: string,
  since: Day,
): Promise<(Holding & { date: Day })[]> {
  // CROSS JOIN fixes the order: one look-up per snapshot, and no second index on the lines.
  const rows = await selectJson<[Day, Kind, number][]>(
    db,
    `SELECT json_group_array(json_array(date, kind, balance) ORDER BY date DESC)
     FROM snapshots CROSS JOIN snapshot_lines ON snapshot_id = id AND account_id = ? WHERE date >= ?`,
    accountId,
    since,
  );
  return rows.map(([date, kind, balance]) => ({ date, kind, balance: BigInt(balance) }));
}

export async function readAccountSpans(
  db: SQLiteDatabase,
  accountIds: readonly string[],
  until: Day,
): Promise<AccountSpans> {
  const end = (order: 'ASC' | 'DESC', column: string): string => `
    SELECT ${column} FROM snapshots CROSS JOIN snapshot_lines ON snapshot_id = snapshots.id AND account_id = wanted.value
    WHERE date <= ?1 ORDER BY date ${order} LIMIT 1`;
  const rows = await selectJson<[[Day, LineRow] | null, Day][]>(
    db,
    `SELECT json_group_array(json_array(json((${end('ASC', `json_array(date, ${LINE})`)})), (${end('DESC', 'date')})))
     FROM json_each(?2) AS wanted`,
    until,
    JSON.stringify(accountIds),
  );
  return new Map(
    rows.flatMap(([start, last]) =>
      start ? [[start[1][0], { first: start[0], firstLine: toLine(start[1]), last }]] : [],
    ),
  );
}

export async function readFullSnapshots(
  db: SQLiteDatabase,
  since: Day,
  onProgress?: OnProgress,
  until: Day = '9999-12-31',
): Promise<FullSnapshot[]> {
  const heads = (
    await selectJson<SnapshotRow[]>(db, `${SNAPSHOTS} WHERE date BETWEEN ? AND ?`, since, until)
  ).map(toSnapshot);
  const usualLineCount = (await readLines(db, heads[0]?.id ?? '')).length;
  const snapshots: FullSnapshot[] = [];
  const readChunk = async (chunk: Snapshot[]): Promise<void> => {
    const lines = await selectJson<LineRow[][]>(
      db,
      `SELECT json_group_array(json((${linesOf('wanted.value')})) ORDER BY wanted.key) FROM json_each(?) AS wanted`,
      JSON.stringify(chunk.map((snapshot) => snapshot.id)),
    );
    chunk.forEach((snapshot, index) =>
      snapshots.push({ ...snapshot, lines: lines[index]?.map(toLine) ?? [] }),
    );
  };
  await inChunks(heads, () => usualLineCount, readChunk, onProgress);
  return snapshots;
}

export const measureLines = (
  db: SQLiteDatabase,
  exceptIds: readonly string[],
): Promise<{ count: number; bytes: number }> =>
  selectJson(
    db,
    `SELECT json_object('count', count(*), 'bytes', total(length(CAST(json_quote(account_id) || json_quote(account_name) || coalesce(',' || factor, '') AS BLOB))))
     FROM snapshot_lines WHERE snapshot_id NOT IN (SELECT value FROM json_each(?))`,
    JSON.stringify(exceptIds),
  );
