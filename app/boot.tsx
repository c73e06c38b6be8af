import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { createApp } from '@/store/createApp';

import { Root } from './launch/Root';
import { createServices } from './services';

/** Starts the database and the fonts before React runs, so that all three load at once. */
export function boot(): ComponentType {
  void preventAutoHideAsync();
  const app = createApp(createServices());
  void app.actions.open();
  // A font that fails to load leaves the system's in its place.
  const fonts = loadAsync({ DMSans_400Regular, DMSans_500Medium, DMSans_700Bold }).catch(() => undefined);
  return function NetWorth() {
    return <Root app={app} fonts={fonts} />;
  };
}
