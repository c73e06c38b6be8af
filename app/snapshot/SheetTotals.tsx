import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Change } from '@/components/Amount';
import { Spread } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsCramped } from '@/components/ui/Display';
import type { Day } from '@/domain/day';
import type { Money } from '@/domain/money';
import { snapshotBefore } from '@/domain/snapshot';
import type { Totals } from '@/domain/totals';
import { useVisibleSnapshots } from '@/hooks/useApp';

/** Follows each keystroke. With very large text only the net worth stays, to leave room for the fields. */
export function SheetTotals({ totals, date }: { totals: Totals; date: Day }): ReactElement {
  const { t } = useTranslation();
  const before = snapshotBefore(useVisibleSnapshots(), date);
  const isRoomy = !useIsCramped();
  const side = (name: 'assets' | 'liabilities', value: Money): ReactElement => (
    <Text variant="caption">
      {`${t(name)} `}
      <Amount value={value} variant="caption" className="font-dm-bold text-ink" testID={`snapshot-${name}`} />
    </Text>
  );
  return (
    <Spread>
      <View className="max-w-full">
        {isRoomy && <Text variant="caption">{t('netWorth')}</Text>}
        <Amount value={totals.netWorth} withCode size={22} testID="snapshot-net-worth" />
        {isRoomy && before && <Change from={before.netWorth} to={totals.netWorth} />}
      </View>
      {isRoomy && (
        <View className="ml-auto items-end gap-0.5">
          {side('assets', totals.totalAssets)}
          {side('liabilities', totals.totalLiabilities)}
        </View>
      )}
    </Spread>
  );
}
