import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { useConfirm } from '@/components/ui/Confirm';
import { Archive, Trash } from '@/components/ui/icons';
import type { Account } from '@/domain/account';
import { worthOf } from '@/domain/kind';
import { abs } from '@/domain/money';
import { useActions } from '@/hooks/useTracker';
import type { Outcome } from '@/store/core';

import { useReport } from '../feedback';
import { useNavigator } from '../navigation/routes';
import { useUndo } from '../useUndo';

/** Stands in for the plain write, so that the editor can save what was typed along with it. */
type Write = (archived: boolean) => Promise<Outcome>;

/** Each asks where it must, says how it ended, and resolves to whether it happened. */
interface AccountRemoval {
  archive(account: Account, write?: Write): Promise<boolean>;
  bringBack(account: Account, write?: Write): Promise<boolean>;
  remove(account: Account): Promise<boolean>;
}

export function useAccountRemoval(): AccountRemoval {
  const t = useTranslate();
  const actions = useActions();
  const format = useFormat();
  const confirm = useConfirm();
  const tell = useReport();
  const navigator = useNavigator();
  const undo = useUndo();
  const undoFor =
    ({ name }: Account) =>
    (): void =>
      void undo(t('archive.broughtBack', { name }));

  function withEffect(account: Account, body: string): string {
    const worth = account.archived ? 0n : worthOf(account);
    if (worth === 0n) return body;
    return `${t(worth > 0n ? 'account.effectDown' : 'account.effectUp', { amount: format.money(abs(worth)) })} ${body}`;
  }

  function report(outcome: Outcome, text: string, onUndo?: () => void): boolean {
    if (outcome !== 'locked') return tell(outcome, { text, onUndo });
    navigator.navigate('Paywall', { accountLimit: true });
    return false;
  }

  const plainWrite =
    (account: Account): Write =>
    (archived) =>
      actions.editAccount(account, { archived });

  return {
    bringBack: async (account, write = plainWrite(account)) =>
      report(await write(false), t('archive.broughtBack', { name: account.name })),

    async archive(account, write = plainWrite(account)) {
      const { name, balance } = account;
      const question = {
        title: t('account.archiveTitle', { name }),
        body: withEffect(account, t('account.archiveBody')),
        yes: t('account.archive'),
        glyph: Archive,
      };
      if (balance > 0n && !(await confirm(question))) return false;
      return report(await write(true), t('account.archived', { name }), undoFor(account));
    },

    async remove(account) {
      const { id, name } = account;
      const question = {
        title: t('account.deleteTitle', { name }),
        body: withEffect(account, t('account.deleteBody')),
        yes: t('delete'),
        glyph: Trash,
        deletes: true,
      };
      return (
        (await confirm(question)) &&
        report(await actions.deleteAccount(id), t('account.deleted', { name }), undoFor(account))
      );
    },
  };
}
