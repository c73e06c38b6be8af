import { useMemo, useState, type ReactElement } from 'react';

import { searchCurrencies } from '@/domain/currency';
import { cn } from '@/utils/cn';

import { useTranslate } from './Translation';
import { Input } from './ui/Field';
import { View } from './ui/host';
import { Icon } from './ui/Icon';
import { Check } from './ui/icons';
import { PageList } from './ui/Page';
import { NO_TAB_STOP } from './ui/platform';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** Listed first, after the current one, since most people need one of them. */
const WIDELY_USED = ['USD', 'EUR', 'GBP', 'JPY'];

export function CurrencyList({
  value,
  onChange,
}: {
  value: string;
  onChange(code: string): void;
}): ReactElement {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const [first] = useState([value, ...WIDELY_USED]);
  const found = useMemo(() => {
    const matches = searchCurrencies(query);
    const pinned = query.trim() ? [] : first.flatMap((code) => matches.filter((each) => each.code === code));
    return [...new Set([...pinned, ...matches])];
  }, [query, first]);

  return (
    <>
      <View className="w-full max-w-page self-center px-4 pb-2">
        <Input
          label={t('currency.search')}
          placeholder={t('currency.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          testID="currency-search"
        />
      </View>
      <View role="radiogroup" aria-label={t('currency.title')} className="flex-1">
        <PageList
          key={query}
          data={found}
          extraData={value}
          keyExtractor={({ code }) => code}
          ListEmptyComponent={<Text className="py-6 text-center">{t('currency.none', { query })}</Text>}
          renderItem={({ item: { code, name } }) => (
            <Touchable
              role="radio"
              aria-checked={code === value}
              // A keyboard searches, rather than stepping through every currency to get past the list.
              {...(code !== value && query === '' && NO_TAB_STOP)}
              testID={`currency-${code}`}
              onPress={() => onChange(code)}
              className={cn(
                'mt-2 min-h-13 flex-row flex-wrap items-center gap-x-3 content-center rounded-2xl border px-4 py-2',
                code === value ? 'border-accent bg-accent-wash' : 'border-transparent bg-card',
              )}
            >
              <Text variant="strong" className="min-w-11">
                {code}
              </Text>
              <Text className="max-w-full grow basis-[7rem]">{name}</Text>
              {code === value && <Icon glyph={Check} color="accent" />}
            </Touchable>
          )}
        />
      </View>
    </>
  );
}
