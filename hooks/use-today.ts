import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import type { Clock } from '@/device/clock';
import { localDay, MINUTE_MS, momentIn } from '@/domain/local-time';

import { useForeground } from './use-presence';

const todayOn = (clock: Clock) => localDay(momentIn(clock.timeZone(), clock.now()));

/** Today's date where the phone is. It looks again each minute, for midnight or a new zone. */
export function useToday(): string {
  const { clock } = useServices().device;
  const foreground = useForeground();
  const [today, setToday] = useState(() => todayOn(clock));

  useEffect(() => {
    if (!foreground) return;
    let timer = setTimeout(function look() {
      setToday(todayOn(clock));
      timer = setTimeout(look, MINUTE_MS - (clock.now() % MINUTE_MS));
    });
    return () => clearTimeout(timer);
  }, [clock, foreground]);

  return today;
}
