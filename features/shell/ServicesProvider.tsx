import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';
import type { LoadServices } from '@/services/servicesLoader';
import { getDeviceLanguage } from '@/services/settings/deviceLanguage';
import { CrashScreen } from './CrashScreen';

interface ServicesProviderProps extends PropsWithChildren {
  loadServices: LoadServices;
}

/** Renders nothing while the services load, and offers a retry when they fail, as on a full disk. */
export function ServicesProvider({ loadServices, children }: ServicesProviderProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const startServices = useCallback(() => {
    loadServices().then(setServices, (error: unknown) => {
      console.error('Loading the services failed.', error);
      setHasFailed(true);
    });
  }, [loadServices]);
  useEffect(startServices, [startServices]);

  if (services) return <ServicesContext value={services}>{children}</ServicesContext>;
  return hasFailed && <CrashScreen language={getDeviceLanguage()} onRetry={startServices} />;
}
