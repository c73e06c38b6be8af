import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';

import { useTranslate } from '@/components/Translation';
import { usePalette } from '@/components/ui/Display';
import { View } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { ChartPie, History, LayoutDashboard, Settings, type Glyph } from '@/components/ui/icons';
import { useTabBarBottom } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SHADOWS } from '@/constants/theme';
import { cn } from '@/utils/cn';

import { AddButton } from './AddButton';
import { type TabRoutes } from './routes';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Dashboard: LayoutDashboard,
  History,
  Charts: ChartPie,
  Settings,
};

interface TabProps {
  name: keyof TabRoutes;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function Tab({ name, routeKey, isSelected, navigation }: TabProps): ReactElement {
  const t = useTranslate();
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
      <LinearGradient
        pointerEvents="none"
        colors={[`${page}00`, page]}
        locations={[0, 0.55]}
        style={{ position: 'absolute', top: -16, right: 0, bottom: 0, left: 0 }}
      />
      <View
        role="tablist"
        className="h-16 w-full max-w-[366px] flex-row gap-14 rounded-full border border-edge bg-card px-1.5"
        style={SHADOWS.floating}
      >
        <View className="flex-1 flex-row">{tabs.slice(0, 2)}</View>
        <View className="flex-1 flex-row">{tabs.slice(2)}</View>
      </View>
      <AddButton />
    </View>
  );
}
