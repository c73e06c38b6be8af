import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import type { Account, AccountFields } from '@/domain/account';
import { parseAmount } from '@/domain/amountText';
import type { Kind } from '@/domain/kind';
import { NAME_LIMIT, nameError, NOTE_LIMIT, noteTooLong } from '@/domain/text';

const FIELDS = ['name', 'balance', 'note'] as const;
export type FieldName = (typeof FIELDS)[number];

type Values = Omit<AccountFields, 'balance'> & { balance: string };

interface AccountForm extends FormikProps<Values> {
  /** Shows every error, and gives the account's fields if there is none. */
  read(): Promise<AccountFields | { invalid: FieldName }>;
}

export function useAccountForm(account: Account | undefined, kind: Kind): AccountForm {
  const { t } = useTranslation();
  const format = useFormat();

  function validate({ name, balance, note }: Values): FormikErrors<Values> {
    const nameFault = nameError(name);
    const { error } = parseAmount(balance, format.locale.marks);
    return {
      ...(nameFault && { name: t(`account.nameErrors.${nameFault}`, { limit: NAME_LIMIT }) }),
      ...(error && { balance: format.amountError(error) }),
      ...(noteTooLong(note) && { note: t('fields.noteTooLong', { limit: NOTE_LIMIT }) }),
    };
  }

  const form = useFormik<Values>({
    initialValues: account
      ? {
          name: account.name,
          kind: account.kind,
          balance: format.amount(account.balance),
          note: account.note,
        }
      : { name: '', kind, balance: '', note: '' },
    validate,
    // Formik neither blocks a second submit nor reports a failed one, so the screen does the saving.
    onSubmit: () => undefined,
  });

  async function read(): ReturnType<AccountForm['read']> {
    await form.submitForm();
    const errors = validate(form.values);
    const invalid = FIELDS.find((name) => errors[name]);
    const { amount = 0n } = parseAmount(form.values.balance, format.locale.marks);
    return invalid ? { invalid } : { ...form.values, balance: amount };
  }

  return { ...form, read };
}
