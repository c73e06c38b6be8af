// What the sheet says about the Dashboard, and the switch that overrules it.
import type { ReactElement } from 'react';

import { useFormat } from '@/components/Format';
import { useTranslate } from '@/components/Translation';
import { SwitchLabel, SwitchRow } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { isHeldBack, reachesAccount } from '@/domain/sheetReach';

import { useSheetFigures, type SheetReader } from './useSheetFigures';

interface ReachProps {
  reader: SheetReader;
  sendsHeldBack: boolean;
}

export function ReachSentence({ reader, sendsHeldBack }: ReachProps): ReactElement {
  const t = useTranslate();
  const [total, count] = useSheetFigures(reader, ({ entries }) => {
    const live = entries.filter(({ row }) => row.account && !row.account.archived);
    return [live.length, live.filter((entry) => !reachesAccount(entry, reader.plan, sendsHeldBack)).length];
  });
  const limited = count === total ? t('confirm.reachNone') : t('confirm.reachSome', { count });
  return (
    <Text variant="caption" testID="snapshot-reach">
      {count === 0 && total > 0 ? t('confirm.reachAll') : limited}
    </Text>
  );
}

export function SendToDashboard({
  reader,
  sendsHeldBack,
  onChange,
}: ReachProps & { onChange(sends: boolean): void }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const names = useSheetFigures(reader, ({ entries }) =>
    entries.filter((entry) => isHeldBack(entry, reader.plan)).map(({ row }) => row.accountName),
  );
  return (
    <SwitchRow
      on={sendsHeldBack}
      onPress={() => onChange(!sendsHeldBack)}
      className="mb-2 rounded-xl bg-field px-3 py-2"
      testID="snapshot-update-live"
    >
      <SwitchLabel
        title={t('confirm.sendToDashboard')}
        hint={t(sendsHeldBack ? 'confirm.sent' : 'confirm.heldBack', {
          names: format.names(names),
          count: names.length,
        })}
      />
    </SwitchRow>
  );
}
