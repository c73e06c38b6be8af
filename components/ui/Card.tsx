import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HERO_GRADIENT, SHADOWS } from '@/constants/theme';
import { cn } from '@/utils/cn';

import { View, type ViewProps } from './host';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn('rounded-2xl bg-card p-4', className)} style={SHADOWS.resting} {...props} />;
}

/** The one saturated card of a screen. White text passes AA on all of it. */
export function GradientCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-3xl p-5" style={{ backgroundColor: HERO_GRADIENT[0] }}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-12 -top-12 h-[150px] w-[150px] rounded-full bg-white/10" />
      {children}
    </View>
  );
}

export const SPREAD = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** A label and its value, which drops to the next line when both do not fit. */
export function Spread({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn(SPREAD, className)} {...props} />;
}
