import { useEffect, useState } from 'react';
import { POLL_MS } from '../../api/client/queryClient';
import { useOnline } from '../../hooks/useOnline';
import { useMembership } from '../../session/useSession';
import { todayIn } from '../../utils/dates';

/** The school's date as the server gave it or, with no connection, by the device's clock in the school's zone. */
export function useToday(lastSynced: string | undefined) {
  const timezone = useMembership().timezone ?? 'UTC';
  const isOnline = useOnline();
  const [byDevice, setByDevice] = useState(() => todayIn(timezone));
  useEffect(() => {
    const timer = setInterval(() => setByDevice(todayIn(timezone)), POLL_MS);
    return () => clearInterval(timer);
  }, [timezone]);
  return lastSynced && (isOnline || lastSynced > byDevice)
    ? lastSynced
    : byDevice;
}
