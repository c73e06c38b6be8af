import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useFormat } from '@/components/Format';
import { KindPicker } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Pills, Segmented, SwitchRow } from '@/components/ui/Choice';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/domain/account';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { useAppState } from '@/hooks/useTracker';
import { arrivesArchived, asAccount, asNew } from '@/services/csv';

import type { ColumnProps } from './ColumnRow';

type Use = 'new' | 'existing' | 'leaveOut';

/** Makes a column any kind of account, matches it to one of the user's, or leaves it out. */
export function ColumnSheet({
  file,
  column,
  choice,
  onAnswer,
  onClose,
}: ColumnProps & { onClose(): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const accounts = useAppState((state) => state.accounts);
  const isArchived = useAppState((state) => arrivesArchived(file, column, choice, state));
  const name = shortened(column.name, NAME_LIMIT);
  const [use, setUse] = useState<Use | undefined>(
    choice.use === 'account' ? (choice.accountId ? 'existing' : 'new') : choice.use,
  );
  const uses: Use[] = accounts.length > 0 ? ['new', 'existing', 'leaveOut'] : ['new', 'leaveOut'];

  function choose(chosen: Use | undefined): void {
    setUse(chosen);
    if (chosen === 'new') onAnswer(asNew(choice.kind));
    if (chosen === 'leaveOut') onAnswer({ use: chosen });
  }

  return (
    <Sheet tall label={name} onClose={onClose}>
      <SheetHeader title={name} onClose={onClose} />
      <ScrollView contentContainerStyle={{ gap: 16, paddingHorizontal: 16, paddingBottom: 40 }}>
        <Segmented
          label={t('csv.uses.label')}
          options={uses.map((value) => ({
            value,
            label: t(`csv.uses.${value}`),
            testID: `import-as-${value}`,
          }))}
          value={use}
          onChange={choose}
        />
        {(use === 'new' || !use) && (
          <KindPicker
            value={choice.kind}
            onChange={(kind) => {
              setUse('new');
              onAnswer(asNew(kind));
            }}
          />
        )}
        {use === 'existing' && (
          <Pills
            label={t('csv.yourAccounts')}
            options={accounts.map(({ id, name: own, kind }) => ({
              value: id,
              label: `${own} · ${t(`kind.${kind}`)}`,
            }))}
            value={choice.use === 'account' ? choice.accountId : undefined}
            onChange={(id) => onAnswer(asAccount(accounts.find((account) => account.id === id) as Account))}
          />
        )}
        {choice.use === 'account' && choice.stopsEarly && (
          <SwitchRow
            on={choice.isClosed === true}
            onPress={() => onAnswer({ isClosed: !choice.isClosed })}
            testID="import-closed"
          >
            <Text className="text-ink">
              {t('csv.closedAfter', { date: format.day(file.dates[column.last] ?? '') })}
            </Text>
          </SwitchRow>
        )}
        {choice.use === 'account' && (
          <SwitchRow
            on={!isArchived}
            onPress={() => onAnswer({ isArchived: !isArchived })}
            testID="import-active"
          >
            <Text className="text-ink">{t('csv.counts')}</Text>
          </SwitchRow>
        )}
        <Button label={t('kindScreen.done')} onPress={onClose} />
      </ScrollView>
    </Sheet>
  );
}
