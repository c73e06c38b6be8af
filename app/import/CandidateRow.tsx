import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormat } from '@/components/Format';
import { KindPicker, KindTile } from '@/components/kinds';
import { Button } from '@/components/ui/Button';
import { SwitchRow } from '@/components/ui/Choice';
import { Icon } from '@/components/ui/Icon';
import { ChevronDown } from '@/components/ui/icons';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sideOf } from '@/domain/kind';
import { withKind, type Candidate } from '@/services/csv/proposal';

export function CandidateRow({
  candidate,
  onChange,
}: {
  candidate: Candidate;
  onChange(changed: Candidate): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const { name, kind, existing, flag, closed, lastDate } = candidate;
  const close = (): void => setChoosing(false);
  return (
    <View className="mb-2 rounded-2xl bg-card px-4 py-2" testID="import-account">
      <Touchable onPress={() => setChoosing(true)} className="flex-row items-center gap-3 py-1">
        <KindTile kind={kind} />
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {[t(`sides.${sideOf(kind)}`), t(`kind.${kind}`), existing && t('csv.existing')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <Icon glyph={ChevronDown} color="muted" />
      </Touchable>
      {flag && (
        <SwitchRow
          on={closed}
          onPress={() => onChange({ ...candidate, closed: !closed })}
          testID="import-closed"
        >
          <Text className="text-caution">{t(`csv.${flag}`, { date: format.day(lastDate) })}</Text>
        </SwitchRow>
      )}
      {isChoosing && (
        <Sheet label={t('csv.kindOf', { name })} onClose={close}>
          <SheetHeader title={name} onClose={close} />
          <ScrollView contentContainerClassName="gap-4 px-4">
            <KindPicker value={kind} onChange={(chosen) => onChange(withKind(candidate, chosen))} />
            <Button label={t('kindScreen.done')} onPress={close} />
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}
