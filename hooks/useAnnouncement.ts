import { useEffect, useState } from 'react';

/**
 * Says a piece of news once. It is recorded as told as soon as it shows, and stays until it is dismissed or
 * the app ends.
 */
export function useAnnouncement(
  isNews: boolean,
  markTold: () => unknown,
): [isShown: boolean, dismiss: () => void] {
  const [{ wasNews, isShown }, setState] = useState({ wasNews: false, isShown: false });
  if (isNews !== wasNews) setState({ wasNews: isNews, isShown: isShown || isNews });
  useEffect(() => {
    if (isNews) markTold();
  }, [isNews, markTold]);
  return [isShown, () => setState({ wasNews, isShown: false })];
}
