import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { FigureLine } from '@/components/Row';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { moversBetween } from '@/domain/comparison';
import type { Money } from '@/domain/money';
import type { FullSnapshot } from '@/domain/snapshot';

function Part({ label, effect, strong }: { label: string; effect: Money; strong?: boolean }): ReactElement {
  return (
    <FigureLine label={label} strong={strong} testID="moved-part">
      <Amount value={effect} changeOf="asset" variant="control" />
    </FigureLine>
  );
}

const bySign = <Label,>(effect: Money, up: Label, down: Label, same: Label): Label => {
  if (effect === 0n) return same;
  return effect > 0n ? up : down;
};

/** Splits the change in net worth twice, by side and by account. Each figure is an effect, so each split adds up. */
export function WhatMoved({ before, after }: { before: FullSnapshot; after: FullSnapshot }): ReactElement {
  const { t } = useTranslation();
  const assets = after.totalAssets - before.totalAssets;
  const debt = before.totalLiabilities - after.totalLiabilities;
  const { named, otherCount, otherEffect } = moversBetween(before.lines, after.lines);
  return (
    <Card className="rounded-3xl">
      <Text variant="heading" level={2} className="pb-1">
        {t('detail.moved', { date: useFormat().day(before.date) })}
      </Text>
      <Part
        label={bySign(assets, t('detail.assetsUp'), t('detail.assetsDown'), t('detail.assetsSame'))}
        effect={assets}
      />
      <Part
        label={bySign(debt, t('detail.debtPaid'), t('detail.debtAdded'), t('detail.debtSame'))}
        effect={debt}
      />
      <Part label={t('detail.change')} effect={assets + debt} strong />
      {named.length > 0 && (
        <Text variant="label" className="pb-1 pt-4">
          {t('detail.movers')}
        </Text>
      )}
      {named.map(({ accountId, name, effect }) => (
        <Part key={accountId} label={name} effect={effect} />
      ))}
      {otherCount > 0 && <Part label={t('detail.others', { count: otherCount })} effect={otherEffect} />}
    </Card>
  );
}
