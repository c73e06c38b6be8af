import { useState, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { FigureLine, SectionLabel } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/Choice';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/domain/day';
import type { ImportOutcome } from '@/services/csv';

const FIRST_DATES = 6;
const MORE_DATES = 60;

interface DatesProps {
  netWorths: ImportOutcome['netWorths'];
  taken: ReadonlySet<Day>;
  replace: boolean;
  onReplace(replace: boolean): void;
}

/** The snapshots that the file gives, newest first. */
export function Dates({ netWorths, taken, replace, onReplace }: DatesProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_DATES);
  const clashCount = netWorths.filter(({ date }) => taken.has(date)).length;
  return (
    <View className="gap-2">
      <SectionLabel>{t('csv.dates')}</SectionLabel>
      {clashCount > 0 && (
        <SwitchRow
          on={replace}
          onPress={() => onReplace(!replace)}
          className="rounded-2xl bg-card p-4"
          testID="import-replace"
        >
          <Text className="text-ink">{t('csv.replace', { count: clashCount })}</Text>
        </SwitchRow>
      )}
      <Card className="py-2">
        {netWorths
          .slice(-shown)
          .reverse()
          .map(({ date, netWorth }) => (
            <FigureLine key={date} label={format.day(date)} testID="import-date">
              <Amount value={netWorth} variant="control" />
              {taken.has(date) && <Text variant="caption">{t(replace ? 'csv.replaced' : 'csv.kept')}</Text>}
            </FigureLine>
          ))}
        {shown < netWorths.length && (
          <Button small look="link" label={t('showOlder')} onPress={() => setShown(shown + MORE_DATES)} />
        )}
      </Card>
    </View>
  );
}
