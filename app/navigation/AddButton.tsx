import { memo, useState, type ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { IconButton } from '@/components/ui/Button';
import { View } from '@/components/ui/host';
import { IconTile } from '@/components/ui/Icon';
import { Camera, ListPlus, Plus, Wallet, type Glyph } from '@/components/ui/icons';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS, type Hue } from '@/constants/theme';

import { useNavigator } from './routes';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

function AddSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useTranslate();
  const navigator = useNavigator();
  const startSnapshot = useStartSnapshot();
  const choice = (label: string, glyph: Glyph, hue: Hue, go: () => void): ReactElement => (
    <Touchable
      onPress={() => {
        onClose();
        go();
      }}
      className="grow basis-[5.5rem] items-center gap-2 py-3"
    >
      <IconTile glyph={glyph} hue={hue} size={64} />
      <Text variant="item" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
  return (
    <Sheet label={t('tabs.add')} onClose={onClose}>
      <SheetHeader title={t('tabs.add')} onClose={onClose} />
      <View className="flex-row flex-wrap px-4">
        {choice(t('account.newTitle'), Wallet, 'green', () => navigator.navigate('AccountEditor'))}
        {choice(t('several.open'), ListPlus, 'violet', () => navigator.navigate('AddSeveral'))}
        {choice(t('dashboard.saveSnapshot'), Camera, 'brick', startSnapshot)}
      </View>
    </Sheet>
  );
}

export const AddButton = memo(function AddButton(): ReactElement {
  const t = useTranslate();
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <IconButton
        label={t('tabs.add')}
        glyph={Plus}
        color="navy"
        onPress={() => setAdding(true)}
        className="absolute top-0 h-14 w-14 bg-coral"
        style={SHADOWS.glow}
        testID="tab-add"
      />
      {isAdding && <AddSheet onClose={() => setAdding(false)} />}
    </>
  );
});
