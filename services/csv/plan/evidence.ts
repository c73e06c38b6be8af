// What a column's own heading and signs say about it.
import { sideOf, type Kind } from '@/domain/kind';

import { kindOn } from './choices';
import type { Column } from '../types';
import { kindIn, namesFlow, plainKindIn } from '../words';

export const isSumOrFlow = ({ role, name, tag }: Column): boolean =>
  !tag && (role !== undefined || namesFlow(name));

const FEW_COINS = 10_000n;

const mayBeCoins = ({ values }: Column): boolean =>
  values.some(Boolean) && values.every((value = 0n) => value < FEW_COINS);

/** Without `isSure`, the kind is only a suggestion. Evidence that points to both sides is none. */
export function evidenceFor(column: Column): { kind: Kind; isSure: boolean } {
  const { name, tag, role, type = '', sections = [], counts } = column;
  if (tag) return { kind: tag, isSure: true };
  const suggested = role === 'debts' ? 'other_debt' : (kindIn(name) ?? 'other_asset');
  if (isSumOrFlow(column)) return { kind: suggested, isSure: false };

  const plain = plainKindIn(name);
  if (plain === 'crypto' && mayBeCoins(column)) return { kind: plain, isSure: false };
  const typed = kindIn(type);
  const stated = typed ? [typed] : sections.flatMap((text) => kindIn(text) ?? []);
  // The type "Asset" settles the side, whereas "Property" may well group a house with its mortgage.
  const kinds = plain && !typed?.startsWith('other_') ? [...stated, plain] : [...stated];
  if (stated.length === 0 && counts.negative > 0 && counts.positive === 0) kinds.push('other_debt');
  const [kind = suggested] = kinds;
  return {
    kind: kind.startsWith('other_') ? kindOn(sideOf(kind), column) : kind,
    isSure: new Set(kinds.map(sideOf)).size === 1,
  };
}
