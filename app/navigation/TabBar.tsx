import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { usePalette } from '@/components/ui/Display';
import { Gradient, View } from '@/components/ui/host';
import { Icon, IconTile } from '@/components/ui/Icon';
import {
  Camera,
  ChartPie,
  History,
  LayoutDashboard,
  Plus,
  Settings,
  Wallet,
  type Glyph,
} from '@/components/ui/icons';
import { useTabBarBottom } from '@/components/ui/Page';
import { Sheet, SheetHeader } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWords } from '@/components/Words';
import { SHADOWS, type Hue } from '@/constants/theme';
import { cn } from '@/utils/cn';

import { useNavigator, type TabRoutes } from './routes';
import { useStartSnapshot } from '../snapshot/useStartSnapshot';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Dashboard: LayoutDashboard,
  History,
  Charts: ChartPie,
  Settings,
};

function AddSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useWords();
  const navigator = useNavigator();
  const startSnapshot = useStartSnapshot();
  const choice = (label: string, glyph: Glyph, hue: Hue, go: () => void): ReactElement => (
    <Touchable
      onPress={() => {
        onClose();
        go();
      }}
      className="flex-1 items-center gap-2 py-3"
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
      <View className="flex-row px-4">
        {choice(t('dashboard.addAccount'), Wallet, 'green', () => navigator.navigate('AccountEditor'))}
        {choice(t('dashboard.saveSnapshot'), Camera, 'brick', startSnapshot)}
      </View>
    </Sheet>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({ name, routeKey, isSelected, navigation }: TabProps): ReactElement {
  const t = useWords();
  function press(): void {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      testID={`tab-${name.toLowerCase()}`}
      onPress={press}
      className="grow items-center justify-center gap-0.5"
    >
      <Icon
        glyph={GLYPHS[name]}
        color={isSelected ? 'accent' : 'muted'}
        size={22}
        strokeWidth={isSelected ? 2.6 : 2}
      />
      {/* As in the systems' own tab bars, the labels keep their size. */}
      <Text
        variant="caption"
        allowFontScaling={false}
        className={cn('text-[12px] leading-[16px]', isSelected && 'text-accent')}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

const AddButton = memo(function AddButton(): ReactElement {
  const t = useWords();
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

/** Floats over the content. The centre button is no tab, so it lies over a gap in the list. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottom = useTabBarBottom();
  const { page } = usePalette();
  const tabs = state.routes.map(({ name, key }, index) => (
    <Tab
      key={key}
      name={name as keyof TabRoutes}
      routeKey={key}
      isSelected={index === state.index}
      navigation={navigation}
    />
  ));
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center px-2 pt-2"
      style={{ paddingBottom: bottom }}
    >
      <Gradient
        pointerEvents="none"
        colors={[`${page}00`, page]}
        locations={[0, 0.55]}
        style={{ position: 'absolute', top: -16, right: 0, bottom: 0, left: 0 }}
      />
      <View
        role="tablist"
        className="relative h-16 w-full max-w-[366px] flex-row gap-14 rounded-full border border-edge bg-card px-1.5"
        style={SHADOWS.floating}
      >
        <View className="flex-1 flex-row">{tabs.slice(0, 2)}</View>
        <View className="flex-1 flex-row">{tabs.slice(2)}</View>
      </View>
      <AddButton />
    </View>
  );
}
