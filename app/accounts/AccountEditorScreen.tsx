import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { KeypadFooter } from '@/components/keypad/KeypadFooter';
import { KeypadResult } from '@/components/keypad/KeypadResult';
import { useKeypad } from '@/components/keypad/useKeypad';
import { NoteField } from '@/components/NoteField';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { usePageWidth } from '@/components/ui/Display';
import { FormScroll } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { Archive, Trash } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { useFrozenWhile } from '@/hooks/useFrozenWhile';
import { useAppState } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';

import { AlreadyHadSwitch, LiquidSwitch } from './AccountSwitches';
import { BalanceCard } from './BalanceCard';
import { AccountHistory } from './BalanceHistory';
import { NameAndKind } from './NameAndKind';
import { useAccountForm } from './useAccountForm';
import { useAccountRemoval } from './useAccountRemoval';
import { failureText } from '../feedback';
import type { ScreenProps } from '../navigation/routes';
import { useFormExit } from '../navigation/useFormExit';

export function AccountEditorScreen({ navigation, route }: ScreenProps<'AccountEditor'>): ReactElement {
  const t = useTranslate();
  const removal = useAccountRemoval();
  const { accountId, kind = 'cash', date } = route.params ?? {};
  const [outcome, setOutcome] = useState<Outcome>();
  const nameInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);

  const live = useAppState(({ accounts }) => accounts.find(({ id }) => id === accountId));
  // Once deleted, it stays on screen until the editor has closed.
  const account = useFrozenWhile(live, live === undefined);
  const form = useAccountForm(account, kind, date);
  const [finish, busy] = useFormExit(form.dirty);
  const isNewcomer = useAppState(({ position: { last, baseline } }) =>
    accountId ? baseline?.lines.every((line) => line.accountId !== accountId) : last !== undefined,
  );
  const keypad = useKeypad({ fields: form.fields, read: form.field, write: form.type });

  function isValid(): boolean {
    const invalid = form.check();
    if (invalid === 'name' || invalid === 'note')
      (invalid === 'name' ? nameInput : noteInput).current?.focus();
    else if (invalid) keypad.enter(invalid);
    return !invalid;
  }

  const save = (): Promise<void> =>
    finish(async () => {
      if (!isValid()) return false;
      const result = await form.write();
      if (result !== 'saved') setOutcome(result);
      if (result === 'locked') navigation.navigate('Paywall', { accountLimit: true });
      return result === 'saved';
    });

  return (
    <Page title={t(account ? 'account.editTitle' : 'account.newTitle')} onBack={navigation.goBack}>
      <FormScroll>
        {account?.archived && <Notice glyph={Archive} tone="muted" body={t('archive.notice')} />}
        <NameAndKind
          ref={nameInput}
          form={form}
          isNew={!account}
          onKind={(chosen) => {
            keypad.leave();
            form.choose({ kind: chosen });
          }}
          onNext={() => keypad.enter(form.fields[0])}
        />
        <BalanceCard account={account} date={date} form={form} keypad={keypad} onSubmit={save} />
        {(isNewcomer || form.initialValues.wasAlreadyHad) && (
          <AlreadyHadSwitch
            on={form.values.wasAlreadyHad}
            onChange={(on) => void form.setFieldValue('wasAlreadyHad', on)}
          />
        )}
        <LiquidSwitch form={form} />
        <NoteField
          ref={noteInput}
          value={form.values.note}
          onChange={(text) => void form.setFieldValue('note', text)}
          testID="account-note"
        />
        {account && (
          <View className="flex-row flex-wrap gap-3">
            <Button
              small
              look="secondary"
              glyph={Archive}
              label={t(account.archived ? 'archive.bringBack' : 'account.archive')}
              onPress={() =>
                finish(
                  async () =>
                    isValid() && removal[account.archived ? 'bringBack' : 'archive'](account, form.write),
                )
              }
              className="grow"
              testID="account-archive"
            />
            <Button
              small
              look="dangerLink"
              glyph={Trash}
              label={t('delete')}
              onPress={() => finish(() => removal.remove(account))}
              className="grow"
              testID="account-delete"
            />
          </View>
        )}
        {account && <AccountHistory account={account} />}
      </FormScroll>
      <KeypadFooter
        keypad={keypad}
        fields={form.fields}
        error={failureText(outcome)}
        save={{ onPress: save, busy, testID: 'account-save' }}
      >
        <KeypadResult keypad={keypad} room={usePageWidth()} />
      </KeypadFooter>
    </Page>
  );
}
