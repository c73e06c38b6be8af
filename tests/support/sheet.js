import { BLANK_DRAFT, NEW_SNAPSHOT } from '@/domain/draft';
import { resumeDraft, withNote, withTyped } from '@/domain/sheetDraft';
import { planSheet, snapshotsBehind } from '@/domain/sheetPlan';
import { startingRows } from '@/domain/sheetRows';

/** Snapshot Confirm without its screen. `type` takes texts by account name, and gives the draft. */
export async function openSheet(
  { actions, state },
  { key = NEW_SNAPSHOT, draft = BLANK_DRAFT, ...choice } = {},
) {
  const { timeline, accounts, today, settings } = state();
  const chosen = { ...draft, ...choice };
  const plan = planSheet(timeline, key, chosen, today);
  const lines = await actions.loadLines(snapshotsBehind(plan));
  const resumed = resumeDraft(chosen, plan, startingRows(accounts, plan, lines, settings.baseCurrency));
  function type(texts, note) {
    const typed = resumed.rows
      .filter((row) => Object.hasOwn(texts, row.accountName))
      .reduce((now, row) => withTyped(now, plan, row, { text: texts[row.accountName] }), resumed.draft);
    return note === undefined ? typed : withNote(typed, plan, note);
  }
  return { ...resumed, plan, type };
}
