import { useFormik, type FormikErrors, type FormikProps } from 'formik';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import type { Account, AccountEdit } from '@/domain/account';
import { plainText } from '@/domain/amountText';
import type { Day } from '@/domain/day';
import { allowsUnits } from '@/domain/factor';
import type { FieldText } from '@/domain/figures';
import type { Kind } from '@/domain/kind';
import { NAME_LIMIT, nameError, NOTE_LIMIT, noteTooLong } from '@/domain/text';
import { useTracker } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';

import {
  balanceField,
  fieldsOf,
  modeOf,
  readBalance,
  type BalanceField,
  type ParsedBalance,
  type Mode,
  type Typed,
} from './balanceFields';

interface AccountValues {
  name: string;
  kind: Kind;
  note: string;
  isLiquid: boolean | null;
  wasAlreadyHad: boolean;
  mode: Mode;
  /** Set while only the kind keeps it from units, so that going back to a kind that has them brings them back. */
  awaitsUnits?: boolean;
  typed: Typed;
  /** The account as it was when its balance was first typed over. */
  seen?: Account;
}

export interface AccountForm extends FormikProps<AccountValues> {
  /** The amount fields on show. */
  fields: ReturnType<typeof fieldsOf>;
  balance: ParsedBalance;
  field(id: string): FieldText;
  type(id: string, text: string): void;
  choose(choice: Partial<Pick<AccountValues, 'kind' | 'mode'>>): void;
  /** Shows every error, and gives the first field that has one. */
  check(): 'name' | 'note' | BalanceField | undefined;
  /** Writes what was changed, along with `archived` if that is given. */
  write(archived?: boolean): Promise<Outcome>;
}

/** `date` is the day that a new account's balance is for, if that is not today. */
export function useAccountForm(account: Account | undefined, firstKind: Kind, date?: Day): AccountForm {
  const t = useTranslate();
  const { store, actions } = useTracker();
  const format = useFormat();
  const confirm = useConfirm();

  function validate({ name, note }: AccountValues): FormikErrors<AccountValues> {
    const nameFault = nameError(name);
    return {
      ...(nameFault && { name: t(`account.nameErrors.${nameFault}`, { limit: NAME_LIMIT }) }),
      ...(noteTooLong(note) && { note: t('fields.noteTooLong', { limit: NOTE_LIMIT }) }),
    };
  }

  const form = useFormik<AccountValues>({
    initialValues: {
      name: account?.name ?? '',
      kind: account?.kind ?? firstKind,
      note: account?.note ?? '',
      isLiquid: store.getState().settings.liquidOverrides[account?.id ?? ''] ?? null,
      wasAlreadyHad: store.getState().settings.alreadyHad.includes(account?.id ?? ''),
      mode: modeOf(account),
      typed: {},
    },
    validate,
    onSubmit: () => write(),
  });
  const { name, kind, note, isLiquid, wasAlreadyHad, mode, typed, seen = account } = form.values;
  const fields = fieldsOf(mode);
  const field = (id: string): FieldText => balanceField(id as BalanceField, typed, account, format.rules);
  const balance = readBalance(mode, typed, account, format.rules);

  async function write(archived?: boolean): Promise<Outcome> {
    const { balance: amount, factor = null } = balance.edit;
    const described = { name, kind, note, isLiquid, wasAlreadyHad };
    if (!seen)
      return amount === undefined
        ? 'invalid'
        : actions.addAccounts([{ ...described, factor, balance: amount }], date);
    const rest: AccountEdit = { ...described, archived };
    const outcome = await actions.editAccount(seen, { ...rest, ...balance.edit });
    // A reminder can open a snapshot over this form, which may give the account a newer balance.
    const newer = store.getState().accounts.find(({ id }) => id === seen.id);
    if (outcome !== 'stale' || !newer || amount === undefined) return outcome;
    const replaces = await confirm({
      title: t('account.newerTitle'),
      body: t('account.newerBody', { name, newer: format.money(newer.balance), typed: format.money(amount) }),
      yes: t('account.newerYes'),
      no: t('account.newerNo'),
    });
    return actions.editAccount(newer, replaces ? { ...rest, ...balance.edit } : rest);
  }

  return {
    ...form,
    fields,
    balance,
    write,
    field,
    type: (id, text) =>
      void form.setValues((values) => ({
        seen: account,
        ...values,
        awaitsUnits: undefined,
        typed: { ...values.typed, [id]: text },
      })),

    choose(choice) {
      const next = { ...form.values, ...choice };
      const wantsUnits = next.mode === 'units' || (!choice.mode && next.awaitsUnits);
      if (wantsUnits) next.mode = allowsUnits(next.kind) ? 'units' : 'amount';
      next.awaitsUnits = (wantsUnits && next.mode !== 'units') || undefined;
      // Going back to a plain amount keeps the product that was showing.
      const product = mode === 'amount' || next.mode !== 'amount' ? undefined : balance.edit.balance;
      if (product !== undefined) {
        const figures = Object.fromEntries(fields.map((id) => [id, field(id).text]));
        next.typed = { ...typed, ...figures, amount: plainText(product, format.rules) };
      }
      void form.setValues(next);
    },

    check() {
      const errors = { ...validate(form.values), ...balance.errors };
      const first = (['name', ...fields, 'note'] as const).find((id) => errors[id]);
      if (first) void form.setTouched({ name: true, mode: true, note: true });
      return first;
    },
  };
}
