import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import type { Account, AccountFields } from '@/domain/account';
import { parseAmount } from '@/domain/amountText';
import type { Kind } from '@/domain/kind';
import { NAME_LIMIT, nameError, NOTE_LIMIT, noteTooLong } from '@/domain/text';

type Values = Omit<AccountFields, 'balance'> & { balance: string };

export function useAccountForm(
  account: Account | undefined,
  kind: Kind,
  onSubmit: (fields: AccountFields) => Promise<void>,
): ReturnType<typeof useFormik<Values>> {
  const { t } = useTranslation();
  const format = useFormat();

  function validate({ name, balance, note }: Values): FormikErrors<Values> {
    const [nameFault, { error }] = [nameError(name), parseAmount(balance, format.locale.marks)];
    return {
      ...(nameFault && { name: t(`account.nameErrors.${nameFault}`, { limit: NAME_LIMIT }) }),
      ...(error && { balance: format.amountError(error) }),
      ...(noteTooLong(note) && { note: t('fields.noteTooLong', { limit: NOTE_LIMIT }) }),
    };
  }

  return useFormik<Values>({
    initialValues: account
      ? {
          name: account.name,
          kind: account.kind,
          balance: format.amount(account.balance),
          note: account.note,
        }
      : { name: '', kind, balance: '', note: '' },
    validate,
    async onSubmit(values) {
      const { amount } = parseAmount(values.balance, format.locale.marks);
      if (amount !== undefined) await onSubmit({ ...values, balance: amount });
    },
  });
}
