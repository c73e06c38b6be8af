import { abs, type Money } from '@/domain/money';

import type { Choice, Column } from './types';
import type { Role } from './words';

/** The file's own net worth on each date, or else its assets less its debts. Only what is left out counts as a total. */
export function ownTotal(
  columns: readonly Column[],
  choices: readonly Pick<Choice, 'use'>[],
): { name: string; values: (Money | undefined)[] } | undefined {
  const find = (role: Role): Column | undefined =>
    columns.findLast((column, index) => column.role === role && choices[index]?.use === 'leaveOut');
  const [net, assets, debts] = [find('net'), find('assets'), find('debts')];
  if (net || !assets || !debts) return net;
  return {
    name: `${assets.name} − ${debts.name}`,
    values: assets.values.map((owned, index) => {
      const owed = debts.values[index];
      return owned === undefined || owed === undefined ? undefined : owned - abs(owed);
    }),
  };
}

/** What a column holds on each date. Gaps carry the last value forward, up to its last if it is closed. */
export function carried({ values, last }: Column, isClosed: boolean | undefined): (Money | undefined)[] {
  let held: Money | undefined;
  return values.map((value, index) => (isClosed && index > last ? undefined : (held = value ?? held)));
}
