import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { useConfirm } from '@/components/ui/Confirm';
import type { Account, AccountEdit } from '@/domain/account';
import { parseAmount } from '@/domain/amountText';
import type { Kind } from '@/domain/kind';
import { NAME_LIMIT, nameError, NOTE_LIMIT, noteTooLong } from '@/domain/text';
import { useApp } from '@/hooks/useApp';
import type { Outcome } from '@/store/core';

export interface AccountValues {
  name: string;
  kind: Kind;
  note: string;
  /** Null while untouched, when the field shows the live balance. */
  balance: string | null;
  /** The account as it was when its balance was first typed over. */
  seen?: Account;
}

export interface AccountForm extends FormikProps<AccountValues> {
  typeBalance(text: string): void;
  /** Shows every error, and gives the first field that has one. */
  check(): keyof AccountValues | undefined;
  submit(): Promise<Outcome>;
  /** Writes what was changed, along with `archived` if that is given. */
  write(archived?: boolean): Promise<Outcome>;
}

export function useAccountForm(account: Account | undefined, firstKind: Kind): AccountForm {
  const { t } = useTranslation();
  const { store, actions } = useApp();
  const format = useFormat();
  const confirm = useConfirm();

  function validate({ name, balance, note }: AccountValues): FormikErrors<AccountValues> {
    const nameFault = nameError(name);
    const error = account && balance === null ? undefined : parseAmount(balance ?? '', format.rules).error;
    return {
      ...(nameFault && { name: t(`account.nameErrors.${nameFault}`, { limit: NAME_LIMIT }) }),
      ...(error && { balance: format.amountError(error) }),
      ...(noteTooLong(note) && { note: t('fields.noteTooLong', { limit: NOTE_LIMIT }) }),
    };
  }

  const form = useFormik<AccountValues>({
    initialValues: {
      name: account?.name ?? '',
      kind: account?.kind ?? firstKind,
      note: account?.note ?? '',
      balance: null,
    },
    validate,
    onSubmit: () => write(),
  });

  async function write(archived?: boolean): Promise<Outcome> {
    const { name, kind, note, balance: text, seen = account } = form.values;
    const { amount: balance } = parseAmount(text ?? '', format.rules);
    if (!seen) return balance === undefined ? 'invalid' : actions.addAccount({ name, kind, note, balance });
    const rest: AccountEdit = { name, kind, note, archived };
    const outcome = await actions.editAccount(seen, balance === undefined ? rest : { ...rest, balance });
    // A reminder can open a snapshot over this form, which may give the account a newer balance.
    const newer = store.getState().accounts.find(({ id }) => id === seen.id);
    if (outcome !== 'stale' || !newer || balance === undefined) return outcome;
    const replaces = await confirm({
      title: t('account.newerTitle'),
      body: t('account.newerBody', {
        name,
        newer: format.money(newer.balance),
        typed: format.money(balance),
      }),
      yes: t('account.newerYes'),
      no: t('account.newerNo'),
    });
    return actions.editAccount(newer, replaces ? { ...rest, balance } : rest);
  }

  return {
    ...form,
    write,
    submit: form.submitForm,
    typeBalance: (balance) => void form.setValues((values) => ({ seen: account, ...values, balance })),
    check() {
      void form.setTouched({ name: true, balance: true, note: true });
      const errors = validate(form.values);
      return (['name', 'balance', 'note'] as const).find((name) => errors[name]);
    },
  };
}
