import { useCallback, useLayoutEffect, useMemo, useState } from 'react';

import { useWords } from '@/components/Words';
import { LIVE, overtakenIn, withoutOvertaken } from '@/domain/draft';
import { plainBase, sheetRows, type SheetRow } from '@/domain/sheetRows';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useActions } from '@/hooks/useTracker';
import type { AppState } from '@/store/core';

import type { DraftKeeper } from './useDraft';

/** The rows that the draft starts from. They follow the store, so an account added meanwhile is among them. */
export function useSheetRows(
  key: string,
  baseId: string,
  keeper: DraftKeeper,
  { accounts, snapshots }: Pick<AppState, 'accounts' | 'snapshots'>,
): Loaded<readonly SheetRow[]> {
  const actions = useActions();
  const plain = plainBase(key, baseId);
  const load = useCallback(
    async () => (snapshots.length > 0 ? actions.loadSheetBase(key, baseId) : null),
    [actions, key, baseId, snapshots],
  );
  const loaded = useLoaded(plain ? null : load);
  const base = plain ?? loaded.value;
  const isGone = base === null;
  useLayoutEffect(() => {
    if (isGone) keeper.edit((kept) => ({ ...kept, base: LIVE }));
  }, [isGone, keeper]);
  const rows = useMemo(() => (base ? sheetRows(accounts, base) : undefined), [accounts, base]);
  return { ...loaded, value: rows, error: loaded.error ?? isGone };
}

/** Drops from the draft what newer data has overtaken, and gives its names for as long as the sheet is open. */
export function useOvertaken(
  keeper: DraftKeeper,
  rows: readonly SheetRow[],
  savedNote: string,
): readonly string[] {
  const t = useWords();
  const [dropped, setDropped] = useState<readonly string[]>([]);
  // Typing is stamped with the rows as they are, so only a change in them can overtake it.
  const overtaken = useMemo(
    () => overtakenIn(keeper.state.getState(), rows, savedNote),
    [keeper, rows, savedNote],
  );
  const names = [
    ...(overtaken?.accountIds ?? []).map(
      (id) => rows.find((row) => row.accountId === id)?.accountName ?? t('draft.deletedAccount'),
    ),
    ...(overtaken?.note ? [t('draft.note')] : []),
  ];
  if (names.some((name) => !dropped.includes(name))) setDropped([...new Set([...dropped, ...names])]);
  useLayoutEffect(() => {
    if (overtaken) keeper.edit((kept) => withoutOvertaken(kept, overtaken));
  }, [overtaken, keeper]);
  return dropped;
}
