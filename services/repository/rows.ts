// How each table's rows cross from SQLite to JavaScript: as one JSON string, which is far faster than rows are.
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { factorFromJson, type FactorJson, type FactorMode } from '@/domain/factor';
import type { Kind } from '@/domain/kind';
import type { Snapshot, SnapshotLine } from '@/domain/snapshot';
import { makeTotals } from '@/domain/totals';

import { selectRow } from './connection';

export async function selectJson<Value>(
  db: SQLiteDatabase,
  expression: string,
  ...params: string[]
): Promise<Value> {
  const row = await selectRow<{ json: string }>(db, `SELECT (${expression}) AS json`, ...params);
  return JSON.parse(row?.json ?? '') as Value;
}

export type AccountRow = Omit<Account, 'balance' | 'archived' | 'factor'> & {
  balance: number;
  archived: number;
  factor: [FactorMode, string, string] | [null];
};
export type SnapshotRow = [
  id: string,
  date: Day,
  currency: string,
  note: string,
  createdAt: string,
  string,
  string,
];
export type LineRow = [
  accountId: string,
  accountName: string,
  kind: Kind,
  balance: number,
  factor: FactorJson | null,
];

export const ACCOUNT = `json_object(
  'id', id, 'name', name, 'kind', kind, 'balance', balance, 'note', note, 'archived', archived,
  'sortOrder', sort_order, 'balanceAsOf', balance_as_of, 'createdAt', created_at, 'updatedAt', updated_at,
  'valuedOn', valued_on, 'factorSince', factor_since, 'factor', json_array(factor_mode, factor_value, factor_price)
)`;
export const SNAPSHOT = 'json_array(id, date, currency, note, created_at, total_assets, total_liabilities)';
export const LINE = 'json_array(account_id, account_name, kind, balance, json(factor))';

export const linesOf = (snapshotId: string): string => `
  SELECT json_group_array(${LINE} ORDER BY position)
  FROM snapshot_lines WHERE snapshot_id = ${snapshotId}`;

export const toAccount = (row: AccountRow): Account => ({
  ...row,
  balance: BigInt(row.balance),
  archived: row.archived === 1,
  factor: row.factor[0] && {
    mode: row.factor[0],
    value: BigInt(row.factor[1]),
    price: BigInt(row.factor[2]),
  },
});

export const toSnapshot = ([
  id,
  date,
  currency,
  note,
  createdAt,
  assets,
  liabilities,
]: SnapshotRow): Snapshot => ({
  id,
  date,
  currency,
  note,
  createdAt,
  ...makeTotals(BigInt(assets), BigInt(liabilities)),
});

export const toLine = ([accountId, accountName, kind, balance, factor]: LineRow): SnapshotLine => ({
  accountId,
  accountName,
  kind,
  balance: BigInt(balance),
  ...(factor && { factor: factorFromJson(factor) }),
});
