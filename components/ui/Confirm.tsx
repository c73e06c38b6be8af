import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { cn } from '@/utils/cn';

import { Button } from './Button';
import { IconTile } from './Icon';
import { TriangleAlert, type Glyph } from './icons';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  body: string;
  /** Without it, the sheet only informs. */
  yes?: string;
  no?: string;
  glyph?: Glyph;
  /** Shown in red, with a warning that it cannot be undone. */
  permanent?: boolean;
  /** Puts the answers the other way round, so that a double tap cannot pass two questions in a row. */
  swapped?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;
const ConfirmContext = createContext<Ask>(async () => false);

export const useConfirm = (): Ask => use(ConfirmContext);

function ConfirmSheet({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(yes: boolean): void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, body, yes, no, glyph = TriangleAlert, permanent, swapped } = question;
  return (
    <Sheet label={title} onClose={() => onAnswer(false)}>
      <ScrollView contentContainerClassName="items-center gap-3 px-6 pt-5">
        <IconTile glyph={glyph} hue={permanent ? 'loss' : 'caution'} size={64} />
        <Text variant="title" level={1} className="text-center">
          {title}
        </Text>
        <Text className="text-center">{body}</Text>
        {permanent && (
          <Text variant="caption" className="overflow-hidden rounded-lg bg-loss-wash px-3 py-1.5 text-loss">
            {t('cannotUndo')}
          </Text>
        )}
        <View className={cn('mt-2 w-full flex-wrap gap-3', swapped ? 'flex-row-reverse' : 'flex-row')}>
          <Button
            label={no ?? t(yes ? 'cancel' : 'ok')}
            look="secondary"
            onPress={() => onAnswer(false)}
            className="grow"
            testID="confirm-no"
          />
          {yes && (
            <Button
              label={yes}
              look={permanent ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              className="grow"
              testID="confirm-yes"
            />
          )}
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** The one sheet that asks for confirmation. `Alert.alert` would do nothing in a browser. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<{ question: Question; resolve(yes: boolean): void } | null>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setOpen((earlier) => {
          earlier?.resolve(false);
          return { question, resolve };
        });
      }),
    [],
  );
  function answer(yes: boolean): void {
    setOpen(null);
    open?.resolve(yes);
  }
  return (
    <ConfirmContext value={ask}>
      {children}
      {open && <ConfirmSheet question={open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
