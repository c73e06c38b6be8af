import type { ReactElement, ReactNode } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { FigureLine } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Money } from '@/domain/money';
import { movementBetween, type AccountSpans, type Mover, type Movers } from '@/domain/movement';
import type { FullSnapshot } from '@/domain/snapshot';
import { useAppState } from '@/hooks/useTracker';

/** Accounts that only one of the two snapshots holds. They did not grow or shrink, so they stand apart. */
const APART = ['newlyListed', 'added', 'backIn', 'closed', 'leftOut'] as const;

interface PartProps {
  label: string;
  effect: Money;
  strong?: boolean;
  isNeutral?: boolean;
}

function Part({ label, effect, strong, isNeutral }: PartProps): ReactElement {
  return (
    <FigureLine label={label} strong={strong} testID="moved-part">
      <Amount
        value={effect}
        changeOf="asset"
        variant="control"
        className={isNeutral ? 'text-body' : undefined}
      />
    </FigureLine>
  );
}

const bySign = <Label extends string>(effect: Money, up: Label, down: Label, same: Label): Label => {
  if (effect === 0n) return same;
  return effect > 0n ? up : down;
};

function Group({ name, movers }: { name: 'kept' | (typeof APART)[number]; movers: Movers }): ReactNode {
  const t = useTranslate();
  const { named, otherCount, otherEffect } = movers;
  const isApart = name !== 'kept';
  const labelOf = (mover: Mover): string =>
    isApart || mover.side === 'asset'
      ? mover.name
      : t(mover.effect > 0n ? 'detail.paidDown' : 'detail.grew', { name: mover.name });
  if (named.length === 0) return null;
  return (
    <>
      <Text variant="label" className="pb-1 pt-4">
        {t(`detail.groups.${name}`)}
      </Text>
      {named.map((mover) => (
        <Part key={mover.accountId} label={labelOf(mover)} effect={mover.effect} isNeutral={isApart} />
      ))}
      {otherCount > 0 && (
        <Part label={t('detail.others', { count: otherCount })} effect={otherEffect} isNeutral={isApart} />
      )}
    </>
  );
}

interface WhatMovedProps {
  before: FullSnapshot;
  after: FullSnapshot;
  spans: AccountSpans;
}

/** Splits the change in net worth twice, in sum and by account. Each figure is an effect, so each split adds up. */
export function WhatMoved({ before, after, spans }: WhatMovedProps): ReactElement {
  const t = useTranslate();
  const accounts = useAppState((state) => state.accounts);
  const alreadyHad = useAppState((state) => state.settings.alreadyHad);
  const movement = movementBetween(before, after, accounts, spans, alreadyHad);
  const { assets, debts } = movement;
  const apart = APART.filter((name) => movement[name].named.length > 0);
  // Money may only have moved into a new account or out of a closed one, so then no part is a gain or a loss.
  const isNeutral = apart.length > 0;
  const assetsLabel = isNeutral ? 'assetsKept' : bySign(assets, 'assetsUp', 'assetsDown', 'assetsSame');
  return (
    <Card className="rounded-3xl" testID="what-moved">
      <Text variant="heading" level={2} className="pb-1">
        {t('detail.moved', { date: useFormat().day(before.date) })}
      </Text>
      {apart.map((name) => (
        <Part key={name} label={t(`detail.totals.${name}`)} effect={movement[name].effect} isNeutral />
      ))}
      <Part label={t(`detail.${assetsLabel}`)} effect={assets} isNeutral={isNeutral} />
      <Part
        label={t(`detail.${bySign(debts, 'debtPaid', 'debtAdded', 'debtSame')}`)}
        effect={debts}
        isNeutral={isNeutral}
      />
      <Part label={t('detail.change')} effect={after.netWorth - before.netWorth} strong />
      {[...apart, 'kept' as const].map((name) => (
        <Group key={name} name={name} movers={movement[name]} />
      ))}
    </Card>
  );
}
