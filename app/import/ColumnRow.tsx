import type { ReactElement } from 'react';

import { KindTile } from '@/components/kinds';
import { ROW_CARD } from '@/components/Row';
import { View } from '@/components/ui/host';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ChevronDown, CircleAlert, X } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWords } from '@/components/Words';
import { NAME_LIMIT, shortened } from '@/domain/text';
import { useAppState } from '@/hooks/useTracker';
import type { Choice, Column } from '@/services/csv';
import { cn } from '@/utils/cn';

import { useReason } from './useReason';

interface ColumnRowProps {
  column: Column;
  choice: Choice;
  onPress(): void;
}

/** What a column will become, and why. */
export function ColumnRow({ column, choice, onPress }: ColumnRowProps): ReactElement {
  const t = useWords();
  const why = useReason()(choice.reason);
  const { use, kind, accountId, isArchived } = choice;
  const name = useAppState(({ accounts }) => accounts.find(({ id }) => id === accountId)?.name);
  const asAccount = [
    name ? t('csv.sameAs', { name }) : `${t('csv.newAccount')} · ${t(`kind.${kind}`)}`,
    !name && why,
    isArchived && t('csv.archived'),
  ];
  const captions = {
    account: asAccount.filter(Boolean).join(' · '),
    leaveOut: `${t('csv.leftOut')}: ${why}`,
  };
  return (
    <Touchable
      onPress={onPress}
      disabled={column.isTooLarge}
      className={cn(ROW_CARD, 'mb-2')}
      testID="import-account"
    >
      {use === 'account' ? (
        <KindTile kind={kind} />
      ) : (
        <IconTile glyph={use ? X : CircleAlert} hue={use ? 'slate' : 'caution'} />
      )}
      <View className="flex-1">
        <Text variant="strong" className={cn(use === 'leaveOut' && 'text-muted')}>
          {shortened(column.name, NAME_LIMIT)}
        </Text>
        <Text variant="caption">{use ? captions[use] : t('csv.unanswered')}</Text>
      </View>
      {!column.isTooLarge && <Icon glyph={ChevronDown} color="muted" />}
    </Touchable>
  );
}
