import { addDays, daysBetween } from '@chalkweek/contract/calendar';
import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { POLL_MS } from '../../api/client/queryClient';
import { useMembership } from '../../session/useSession';
import { todayIn } from '../../utils/dates';

function onEachTick(check: () => void) {
  const timer = setInterval(check, POLL_MS);
  return () => clearInterval(timer);
}

/** The school's date: the one in a reply, plus the days that have passed there since it was synced. */
export function useToday(reply?: { today: string }) {
  const timezone = useMembership().timezone ?? 'UTC';
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(onEachTick, () => {
    // Read from the cache, since following `dataUpdatedAt` would redraw the screen on every poll.
    const kept = cache.getAll().find(({ state }) => state.data === reply);
    if (!reply || !kept) {
      return reply?.today ?? todayIn(timezone);
    }
    const syncedOn = todayIn(timezone, new Date(kept.state.dataUpdatedAt));
    return addDays(reply.today, daysBetween(syncedOn, todayIn(timezone)));
  });
}
