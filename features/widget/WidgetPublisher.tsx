import { buildWidgetEntries } from '@copriti/core/widget';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useWidgetInput } from './useWidgetInput';

/** Lets the screen draw first, and merges the changes of a launch into one publication. */
export const PUBLISH_DEBOUNCE_MS = 300;

/** Keeps the home-screen widget current while the app is open. Mount it once the saved places have loaded. */
export function WidgetPublisher(): ReactNode {
  const { homeWidget } = useServices();
  const input = useWidgetInput();

  useEffect(() => {
    if (!input) return;
    const timeoutId = setTimeout(() => {
      homeWidget
        .publishEntries(buildWidgetEntries({ ...input, maxHourCount: homeWidget.maxHourCount }))
        .catch((error: unknown) => console.warn('Publishing the widget entries failed.', error));
    }, PUBLISH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [homeWidget, input]);

  return null;
}
