import { memo, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useTranslate } from '@/components/Translation';
import { useShouldStack, usePageWidth, useTextScale } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import type { Kind } from '@/domain/kind';
import { cn } from '@/utils/cn';

import { useSheetFigures, type SheetReader } from './useSheetFigures';

/** A kind and its subtotal. Its height never changes, or a keystroke would move the fields below. */
export const SheetHeading = memo(function SheetHeading({
  kind,
  reader,
}: {
  kind: Kind;
  reader: SheetReader;
}): ReactElement {
  const t = useTranslate();
  const total = useSheetFigures(reader, ({ byKind }) => byKind[kind] ?? 0n);
  const shouldStack = useShouldStack();
  const pageWidth = usePageWidth();
  return (
    <View className={cn('pb-2 pt-3', !shouldStack && 'flex-row items-center justify-between')}>
      <Text variant="label" level={2}>
        {t(`kinds.${kind}`)}
      </Text>
      <View className="justify-center" style={{ height: 20 * useTextScale() }}>
        <Amount
          value={total}
          variant="control"
          room={pageWidth * (shouldStack ? 1 : 0.55)}
          testID={`subtotal-${kind}`}
        />
      </View>
    </View>
  );
});
