import type { ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { KindTile } from '@/components/kinds';
import { RowBody } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ChevronRight, CircleAlert, Minus } from '@/components/ui/icons';
import { Touchable } from '@/components/ui/Touchable';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { useAppState } from '@/hooks/useTracker';
import { arrivesArchived, type Choice, type Column, type ImportFile } from '@/services/csv';

export interface ColumnProps {
  file: ImportFile;
  column: Column;
  choice: Choice;
  onAnswer(answer: Partial<Choice>): void;
}

/** A column's last value, and what it becomes. */
export function ColumnRow({
  file,
  column,
  choice,
  checksSums,
  onPress,
}: ColumnProps & { checksSums: boolean; onPress(): void }): ReactElement {
  const t = useTranslate();
  const { use, kind, accountId } = choice;
  const name = useAppState(({ accounts }) => accounts.find(({ id }) => id === accountId)?.name);
  const isArchived = useAppState((state) => arrivesArchived(file, column, choice, state));
  const what = name ? t('csv.sameAs', { name }) : t('csv.newAccount', { kind: t(`kind.${kind}`) });
  const captions = {
    account: isArchived ? t('csv.archived', { what }) : what,
    leaveOut: t(checksSums ? 'csv.checksSums' : 'csv.leftOut'),
  };
  const value = column.values[column.last];
  return (
    <Touchable
      onPress={onPress}
      disabled={value === undefined}
      className="flex-row items-center gap-3"
      testID="import-account"
    >
      {use === 'account' ? (
        <KindTile kind={kind} />
      ) : (
        <IconTile glyph={use ? Minus : CircleAlert} hue={use ? 'slate' : 'caution'} />
      )}
      <RowBody title={shortened(column.name, NAME_LIMIT)} subtitle={use ? captions[use] : t('csv.whatIsIt')}>
        {value !== undefined && <Amount value={value} />}
      </RowBody>
      {value !== undefined && <Icon glyph={ChevronRight} color="muted" size={16} />}
    </Touchable>
  );
}
