import { memo, type ReactElement } from 'react';

import { Amount } from '@/components/Amount';
import { useIsCramped, usePageWidth, useTextScale } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/components/Words';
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
  const t = useWords();
  const total = useSheetFigures(reader, ({ byKind }) => byKind[kind] ?? 0n);
  const isCramped = useIsCramped();
  const pageWidth = usePageWidth();
  return (
    <View className={cn('pb-2 pt-3', !isCramped && 'flex-row items-center justify-between')}>
      <Text variant="label" level={2}>
        {t(`kinds.${kind}`)}
      </Text>
      <View className="justify-center" style={{ height: 20 * useTextScale() }}>
        <Amount
          value={total}
          variant="control"
          room={pageWidth * (isCramped ? 1 : 0.55)}
          testID={`subtotal-${kind}`}
        />
      </View>
    </View>
  );
});
