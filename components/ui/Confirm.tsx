import { createContext, use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { Button } from './Button';
import { IconTile } from './Icon';
import { TriangleAlert, type Glyph } from './icons';
import { Sheet } from './Sheet';
import { FocusedTitle, Text } from './Text';
import { AmountSentence } from '../Amount';
import { useTranslate } from '../Translation';
import { View } from './host';

export interface Question {
  title: string;
  body: string;
  /** Without it, the sheet only informs. */
  yes?: string;
  no?: string;
  glyph?: Glyph;
  /** Shown in red. */
  deletes?: boolean;
  /** Warns that it cannot be undone. */
  permanent?: boolean;
  /** A third answer, which leads, and which `useChoice` tells apart from no. */
  other?: string;
  /** Beside a third answer, yes throws something away. */
  discards?: boolean;
}

type Answer = 'yes' | 'no' | 'other';
type Ask = (question: Question) => Promise<Answer>;
const ConfirmContext = createContext<Ask>(async () => 'no');

export const useChoice = (): Ask => use(ConfirmContext);

export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useChoice();
  return useCallback(async (question) => (await ask(question)) === 'yes', [ask]);
}

function QuestionSheet({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(answer: Answer): void;
}): ReactElement {
  const t = useTranslate();
  const { title, body, yes, no, glyph = TriangleAlert, deletes, permanent, other, discards } = question;
  const besideOther = discards ? 'dangerLink' : 'link';
  return (
    <Sheet label={title} onClose={() => onAnswer('no')}>
      <ScrollView
        contentContainerStyle={{ alignItems: 'center', gap: 12, paddingHorizontal: 24, paddingTop: 20 }}
      >
        <IconTile glyph={glyph} hue={deletes ? 'loss' : 'caution'} size={64} />
        <FocusedTitle variant="title" className="text-center">
          {title}
        </FocusedTitle>
        <AmountSentence className="text-center">{body}</AmountSentence>
        {permanent && (
          <Text variant="caption" className="overflow-hidden rounded-lg bg-loss-wash px-3 py-1.5 text-loss">
            {t('cannotUndo')}
          </Text>
        )}
        <View className="mt-2 w-full flex-row flex-wrap gap-3">
          {other && (
            <Button
              label={other}
              onPress={() => onAnswer('other')}
              className="w-full"
              testID="confirm-other"
            />
          )}
          <Button
            label={no ?? t(yes ? 'cancel' : 'ok')}
            look="secondary"
            onPress={() => onAnswer('no')}
            className="grow"
            testID="confirm-no"
          />
          {yes && (
            <Button
              label={yes}
              look={other ? besideOther : deletes ? 'danger' : 'primary'}
              onPress={() => onAnswer('yes')}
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
  const [open, setOpen] = useState<{ question: Question; resolve(answer: Answer): void } | null>(null);
  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setOpen((earlier) => {
          earlier?.resolve('no');
          return { question, resolve };
        });
      }),
    [],
  );
  function answer(chosen: Answer): void {
    setOpen(null);
    open?.resolve(chosen);
  }
  return (
    <ConfirmContext value={ask}>
      {children}
      {open && <QuestionSheet question={open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}
