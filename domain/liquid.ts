// What could be spent: what is owned less what is owed, over the accounts that count as liquid.
import { worthOf, type Kind } from './kind';
import { sum, type Money } from './money';
import type { SnapshotLine } from './snapshot';

/** By account id, where the user has overruled the kind. It is kept apart so that it outlives a deleted account, as its lines do. */
export type LiquidOverrides = Readonly<Record<string, boolean>>;

const NOT_LIQUID: readonly Kind[] = ['real_estate', 'vehicle', 'other_asset', 'mortgage'];

export const isLiquidByDefault = (kind: Kind): boolean => !NOT_LIQUID.includes(kind);

export const isLiquid = ({ accountId, kind }: SnapshotLine, overrides: LiquidOverrides): boolean =>
  overrides[accountId] ?? isLiquidByDefault(kind);

export const liquidWorthOf = (lines: readonly SnapshotLine[], overrides: LiquidOverrides): Money =>
  sum(lines.filter((line) => isLiquid(line, overrides)).map(worthOf));
