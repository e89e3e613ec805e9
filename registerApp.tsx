import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { registerWidgetRefresh } from './features/widget/registerWidgetRefresh';
import type { Services } from './services/Services';
import { createServicesLoader } from './services/servicesLoader';
import type { HomeWidget } from './services/widget/HomeWidget';

/** Registers the screens and the widget's task. The splash screen stays until the first screen can be drawn. */
export function registerApp(
  homeWidget: HomeWidget,
  createServices: (homeWidget: HomeWidget) => Promise<Services>,
): void {
  const loadServices = createServicesLoader(() => createServices(homeWidget));
  void preventAutoHideAsync();
  registerRootComponent(() => <App loadServices={loadServices} />);
  registerWidgetRefresh(homeWidget, loadServices);
}
