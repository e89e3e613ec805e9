import { ExpoRoot } from 'expo-router';
import { type ReactNode, use } from 'react';
import { ServicesContext } from './contexts/ServicesContext';
import type { Services } from './services/Services';

const routeContext = require.context('./app');

export function App({ servicesPromise }: { servicesPromise: Promise<Services> }): ReactNode {
  return (
    <ServicesContext value={use(servicesPromise)}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
