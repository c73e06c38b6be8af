import { Fragment, useCallback, useState, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { KeypadFooter } from '@/components/keypad/KeypadFooter';
import { KeypadCaption, KeypadResult } from '@/components/keypad/KeypadResult';
import { useKeypad } from '@/components/keypad/useKeypad';
import { SectionLabel } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { usePageWidth, useTextScale } from '@/components/ui/Display';
import { FormScroll } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { Page } from '@/components/ui/Page';
import { useTapGuard } from '@/components/ui/Shield';
import { Text } from '@/components/ui/Text';
import { KINDS_OF, sideOf, type Kind } from '@/domain/kind';
import { totalsOf } from '@/domain/totals';
import { useActions, useAppState, usePosition } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';
import { cn } from '@/utils/cn';

import { NewAccountRow } from './NewAccountRow';
import { anotherRow, byKind, commonRows, readRow, type SeveralRow } from './severalRows';
import { AlreadyHadSwitch } from '../accounts/AccountSwitches';
import { failureText } from '../feedback';
import type { ScreenProps } from '../navigation/routes';
import { useFormExit } from '../navigation/useFormExit';

export function AddSeveralScreen({ navigation }: ScreenProps<'AddSeveral'>): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const { rules } = useFormat();
  const guard = useTapGuard();
  const [pageWidth, scale] = [usePageWidth(), useTextScale()];
  const limit = useAppState((state) => state.access.activeAccounts);
  const [rows, setRows] = useState(() => commonRows(t));
  const [wasAlreadyHad, setAlreadyHad] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const [finish, busy] = useFormExit(rows.some(({ text }) => text !== ''));
  // As the screen leaves, the accounts that it has saved must not count twice.
  const { active, last } = usePosition();

  const read = rows.map((row) => ({ ...row, ...readRow(row, rules) }));
  const added = read.flatMap(({ name, kind, amount: balance }) =>
    balance === undefined ? [] : { name, kind, balance, note: '', factor: null, wasAlreadyHad },
  );
  const faulty = read.find(({ error, nameFault }) => error ?? nameFault);
  const refusal = faulty ? t('confirm.fixErrors') : added.length === 0 && t('several.needsAmount');
  const count = active.length + added.length;

  const change = useCallback(
    (id: string, part: Partial<SeveralRow>) =>
      setRows((all) => all.map((row) => (row.id === id ? { ...row, ...part } : row))),
    [],
  );
  const fields = rows.map(({ id }) => id);
  const keypad = useKeypad({
    fields,
    read: (id) => ({ rules, text: rows.find((row) => row.id === id)?.text ?? '' }),
    write: (id, text) => change(id, { text }),
  });

  function addRow(kind: Kind): void {
    const row = anotherRow(rows, kind, t);
    setRows([...rows, row].sort(byKind));
    keypad.enter(row.id);
    guard.raise('finger');
  }

  const save = (): Promise<void> =>
    finish(
      async () => {
        if (faulty) keypad.enter(faulty.id);
        const result = refusal ? 'invalid' : await actions.addAccounts(added);
        setOutcome(result);
        if (result === 'locked') navigation.navigate('Paywall', { accountLimit: true });
        return result === 'saved';
      },
      () => navigation.popTo('Tabs', { screen: 'Dashboard' }),
    );

  return (
    <Page title={t('several.title')} onBack={navigation.goBack}>
      <FormScroll>
        <Text>
          {t('several.hint')}
          {limit < Infinity && ` ${t('several.limit', { limit, count: active.length })}`}
        </Text>
        {last && <AlreadyHadSwitch count={rows.length} on={wasAlreadyHad} onChange={setAlreadyHad} />}
        <View className="-mt-3">
          {(['asset', 'liability'] as const).map((side) => (
            <Fragment key={side}>
              <SectionLabel>{t(`breakdown.${side}`)}</SectionLabel>
              {rows
                .filter(({ kind }) => sideOf(kind) === side)
                .map((row) => (
                  <NewAccountRow
                    key={row.id}
                    row={row}
                    keypad={keypad}
                    wasSaveTried={outcome !== undefined}
                    onChange={change}
                  />
                ))}
              <View className="flex-row flex-wrap border-t border-line">
                {KINDS_OF[side].map((kind) => (
                  <Button
                    key={kind}
                    small
                    look="link"
                    label={`+ ${t(`kind.${kind}`)}`}
                    aria-label={t('several.another', { kind: t(`kind.${kind}`) })}
                    onPress={() => addRow(kind)}
                    testID={`another-${kind}`}
                  />
                ))}
              </View>
            </Fragment>
          ))}
        </View>
      </FormScroll>
      <KeypadFooter
        keypad={keypad}
        fields={fields}
        error={(outcome && refusal) || failureText(outcome)}
        save={{ onPress: save, busy, testID: 'several-save' }}
      >
        <View className="min-h-11 flex-row items-end justify-between gap-2 px-1">
          <KeypadResult keypad={keypad} room={pageWidth * 0.42} whenEmpty={t('several.none')} />
          <View className="ml-auto shrink items-end" testID="new-accounts-total">
            <KeypadCaption className={cn('text-right', count > limit && 'font-dm-bold text-caution')}>
              {t(count > limit ? 'several.pastLimit' : 'several.tally', { count, limit })}
            </KeypadCaption>
            <Amount
              value={totalsOf([...active, ...added]).netWorth}
              withCode
              size={16 / scale}
              room={pageWidth * 0.5}
            />
          </View>
        </View>
      </KeypadFooter>
    </Page>
  );
}
