import { type EpochMs, MINUTE_MS } from '@copriti/core/time';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const NowContext = createContext<EpochMs | null>(null);

export function NowProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timeoutId = setTimeout(updateNow, MINUTE_MS - (clock.getTime() % MINUTE_MS));
    }
    function updateNow(): void {
      clearTimeout(timeoutId);
      setNow(clock.getTime());
      scheduleUpdate();
    }

    scheduleUpdate();
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return <NowContext value={now}>{children}</NowContext>;
}

/** The current time, updated for every screen at once on each minute and on return to the foreground. */
export function useNow(): EpochMs {
  return useRequiredContext(NowContext, 'NowContext');
}
