import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Suspense } from 'react';
import { App } from './App';
import type { Services } from './services/Services';

/** The splash screen stays until `servicesPromise` has resolved and the first screen can be drawn. */
export function registerApp(servicesPromise: Promise<Services>): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Suspense>
      <App servicesPromise={servicesPromise} />
    </Suspense>
  ));
}
