import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/components/Format';
import { Info, TriangleAlert } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { activeAccounts } from '@/domain/account';
import type { Money } from '@/domain/money';
import { useAppState } from '@/hooks/useApp';
import { mismatches, type Candidate } from '@/services/csv/proposal';
import type { History } from '@/services/csv/readHistory';

interface FindingsProps {
  history: History;
  candidates: readonly Candidate[];
  netWorths: readonly Money[];
}

/** What the user should know about this file before it is written. */
export function Findings({ history, candidates, netWorths }: FindingsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useAppState((state) => state.accounts);
  const faults = mismatches(history, netWorths);
  const [fault] = faults;
  const absent = activeAccounts(accounts).filter(
    ({ id }) => !candidates.some(({ existing }) => existing?.id === id),
  );
  const remarks = [
    !fault && history.totals.some(({ role }) => role === 'net') && t('csv.totalsAgree'),
    history.skipped.length > 0 && t('csv.skipped', { names: history.skipped.join(', ') }),
    history.roundedCount > 0 && t('csv.rounded', { count: history.roundedCount }),
    absent.length > 0 && t('csv.absent', { count: absent.length }),
  ].filter(Boolean);
  return (
    <>
      {fault && (
        <Notice
          glyph={TriangleAlert}
          tone="caution"
          title={t('csv.mismatchTitle', { count: faults.length })}
          body={t('csv.mismatchBody', {
            date: format.day(fault.date),
            name: fault.name,
            theirs: format.amount(fault.theirs),
            ours: format.amount(fault.ours),
          })}
        />
      )}
      {!history.currencies.includes(format.currency) && (
        <Notice
          glyph={TriangleAlert}
          tone="caution"
          body={t('csv.otherCurrency', { code: format.currency })}
        />
      )}
      {remarks.length > 0 && <Notice glyph={Info} tone="muted" body={remarks.join(' ')} />}
    </>
  );
}
