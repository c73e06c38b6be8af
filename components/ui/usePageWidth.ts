import { useWindowDimensions } from 'react-native';

import { GUTTER, MAX_PAGE_WIDTH } from '@/constants/theme';

import { useTextScale } from './platform';

/** The width of a card on the page, known without waiting for layout. */
export const usePageWidth = (): number => Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * GUTTER;

/** Whether text has grown so large for this screen that things side by side must stack. */
export const useIsCramped = (): boolean => usePageWidth() / useTextScale() < 280;
