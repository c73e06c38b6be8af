import type { ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/services/billing/types';
import { cn } from '@/utils/cn';

export function PlanOffer({
  product: { id, price },
  busy,
  onBuy,
}: {
  product: Product;
  busy: boolean;
  onBuy(): void;
}): ReactElement {
  const t = useTranslate();
  const isFeatured = id === 'yearly';
  const ink = isFeatured ? 'text-navy' : 'text-white';
  const [plan, period] = [t(`paywall.products.${id}`), t(`paywall.periods.${id}`)];
  return (
    <Spread className={cn('gap-y-2 rounded-3xl px-5 py-3', isFeatured ? 'bg-coral' : 'bg-navy-light')}>
      <View className="max-w-full">
        <Text variant="control" className={ink}>
          {plan}
        </Text>
        <Text variant="headline" className={ink}>
          {price}
          <Text className={ink}>{` ${period}`}</Text>
        </Text>
      </View>
      <Button
        small
        look="white"
        label={t('paywall.buy')}
        aria-label={t('paywall.buyLabel', { plan, price, period })}
        busy={busy}
        onPress={onBuy}
        className="px-6"
        testID={`buy-${id}`}
      />
    </Spread>
  );
}
