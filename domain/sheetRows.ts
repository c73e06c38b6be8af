// The rows of Snapshot Confirm, before anything is typed.
import { onSameSide, stampOf, type Account } from './account';
import type { Day } from './day';
import { EMPTY, LIVE, NEW_SNAPSHOT } from './draft';
import type { Factor } from './factor';
import { groupByKind, sideOf } from './kind';
import type { Money } from './money';
import type { SnapshotLine } from './snapshot';

export interface SheetRow extends Omit<SnapshotLine, 'balance'> {
  /** Absent when the line has outlived its account. */
  account?: Account;
  /** What the row holds while untouched, and the day that this is true for. */
  start: { balance: Money; day: Day } | null;
  /** With it, the row asks for the price or the whole. A correction has none. */
  factor: Factor | null;
  /** Changes whenever what a typed amount would replace has changed. */
  stamp: string;
  /** Listed only on request: an archived account, or one that the corrected snapshot lacks. */
  isExtra: boolean;
}

/** What untouched rows hold. */
export type SheetBase =
  { type: 'live' | 'empty' } | { type: 'earlier' | 'correction'; date: Day; lines: readonly SnapshotLine[] };

const PLAIN_BASES: Record<string, SheetBase> = { [LIVE]: { type: 'live' }, [EMPTY]: { type: 'empty' } };

/** A draft's base, unless it is a snapshot, whose lines have to be read. */
export const plainBase = (key: string, base: string): SheetBase | undefined =>
  key === NEW_SNAPSHOT && (base === LIVE || base === EMPTY) ? PLAIN_BASES[base] : undefined;

const accountRow = (account: Account): SheetRow => ({
  accountId: account.id,
  accountName: account.name,
  kind: account.kind,
  account,
  start: null,
  factor: account.factor,
  stamp: stampOf(account),
  isExtra: account.archived,
});

const lineRow = ({ balance, ...line }: SnapshotLine, day: Day, account?: Account): SheetRow => ({
  ...line,
  account,
  start: { balance, day },
  factor: null,
  stamp: `${sideOf(line.kind)} ${balance}`,
  isExtra: false,
});

function unordered(accounts: readonly Account[], base: SheetBase): SheetRow[] {
  if (!('lines' in base)) {
    return accounts.map((account) => ({
      ...accountRow(account),
      start:
        base.type === 'live' && !account.archived
          ? { balance: account.balance, day: account.balanceAsOf }
          : null,
    }));
  }
  const byId = new Map(accounts.map((account) => [account.id, account]));
  const lines = new Map(base.lines.map((line) => [line.accountId, line]));
  const frozen = base.lines.map((line) => lineRow(line, base.date, byId.get(line.accountId)));
  if (base.type === 'correction') {
    const missing = accounts.filter(({ id }) => !lines.has(id));
    return [
      ...frozen,
      ...missing.map((account) => ({ ...accountRow(account), factor: null, stamp: '', isExtra: true })),
    ];
  }
  const living = accounts.map((account) => {
    const line = lines.get(account.id);
    if (!line) return accountRow(account);
    const kind = onSameSide(line, account) ? account.kind : line.kind;
    return { ...accountRow(account), kind, start: { balance: line.balance, day: base.date }, isExtra: false };
  });
  return [...living, ...frozen.filter((row) => !row.account)];
}

export const sheetRows = (accounts: readonly Account[], base: SheetBase): SheetRow[] =>
  groupByKind(unordered(accounts, base)).flatMap((group) => group.items);
