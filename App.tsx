import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesProvider } from './features/shell/ServicesProvider';
import type { LoadServices } from './services/servicesLoader';

const routeContext = require.context('./app');

export function App({ loadServices }: { loadServices: LoadServices }): ReactNode {
  return (
    <ServicesProvider loadServices={loadServices}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
