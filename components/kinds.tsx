import { memo, useState, type ReactElement } from 'react';

import type { Hue } from '@/constants/theme';
import { KINDS_OF, sideOf, type Kind, type Side } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { cn } from '@/utils/cn';

import { Amount } from './Amount';
import { useTranslate } from './Translation';
import { Spread } from './ui/Card';
import { Radios, Segmented } from './ui/Choice';
import { Field } from './ui/Field';
import { View } from './ui/host';
import { Icon, IconTile } from './ui/Icon';
import {
  Banknote,
  Bitcoin,
  Car,
  ChartLine,
  CreditCard,
  Gem,
  HandCoins,
  House,
  Landmark,
  Receipt,
  type Glyph,
} from './ui/icons';
import { Text } from './ui/Text';

export const KIND_LOOKS: Record<Kind, { glyph: Glyph; hue: Hue }> = {
  cash: { glyph: Banknote, hue: 'green' },
  investment: { glyph: ChartLine, hue: 'violet' },
  real_estate: { glyph: House, hue: 'brick' },
  vehicle: { glyph: Car, hue: 'blue' },
  crypto: { glyph: Bitcoin, hue: 'amber' },
  other_asset: { glyph: Gem, hue: 'slate' },
  mortgage: { glyph: Landmark, hue: 'rose' },
  loan: { glyph: HandCoins, hue: 'teal' },
  credit_card: { glyph: CreditCard, hue: 'loss' },
  other_debt: { glyph: Receipt, hue: 'slate' },
};

export function KindTile({
  kind,
  ...props
}: {
  kind: Kind;
  size?: number;
  className?: string;
}): ReactElement {
  return <IconTile {...KIND_LOOKS[kind]} {...props} />;
}

/** Heads a kind's rows with its subtotal. */
export const KindHeading = memo(function KindHeading({
  kind,
  total,
}: {
  kind: Kind;
  total: Money;
}): ReactElement {
  const t = useTranslate();
  return (
    <Spread className="pb-2 pt-3">
      <Text variant="label" level={2} className="text-sm">
        {t(`kinds.${kind}`)}
      </Text>
      <Amount value={total} variant="control" testID={`subtotal-${kind}`} />
    </Spread>
  );
});

/** The side, then the kinds of that side. Going back to a side gives the kind that it was left at. */
export function KindPicker({ value, onChange }: { value: Kind; onChange(kind: Kind): void }): ReactElement {
  const t = useTranslate();
  const side = sideOf(value);
  const [leftAt, setLeftAt] = useState<Kind>();
  function changeSide(chosen: Side): void {
    if (chosen === side) return;
    setLeftAt(value);
    onChange(leftAt ?? KINDS_OF[chosen][0]);
  }
  return (
    <View className="gap-4">
      <Segmented
        label={t('account.side')}
        options={(['asset', 'liability'] as const).map((each) => ({
          value: each,
          label: t(`sides.${each}`),
          testID: `side-${each}`,
        }))}
        value={side}
        onChange={changeSide}
      />
      <Field label={t('account.kind')}>
        <Radios
          label={t('account.kind')}
          options={KINDS_OF[side].map((kind) => ({
            value: kind,
            label: t(`kind.${kind}`),
            testID: `kind-${kind}`,
          }))}
          value={value}
          onChange={onChange}
          className="gap-2"
          look={({ value: kind, label }, isChosen) => ({
            className: cn(
              'grow flex-row items-center justify-center gap-1.5 rounded-xl border px-2.5',
              isChosen ? 'border-accent bg-accent' : 'border-line bg-card',
            ),
            children: (
              <>
                <Icon
                  glyph={KIND_LOOKS[kind].glyph}
                  color={isChosen ? 'on-accent' : KIND_LOOKS[kind].hue}
                  size={18}
                />
                <Text className={cn('font-dm-medium', isChosen ? 'text-on-accent' : 'text-ink')}>
                  {label}
                </Text>
              </>
            ),
          })}
        />
      </Field>
    </View>
  );
}
