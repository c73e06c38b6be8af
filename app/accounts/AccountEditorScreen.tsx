import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useFormat } from '@/components/Format';
import { KeypadFooter } from '@/components/keypad/KeypadFooter';
import { usePad } from '@/components/keypad/pad';
import { Reading } from '@/components/keypad/Reading';
import { NoteField } from '@/components/NoteField';
import { Button } from '@/components/ui/Button';
import { usePageWidth } from '@/components/ui/Display';
import { FormScroll } from '@/components/ui/FormScroll';
import { Archive, Trash } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { plainText } from '@/domain/amountText';
import { useAppState } from '@/hooks/useApp';
import { useHeld } from '@/hooks/useHeld';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import type { ScreenProps } from '../navigation/routes';
import { useLeaveGuard } from '../navigation/useLeaveGuard';
import { BalanceCard } from './BalanceCard';
import { AccountHistory } from './BalanceHistory';
import { NameAndKind } from './NameAndKind';
import { useAccountForm } from './useAccountForm';
import { useAccountRemoval } from './useAccountRemoval';

const FIELDS = ['balance'];

export function AccountEditorScreen({ navigation, route }: ScreenProps<'AccountEditor'>): ReactElement {
  const { t } = useTranslation();
  const { rules } = useFormat();
  const removal = useAccountRemoval();
  const { accountId, kind = 'cash' } = route.params ?? {};
  const [failed, setFailed] = useState(false);
  const nameInput = useRef<TextInput>(null);
  const noteInput = useRef<TextInput>(null);

  const live = useAppState(({ accounts }) => accounts.find(({ id }) => id === accountId));
  // Once deleted, it stays on screen until the editor has closed.
  const account = useHeld(live, live === undefined);
  const form = useAccountForm(account, kind);
  const { leave, hasLeft } = useLeaveGuard(form.dirty);
  /** Each job resolves to whether the editor is done. */
  const [run, busy] = useSingleFlight(async (job: () => Promise<boolean>) => {
    if (!hasLeft() && (await job())) leave();
  });
  const pad = usePad({
    fields: FIELDS,
    read: () => ({ rules, text: form.values.balance ?? (account ? plainText(account.balance, rules) : '') }),
    write: (_id, text) => form.typeBalance(text),
  });

  function isValid(): boolean {
    const invalid = form.check();
    if (invalid === 'balance') pad.enter(invalid);
    else if (invalid) (invalid === 'name' ? nameInput : noteInput).current?.focus();
    return !invalid;
  }

  const save = (): Promise<void> =>
    run(async () => {
      if (!isValid()) return false;
      const outcome = await form.submit();
      setFailed(outcome !== 'saved' && outcome !== 'locked');
      if (outcome === 'locked') navigation.navigate('Paywall', { accountLimit: true });
      return outcome === 'saved';
    });

  return (
    <Page title={t(account ? 'account.editTitle' : 'account.newTitle')} onBack={navigation.goBack}>
      <FormScroll>
        {account?.archived && <Notice glyph={Archive} tone="muted" body={t('archive.notice')} />}
        <NameAndKind ref={nameInput} form={form} isNew={!account} onNext={() => pad.enter('balance')} />
        <BalanceCard account={account} form={form} pad={pad} onSubmit={save} />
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
                run(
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
              onPress={() => run(() => removal.remove(account))}
              className="grow"
              testID="account-delete"
            />
          </View>
        )}
        {account && <AccountHistory accountId={account.id} />}
      </FormScroll>
      <KeypadFooter
        pad={pad}
        fields={FIELDS}
        error={failed ? t('saveFailed') : null}
        save={{ onPress: save, busy, testID: 'account-save' }}
      >
        <Reading pad={pad} room={usePageWidth()} />
      </KeypadFooter>
    </Page>
  );
}
