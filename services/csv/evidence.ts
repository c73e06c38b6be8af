// What a column's own heading, signs and name say about it, before any arithmetic.
import type { Account } from '@/domain/account';
import { sideOf, type Kind, type Side } from '@/domain/kind';
import { abs } from '@/domain/money';
import { NAME_LIMIT, shortened } from '@/domain/text';

import type { Column, ImportFile, Reason } from './types';
import { kindIn, nameKey, namesFlow, plainKindIn } from './words';

/** The kind that a value against its account's side takes: an overdraft is a debt, a card in credit cash. */
export const OTHER_SIDE: Record<Side, Kind> = { asset: 'other_debt', liability: 'cash' };

/** Without `by`, the kind is only a first suggestion. */
export interface Evidence {
  kind: Kind;
  by?: Extract<
    Reason['by'],
    'tag' | 'type' | 'section' | 'match' | 'name' | 'negative' | 'inTotal' | 'standIn'
  >;
  account?: Account;
}

export const isAllNegative = ({ values }: Column): boolean =>
  values.some(Boolean) && values.every((value = 0n) => value <= 0n);

/** A kind on this side: the one that the name suggests, if it can be. */
export function kindOn(side: Side, { name }: Column): Kind {
  const named = kindIn(name);
  if (named && sideOf(named) === side) return named;
  return side === 'asset' ? 'other_asset' : 'other_debt';
}

const FEW_COINS = 10_000n;

const mayBeCoins = ({ values }: Column): boolean =>
  values.some(Boolean) && values.every((value = 0n) => value < FEW_COINS);

function fromFile(column: Column): Evidence {
  if (column.tag) return { kind: column.tag, by: 'tag' };
  const exact = (kind: Kind): Kind => (kind.startsWith('other_') ? kindOn(sideOf(kind), column) : kind);
  const plain = column.role || namesFlow(column.name) ? undefined : plainKindIn(column.name);
  const named = plain === 'crypto' && mayBeCoins(column) ? undefined : plain;
  const typed = column.role ? undefined : kindIn(column.type ?? '');
  // "Asset" settles the side. "Property" may well group a house with its mortgage.
  if (typed && named && !typed.startsWith('other_') && sideOf(typed) !== sideOf(named))
    return { kind: named };
  if (typed) return { kind: exact(typed), by: 'type' };

  const sections = column.role ? [] : (column.sections ?? []).flatMap((text) => kindIn(text) ?? []);
  const [section] = sections;
  const isNegative = isAllNegative(column);
  if (section) {
    const sides = new Set([...sections, named ?? section].map(sideOf));
    return sides.size === 1 ? { kind: exact(section), by: 'section' } : { kind: section };
  }
  if (named && !(isNegative && sideOf(named) === 'asset')) return { kind: named, by: 'name' };
  // A column of changes starts on the second date, and may well have only fallen.
  const mayBeChange = !column.values[0] && Boolean(column.values[1]);
  if (isNegative && !column.role)
    return { kind: kindOn('liability', column), by: mayBeChange ? undefined : 'negative' };
  return { kind: kindIn(column.name) ?? 'other_asset' };
}

/**
 * The account is on the other side only because this file's own value put it there: an overdraft that the last
 * import left as a debt must not turn the account's other balances into debts.
 */
function wasCrossed({ values }: Column, kind: Kind, account: Account, dates: readonly string[]): boolean {
  const value = values[dates.indexOf(account.balanceAsOf)];
  if (account.kind !== OTHER_SIDE[sideOf(kind)] || value === undefined || abs(value) !== account.balance)
    return false;
  return sideOf(kind) === 'asset' ? value < 0n : values.some((each = 0n) => each < 0n);
}

/** Each column's evidence. Where names repeat, the closest pairs of column and account are matched first. */
export function evidenceFor({ columns, dates }: ImportFile, accounts: readonly Account[]): Evidence[] {
  const evidence = columns.map(fromFile);
  const unmatched = new Map<string, Account[]>();
  for (const account of [...accounts].sort((a, b) => Number(a.archived) - Number(b.archived)))
    unmatched.set(nameKey(account.name), [...(unmatched.get(nameKey(account.name)) ?? []), account]);

  const isStated = ({ by }: Evidence): boolean => by === 'tag' || by === 'type' || by === 'section';
  const passes: ((account: Account, own: Evidence, column: Column) => boolean)[] = [
    ({ kind, balance }, own, { values, last }) => kind === own.kind && balance === abs(values[last] ?? 0n),
    ({ kind }, own) => own.by !== undefined && kind === own.kind,
    ({ kind }, own) => own.by !== undefined && sideOf(kind) === sideOf(own.kind),
    (account, own, column) => !isStated(own) || wasCrossed(column, own.kind, account, dates),
  ];
  for (const fits of passes) {
    columns.forEach((column, index) => {
      const own = evidence[index] as Evidence;
      const namesakes = unmatched.get(nameKey(shortened(column.name, NAME_LIMIT))) ?? [];
      const account = own.account ? undefined : namesakes.find((each) => fits(each, own, column));
      if (!account) return;
      namesakes.splice(namesakes.indexOf(account), 1);
      const kind = wasCrossed(column, own.kind, account, dates) ? own.kind : account.kind;
      evidence[index] = { kind, by: 'match', account };
    });
  }
  return evidence;
}
