import type { SQLiteDatabase } from 'expo-sqlite';

import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { factorFromJson, type FactorJson, type FactorMode } from '@/domain/factor';
import type { Holding, Kind } from '@/domain/kind';
import type { AccountSpans } from '@/domain/movement';
import type { FullSnapshot, Snapshot, SnapshotLine } from '@/domain/snapshot';
import { makeTotals, type KindTotals } from '@/domain/totals';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { NOTHING_STORED } from './applyChange';
import { selectRow } from './connection';
import type { Stored } from './types';
import { upgradeSettings } from '../earlierSettings';

// Each read returns one JSON value: a single string crosses from SQLite to JavaScript far faster than rows do.
async function selectJson<Value>(
  db: SQLiteDatabase,
  expression: string,
  ...params: string[]
): Promise<Value> {
  const row = await selectRow<{ json: string }>(db, `SELECT (${expression}) AS json`, ...params);
  return JSON.parse(row?.json ?? '') as Value;
}

type AccountRow = Omit<Account, 'balance' | 'archived' | 'factor'> & {
  balance: number;
  archived: number;
  factor: [FactorMode, string, string] | [null];
};
type SnapshotRow = [id: string, date: Day, currency: string, note: string, createdAt: string, string, string];
type LineRow = [
  accountId: string,
  accountName: string,
  kind: Kind,
  balance: number,
  factor: FactorJson | null,
];

const ACCOUNTS = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'kind', kind, 'balance', balance, 'note', note, 'archived', archived,
    'sortOrder', sort_order, 'balanceAsOf', balance_as_of, 'createdAt', created_at, 'updatedAt', updated_at,
    'valuedOn', valued_on, 'factorSince', factor_since, 'factor', json_array(factor_mode, factor_value, factor_price)
  ) ORDER BY sort_order, id) FROM accounts`;

const SNAPSHOTS = `
  SELECT json_group_array(
    json_array(id, date, currency, note, created_at, total_assets, total_liabilities) ORDER BY date DESC
  ) FROM snapshots`;

const LINE = 'json_array(account_id, account_name, kind, balance, json(factor))';

const linesOf = (snapshotId: string): string => `
  SELECT json_group_array(${LINE} ORDER BY position)
  FROM snapshot_lines WHERE snapshot_id = ${snapshotId}`;

const RECENT_LINES = `
  SELECT json_group_array(json_array(recent.id, json((${linesOf('recent.id')}))))
  FROM (SELECT id FROM snapshots ORDER BY date DESC LIMIT 2) AS recent`;
const DOCUMENTS = 'SELECT json_group_object(name, json(value)) FROM documents';

const toAccount = (row: AccountRow): Account => ({
  ...row,
  balance: BigInt(row.balance),
  archived: row.archived === 1,
  factor: row.factor[0] && {
    mode: row.factor[0],
    value: BigInt(row.factor[1]),
    price: BigInt(row.factor[2]),
  },
});

const toSnapshot = ([id, date, currency, note, createdAt, assets, liabilities]: SnapshotRow): Snapshot => ({
  id,
  date,
  currency,
  note,
  createdAt,
  ...makeTotals(BigInt(assets), BigInt(liabilities)),
});

const toLine = ([accountId, accountName, kind, balance, factor]: LineRow): SnapshotLine => ({
  accountId,
  accountName,
  kind,
  balance: BigInt(balance),
  ...(factor && { factor: factorFromJson(factor) }),
});

export async function readStored(db: SQLiteDatabase): Promise<Stored> {
  const parts = [ACCOUNTS, SNAPSHOTS, RECENT_LINES, DOCUMENTS].map((query) => `json((${query}))`);
  const [accounts, snapshots, lines, documents] = await selectJson<
    [AccountRow[], SnapshotRow[], [string, LineRow[]][], Partial<Stored>]
  >(db, `json_array(${parts.join()})`);
  // A document from an earlier release lacks the fields added since, which take their defaults.
  return {
    settings: upgradeSettings(documents.settings ?? {}),
    entitlement: { ...NOTHING_STORED.entitlement, ...documents.entitlement },
    drafts: documents.drafts ?? NOTHING_STORED.drafts,
    accounts: accounts.map(toAccount),
    snapshots: snapshots.map(toSnapshot),
    recentLines: new Map(lines.map(([id, rows]) => [id, rows.map(toLine)])),
  };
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
): Promise<FullSnapshot[]> {
  const heads = (await selectJson<SnapshotRow[]>(db, `${SNAPSHOTS} WHERE date >= ?`, since)).map(toSnapshot);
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
