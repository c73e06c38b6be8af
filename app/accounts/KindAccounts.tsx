import { memo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Amount } from '@/components/Amount';
import { useFormat } from '@/components/Format';
import { ROW_CARD, RowBody, SectionLabel } from '@/components/Row';
import { useTranslate } from '@/components/Translation';
import { Button, IconButton } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Card';
import { View } from '@/components/ui/host';
import { ChevronDown, ChevronUp } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Account } from '@/domain/account';
import { factorAt } from '@/domain/factor';
import type { Kind } from '@/domain/kind';
import { shares } from '@/domain/money';
import { useActions, usePosition } from '@/hooks/useTracker';

import { useReport } from '../feedback';
import { useNavigator } from '../navigation/routes';

/** More would push the kind's history out of reach. */
const FIRST_SHOWN = 10;

/** Buttons rather than dragging, so that a screen reader or a keyboard can reorder too. */
function ReorderRow({
  account,
  index,
  total,
}: {
  account: Account;
  index: number;
  total: number;
}): ReactElement {
  const t = useTranslate();
  const actions = useActions();
  const report = useReport();
  const { id, name } = account;
  async function move(step: -1 | 1): Promise<void> {
    if (!report(await actions.moveAccount(id, step))) return;
    AccessibilityInfo.announceForAccessibility(
      t('kindScreen.moved', { name, position: index + step + 1, total }),
    );
  }
  return (
    <View className={ROW_CARD} testID="kind-account">
      <Text variant="strong" className="flex-1">
        {name}
      </Text>
      <IconButton
        label={t('kindScreen.moveUp', { name })}
        glyph={ChevronUp}
        disabled={index === 0}
        onPress={() => move(-1)}
        className="bg-field"
      />
      <IconButton
        label={t('kindScreen.moveDown', { name })}
        glyph={ChevronDown}
        disabled={index === total - 1}
        onPress={() => move(1)}
        className="bg-field"
      />
    </View>
  );
}

export const KindAccounts = memo(function KindAccounts({ kind }: { kind: Kind }): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const navigator = useNavigator();
  const [isReordering, setReordering] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const accounts = usePosition().active.filter((account) => account.kind === kind);
  const accountShares = shares(accounts.map((account) => account.balance));
  const [countOnOpening] = useState(accounts.length);
  const shown =
    showsAll || isReordering || accounts.length > countOnOpening ? accounts : accounts.slice(0, FIRST_SHOWN);
  return (
    <View className="gap-2">
      <Spread>
        <SectionLabel>{t('kindScreen.accounts')}</SectionLabel>
        {accounts.length > 1 && (
          <Button
            small
            look="link"
            label={t(isReordering ? 'kindScreen.done' : 'kindScreen.reorder')}
            onPress={() => setReordering(!isReordering)}
          />
        )}
      </Spread>
      {shown.map((account, index) =>
        isReordering ? (
          <ReorderRow key={account.id} account={account} index={index} total={accounts.length} />
        ) : (
          <Touchable
            key={account.id}
            onPress={() => navigator.navigate('AccountEditor', { accountId: account.id })}
            className={ROW_CARD}
            testID="kind-account"
          >
            <RowBody
              title={account.name}
              subtitle={account.factor && format.factor(factorAt(account.factor, account.balance))}
            >
              <Amount value={account.balance} />
              <Text variant="caption">{format.share(accountShares[index] ?? 0, account.balance)}</Text>
            </RowBody>
          </Touchable>
        ),
      )}
      {shown.length < accounts.length && (
        <Button
          small
          look="link"
          label={t('kindScreen.showAll', { accounts: format.counted('accounts', accounts.length) })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Button
        small
        look="soft"
        label={t('dashboard.addAccount')}
        onPress={() => navigator.navigate('AccountEditor', { kind })}
        className="self-center"
      />
    </View>
  );
});
