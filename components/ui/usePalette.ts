import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from '@/constants/theme';

/** For colours that cannot be class names: icons, SVG, and hues chosen at run time. */
export const usePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);
