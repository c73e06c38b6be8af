import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useFormat } from '@/components/Format';
import { KindPicker } from '@/components/kinds';
import { Button } from '@/components/ui/Button';
import { AmountInput, ErrorLine, Field, Input } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { Archive, Trash } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Footer, Page } from '@/components/ui/Page';
import type { Account } from '@/domain/account';
import { sideOf } from '@/domain/kind';
import { useApp } from '@/hooks/useApp';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import type { ScreenProps } from '../navigation/routes';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { AccountHistory } from './BalanceHistory';
import { useAccountForm, type FieldName } from './useAccountForm';
import { useAccountRemoval } from './useAccountRemoval';

function Removal({ account, onDone }: { account: Account; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const removal = useAccountRemoval();
  const [run] = useSingleFlight(
    async (action: keyof typeof removal) => (await removal[action](account)) && onDone(),
  );
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        small
        look="secondary"
        glyph={Archive}
        label={t(account.archived ? 'archive.bringBack' : 'account.archive')}
        onPress={() => run(account.archived ? 'bringBack' : 'archive')}
        className="grow"
        testID="account-archive"
      />
      <Button
        small
        look="dangerLink"
        glyph={Trash}
        label={t('delete')}
        onPress={() => run('remove')}
        className="grow"
        testID="account-delete"
      />
    </View>
  );
}

export function AccountEditorScreen({ navigation, route }: ScreenProps<'AccountEditor'>): ReactElement {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const { currency } = useFormat();
  const { accountId, kind = 'cash' } = route.params ?? {};
  const find = (): Account | undefined => store.getState().accounts.find(({ id }) => id === accountId);
  const [account] = useState(find);
  const [failed, setFailed] = useState(false);
  const nameInput = useRef<TextInput>(null);
  const balanceInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);

  const form = useAccountForm(account, kind);
  const { leave, hasLeft } = useLeaveGuard(form.dirty);

  const [save, busy] = useSingleFlight(async () => {
    if (hasLeft()) return;
    const fields = await form.read();
    if ('invalid' in fields) {
      return { name: nameInput, balance: balanceInput, note: noteInput }[fields.invalid].current?.focus();
    }
    // A reminder may have opened a snapshot over this form, so an untouched balance is read afresh.
    const { balance } = (fields.balance === account?.balance && find()) || fields;
    const outcome = await (account
      ? actions.editAccount(account.id, { ...fields, balance })
      : actions.addAccount(fields));
    setFailed(outcome === 'failed');
    if (outcome === 'locked') navigation.navigate('Paywall', { accountLimit: true });
    if (outcome === 'saved') leave();
  });

  const errorOf = (name: FieldName): string | undefined =>
    form.touched[name] ? form.errors[name] : undefined;
  const labels = {
    name: t('account.name'),
    balance: t(`account.balance.${sideOf(form.values.kind)}`, { code: currency }),
    note: t('fields.note'),
  };
  const field = (name: FieldName) => ({
    label: labels[name],
    error: errorOf(name),
    errorTestID: `account-${name}-error`,
  });
  const input = (name: FieldName) => ({
    label: labels[name],
    value: form.values[name],
    invalid: errorOf(name) !== undefined,
    onChangeText: (text: string) => void form.setFieldValue(name, text),
    testID: `account-${name}`,
  });

  return (
    <Page title={t(account ? 'account.editTitle' : 'account.newTitle')} onBack={navigation.goBack}>
      <FormScroll>
        {account?.archived && <Notice glyph={Archive} tone="muted" body={t('archive.notice')} />}
        <KindPicker value={form.values.kind} onChange={(chosen) => void form.setFieldValue('kind', chosen)} />
        <Field {...field('name')}>
          <Input
            ref={nameInput}
            {...input('name')}
            autoFocus={!account}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => balanceInput.current?.focus()}
          />
        </Field>
        <Field {...field('balance')}>
          <AmountInput
            ref={balanceInput}
            {...input('balance')}
            returnKeyType="done"
            submitBehavior="submit"
            onSubmitEditing={() => void save()}
            className="font-dm-bold text-[1.25rem]"
          />
        </Field>
        <Field {...field('note')}>
          <Input ref={noteInput} {...input('note')} multiline />
        </Field>
        {account && <Removal account={account} onDone={leave} />}
        {account && <AccountHistory accountId={account.id} />}
      </FormScroll>
      <Footer>
        <ErrorLine message={failed ? t('saveFailed') : null} />
        <Button label={t('save')} busy={busy} onPress={save} testID="account-save" />
      </Footer>
    </Page>
  );
}
