import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useFormat } from '@/components/Format';
import { AmountField } from '@/components/keypad/AmountField';
import { AmountRow, useRowLayout } from '@/components/keypad/AmountRow';
import type { Keypad } from '@/components/keypad/useKeypad';
import { KindTile } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { ErrorLine, Input } from '@/components/ui/Field';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Pencil } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { NAME_LIMIT } from '@/domain/text';
import { useAppState } from '@/hooks/useTracker';

import { readRow, type SeveralRow } from './severalRows';

/** With its tile and its pencil. */
const NARROWEST_NAME = 180;

interface NewAccountRowProps {
  row: SeveralRow;
  keypad: Keypad;
  /** Until Save is tried, an error waits for the field to be left. */
  wasSaveTried: boolean;
  onChange(id: string, change: Partial<SeveralRow>): void;
}

export const NewAccountRow = memo(function NewAccountRow({
  row,
  keypad,
  wasSaveTried,
  onChange,
}: NewAccountRowProps): ReactElement {
  const { id, kind, name, text } = row;
  const t = useTranslate();
  const format = useFormat();
  const isInUse = useStore(keypad.state, ({ inUse }) => inUse?.id === id);
  const hasNamesake = useAppState(({ position }) => position.active.some((account) => account.name === name));
  const { error, nameFault } = readRow(row, format.rules);
  const shown = format.field({ text, rules: format.rules });
  const { isStacked, fieldWidth } = useRowLayout(error ? '' : shown, isInUse, NARROWEST_NAME);
  const message = error && (wasSaveTried || !isInUse) ? format.amountError(error) : null;
  return (
    <AmountRow
      isStacked={isStacked}
      name={
        <View className="flex-row items-center gap-1">
          <KindTile kind={kind} size={32} />
          <Input
            label={t('several.nameOf', { kind: t(`kind.${kind}`) })}
            value={name}
            invalid={Boolean(nameFault)}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(typed) => onChange(id, { name: typed })}
            onSubmitEditing={() => keypad.enter(id)}
            isBare
            className="min-w-0 flex-1 pl-1.5 pr-5"
            testID={`new-account-name-${id}`}
          />
          <View pointerEvents="none" className="absolute right-1">
            <Icon glyph={Pencil} color="muted" size={14} />
          </View>
        </View>
      }
      field={
        <AmountField
          keypad={keypad}
          id={id}
          label={t('confirm.balanceOf', { name })}
          resting={shown}
          placeholder={t('several.none')}
          width={fieldWidth}
          isEdited={text !== ''}
          invalid={message !== null}
          testID={`several-${id}`}
        />
      }
      testID="new-account-row"
    >
      {hasNamesake && <Text variant="caption">{t('several.namesake')}</Text>}
      <ErrorLine
        message={nameFault ? t(`account.nameErrors.${nameFault}`, { limit: NAME_LIMIT }) : message}
        testID="new-account-error"
      />
    </AmountRow>
  );
});
