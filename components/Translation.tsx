import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/utils/i18n';

const TranslationContext = createContext(i18n.t);

export const useTranslate = (): TFunction => use(TranslationContext);

/** Listens for the language once, in place of every row, and looks each fixed string up once. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(undefined, { i18n });
  const remembering = useMemo(() => {
    const known = new Map<string, unknown>();
    const lookUp = t as (key: string, values?: object) => unknown;
    return ((key: string, values?: object) =>
      values ? lookUp(key, values) : (known.get(key) ?? known.set(key, lookUp(key)).get(key))) as TFunction;
  }, [t]);
  return <TranslationContext value={remembering}>{children}</TranslationContext>;
}
