import { newlyListedIn, type Stretch } from '@/domain/newlyListed';
import type { SnapshotLine } from '@/domain/snapshot';

import { useAccountSpans } from './useSnapshotLines';
import { useAppState, usePosition } from './useTracker';

/** Undefined until it has been read. */
export function useNewlyListed(stretch: Stretch): SnapshotLine[] | undefined {
  const alreadyHad = useAppState((state) => state.settings.alreadyHad);
  const { lines } = usePosition();
  const spans = useAccountSpans(alreadyHad).value;
  return spans && newlyListedIn(stretch, alreadyHad, spans, lines);
}
