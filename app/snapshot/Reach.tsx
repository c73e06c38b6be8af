import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { takesBalanceFor } from '@/domain/account';
import type { Day } from '@/domain/day';
import type { FormRow } from '@/domain/snapshotForm';
import { useAppState } from '@/hooks/useApp';

/** Says whether amounts edited for this date will reach the Dashboard. */
export const Reach = memo(function Reach({
  rows,
  date,
}: {
  rows: readonly FormRow[];
  date: Day;
}): ReactElement {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const ids = new Set(rows.map((row) => row.accountId));
  const listed = useAppState((state) => state.accounts).filter((account) => ids.has(account.id));
  const count = listed.filter((account) => !takesBalanceFor(account, date, today)).length;
  const partly = count === 0 ? t('confirm.reachAll') : t('confirm.reachSome', { count });
  return (
    <Text variant="caption" testID="snapshot-reach">
      {count === listed.length ? t('confirm.reachNone') : partly}
      {date < today && ` ${t('confirm.mayLeaveOut')}`}
    </Text>
  );
});
