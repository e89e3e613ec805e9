import type { Services } from './Services';

export type LoadServices = () => Promise<Services>;

/**
 * Shares one `Services` between the screens and the widget's task. A failure is not kept, because the
 * JavaScript runtime outlives both.
 */
export function createServicesLoader(createServices: LoadServices): LoadServices {
  let servicesPromise: Promise<Services> | null = null;
  return () => {
    servicesPromise ??= createServices().catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}
