import { MINUTE_MS } from '@shelfwyrm/logic';
import { useEffect, useState } from 'react';

/** Returns the device time, refreshed every minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
