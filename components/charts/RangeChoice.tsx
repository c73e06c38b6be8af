import { memo, type ReactElement } from 'react';

import { useTranslate } from '../Translation';
import { Segmented } from '../ui/Choice';

const MONTHS = { '3M': 3, '1Y': 12, All: Infinity };

export const RangeChoice = memo(function RangeChoice({
  months,
  onChange,
}: {
  months: number;
  onChange(months: number): void;
}): ReactElement {
  const t = useTranslate();
  return (
    <Segmented
      label={t('charts.range')}
      options={(['3M', '1Y', 'All'] as const).map((range) => ({
        value: MONTHS[range],
        label: t(`charts.ranges.${range}`),
        testID: `range-${range}`,
      }))}
      value={months}
      onChange={onChange}
    />
  );
});
