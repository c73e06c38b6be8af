// The rows of Snapshot Confirm, before anything is typed.
import type { Account } from './account';
import { currentFactor } from './account';
import { isNewer, type Day } from './day';
import { productOf, type Factor } from './factor';
import { onSameSide } from './kind';
import type { Money } from './money';
import type { SheetPlan } from './sheetPlan';
import { linesByAccount, type LinesBySnapshot, type Snapshot, type SnapshotLine } from './snapshot';

export interface SheetRow extends Pick<SnapshotLine, 'accountId' | 'accountName' | 'kind'> {
  /** Absent when the line has outlived its account. */
  account?: Account;
  /** Its line in the snapshot that saving replaces. */
  savedLine?: SnapshotLine;
  /** What the row holds while untouched, and the day that this is true for. */
  start: { balance: Money; day: Day } | null;
  /** With it, the row asks for the price or the whole. */
  factor: Factor | null;
  /** Listed only on request: an archived account, or one that the corrected snapshot lacks. */
  isExtra: boolean;
}

type Start = Pick<SheetRow, 'start' | 'factor'>;

/** Units or a share that have changed since the date give way to the last snapshot's, at the live price. */
function liveStart(
  account: Account,
  lastLine: SnapshotLine | undefined,
  plan: SheetPlan,
  currency: string,
): Start {
  const { balance, balanceAsOf: day, factorSince } = account;
  const factor = currentFactor(account);
  const held = isNewer(factorSince, plan.date, plan.today) ? lastLine?.factor : undefined;
  if (!factor || held?.mode !== factor.mode) return { start: { balance, day }, factor };
  const then = { ...factor, value: held.value };
  return { start: { balance: productOf(then, currency), day }, factor: then };
}

export function startingRows(
  accounts: readonly Account[],
  plan: SheetPlan,
  lines: LinesBySnapshot,
  currency: string,
): SheetRow[] {
  const linesOf = (snapshot?: Snapshot): Map<string, SnapshotLine> =>
    linesByAccount(snapshot && lines.get(snapshot.id));
  const source = plan.source === 'saved' || plan.source === 'earlier' ? plan[plan.source] : undefined;
  const [sourceLines, savedLines, lastLines] = [linesOf(source), linesOf(plan.saved), linesOf(plan.last)];
  const byId = new Map(accounts.map((account) => [account.id, account]));

  function fromLine({ balance, factor, ...line }: SnapshotLine, day: Day): SheetRow {
    const account = byId.get(line.accountId);
    // A correction keeps its frozen names and kinds. A new snapshot takes today's, unless the side has changed.
    const present = account &&
      plan.source === 'earlier' && {
        accountName: account.name,
        kind: onSameSide(line, account) ? account.kind : line.kind,
      };
    return { ...line, ...present, account, start: { balance, day }, factor: factor ?? null, isExtra: false };
  }

  const fromAccount = (account: Account): SheetRow => ({
    accountId: account.id,
    accountName: account.name,
    kind: account.kind,
    account,
    ...liveStart(account, lastLines.get(account.id), plan, currency),
    ...((plan.source !== 'live' || account.archived) && { start: null }),
    isExtra: account.archived || plan.source === 'saved',
  });

  const rows = new Map<string, SheetRow>();
  if (plan.source !== 'saved') for (const account of accounts) rows.set(account.id, fromAccount(account));
  if (source) for (const [id, line] of sourceLines) rows.set(id, fromLine(line, source.date));
  for (const account of accounts) if (!rows.has(account.id)) rows.set(account.id, fromAccount(account));
  return [...rows.values()].map((row) => ({ ...row, savedLine: savedLines.get(row.accountId) }));
}
