import { useState, type ReactElement } from 'react';

import { KindTile } from '@/components/kinds';
import { useTranslate } from '@/components/Translation';
import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { ErrorLine, Input } from '@/components/ui/Field';
import { FormScroll } from '@/components/ui/FormScroll';
import { View } from '@/components/ui/host';
import { Footer, Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { KINDS_OF, type Kind } from '@/domain/kind';
import { parsePercentage, percentageSum, targetMixError, type TargetMix } from '@/domain/targetMix';
import { useActions, useAppState } from '@/hooks/useTracker';

import { failureText } from '../feedback';
import type { ScreenProps } from '../navigation/routes';
import { useFormWrite } from '../navigation/useFormExit';

export function TargetMixScreen({ navigation }: ScreenProps<'TargetMix'>): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const [saved] = useState(useAppState((state) => state.settings.targetMix));
  const [typed, setTyped] = useState<Partial<Record<Kind, string>>>({});
  const { run, busy, outcome } = useFormWrite(Object.keys(typed).length > 0);
  const textOf = (kind: Kind): string => typed[kind] ?? String(saved?.[kind] ?? '');
  const mix: TargetMix = Object.fromEntries(
    KINDS_OF.asset
      .map((kind) => [kind, parsePercentage(textOf(kind))])
      .filter(([, percent]) => percent !== undefined),
  );
  const [error, total] = [targetMixError(mix), percentageSum(mix)];
  const message =
    error && (error === 'notWhole' || outcome === 'invalid') ? t(`mix.errors.${error}`, { total }) : null;
  return (
    <Page title={t('mix.target')} onBack={navigation.goBack}>
      <FormScroll>
        <Text>{t('mix.formHint')}</Text>
        {KINDS_OF.asset.map((kind) => (
          <Spread key={kind} className="-my-1 gap-y-1">
            <KindTile kind={kind} size={32} />
            <Text variant="item" className="grow">
              {t(`kinds.${kind}`)}
            </Text>
            <View className="ml-auto flex-row items-center gap-2">
              <Input
                label={t('mix.percentOf', { kind: t(`kinds.${kind}`) })}
                value={textOf(kind)}
                inputMode="numeric"
                invalid={Number.isNaN(mix[kind])}
                onChangeText={(text) => setTyped({ ...typed, [kind]: text })}
                className="w-[4.5rem]"
                testID={`mix-target-${kind}`}
              />
              <Text variant="item">%</Text>
            </View>
          </Spread>
        ))}
        {saved && (
          <Button
            small
            look="dangerLink"
            label={t('mix.remove')}
            onPress={() => run(() => actions.setTargetMix(null))}
            testID="mix-target-remove"
          />
        )}
      </FormScroll>
      <Footer>
        {!message && <Text variant="control">{t('mix.total', { total })}</Text>}
        <ErrorLine message={message ?? failureText(outcome)} testID="mix-target-error" />
        <Button
          label={t('save')}
          busy={busy}
          onPress={() => run(() => actions.setTargetMix(mix))}
          testID="mix-target-save"
        />
      </Footer>
    </Page>
  );
}
