import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import type { DeviceLocale } from '@/utils/deviceLocale';
import { createFormat, type Format } from '@/utils/format';

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('FormatProvider is missing');
  return format;
}

interface FormatProviderProps {
  locale: DeviceLocale;
  currency: string;
  isHidden: boolean;
  children: ReactNode;
}

export function FormatProvider({ locale, currency, isHidden, children }: FormatProviderProps): ReactElement {
  const format = useMemo(() => createFormat(locale, currency, isHidden), [locale, currency, isHidden]);
  return <FormatContext value={format}>{children}</FormatContext>;
}
