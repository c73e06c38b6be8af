import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Hue } from '@/constants/theme';
import { KINDS_OF, sideOf, type Kind } from '@/domain/kind';
import type { Money } from '@/domain/money';
import { cn } from '@/utils/cn';

import { Amount } from './Amount';
import { Spread } from './ui/Card';
import { Segmented } from './ui/Choice';
import { Field } from './ui/Field';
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
import { Touchable } from './ui/Touchable';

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

export function KindTile({ kind, size }: { kind: Kind; size?: number }): ReactElement {
  return <IconTile {...KIND_LOOKS[kind]} size={size} />;
}

/** Heads a kind's rows with its subtotal. */
export const KindHeading = memo(function KindHeading({
  kind,
  total,
}: {
  kind: Kind;
  total: Money;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Spread className="pb-2 pt-3">
      <Text variant="label" level={2} className="text-sm">
        {t(`kinds.${kind}`)}
      </Text>
      <Amount value={total} variant="control" testID={`subtotal-${kind}`} />
    </Spread>
  );
});

/** The side, then the kinds of that side. */
export function KindPicker({ value, onChange }: { value: Kind; onChange(kind: Kind): void }): ReactElement {
  const { t } = useTranslation();
  const side = sideOf(value);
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
        onChange={(chosen) => chosen !== side && onChange(KINDS_OF[chosen][0])}
      />
      <Field label={t('account.kind')}>
        <View role="radiogroup" aria-label={t('account.kind')} className="flex-row flex-wrap gap-2">
          {KINDS_OF[side].map((kind) => (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={kind === value}
              testID={`kind-${kind}`}
              onPress={() => onChange(kind)}
              className={cn(
                'grow flex-row items-center justify-center gap-1.5 rounded-xl border px-2.5',
                kind === value ? 'border-accent bg-accent' : 'border-line bg-card',
              )}
            >
              <Icon
                glyph={KIND_LOOKS[kind].glyph}
                color={kind === value ? 'on-accent' : KIND_LOOKS[kind].hue}
                size={18}
              />
              <Text className={cn('font-dm-medium', kind === value ? 'text-on-accent' : 'text-ink')}>
                {t(`kind.${kind}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </Field>
    </View>
  );
}
