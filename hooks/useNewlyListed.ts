import { newlyListedIn, type DateRange } from '@/domain/newlyListed';
import type { SnapshotLine } from '@/domain/snapshot';

import { useAccountSpans } from './useSnapshotLines';
import { useAppState, usePosition } from './useTracker';

/** Undefined until it has been read. */
export function useNewlyListed(range: DateRange): SnapshotLine[] | undefined {
  const alreadyHad = useAppState((state) => state.settings.alreadyHad);
  const { lines } = usePosition();
  const spans = useAccountSpans(alreadyHad).value;
  return spans && newlyListedIn(range, alreadyHad, spans, lines);
}
