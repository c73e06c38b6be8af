import { useWords } from '@/components/Words';
import type { Reason } from '@/services/csv';

/** Why a column starts as it does, in words. */
export function useReason(): (reason: Reason) => string {
  const t = useWords();
  return (reason) => t(`csv.reasons.${reason.by}`, { formula: '', of: '', ...reason });
}
