import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useFormat } from '@/components/Format';
import { KindPicker } from '@/components/kinds';
import { Button } from '@/components/ui/Button';
import { Pills, Segmented, SwitchRow } from '@/components/ui/Choice';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
import type { Account } from '@/domain/account';
import type { Day } from '@/domain/day';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { answerClosed, answerUse, asAccount, asKind, type Choice, type Column } from '@/services/csv';

interface ColumnSheetProps {
  column: Column;
  choice: Choice;
  /** The date of its last value, if that is not the file's last. */
  stopsOn?: Day;
  /** The accounts that no other column continues. */
  accounts: readonly Account[];
  onChange(choice: Choice): void;
  onClose(): void;
}

type Use = 'new' | 'existing' | 'leaveOut';

/** Makes a column any kind of account, matches it to one of the user's, or leaves it out. */
export function ColumnSheet({
  column,
  choice,
  stopsOn,
  accounts,
  onChange,
  onClose,
}: ColumnSheetProps): ReactElement {
  const t = useWords();
  const format = useFormat();
  const name = shortened(column.name, NAME_LIMIT);
  const [use, setUse] = useState<Use | undefined>(
    choice.use === 'account' ? (choice.accountId ? 'existing' : 'new') : choice.use,
  );
  const uses: Use[] = accounts.length > 0 ? ['new', 'existing', 'leaveOut'] : ['new', 'leaveOut'];

  function choose(chosen: Use | undefined): void {
    setUse(chosen);
    if (chosen === 'new') onChange(asKind(choice, column, choice.kind));
    if (chosen === 'leaveOut') onChange(answerUse(choice, column, chosen));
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
              onChange(asKind(choice, column, kind));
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
            onChange={(id) =>
              onChange(asAccount(choice, column, accounts.find((account) => account.id === id) as Account))
            }
          />
        )}
        {choice.use === 'account' && stopsOn && (
          <SwitchRow
            on={choice.isClosed === true}
            onPress={() => onChange(answerClosed(choice, !choice.isClosed))}
            testID="import-closed"
          >
            <Text className="text-ink">{t('csv.closedAfter', { date: format.day(stopsOn) })}</Text>
          </SwitchRow>
        )}
        {choice.use === 'account' && (
          <SwitchRow
            on={!choice.isArchived}
            onPress={() => onChange({ ...choice, isArchived: !choice.isArchived })}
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
