import type { Connectivity } from '@/services/connectivity/Connectivity';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
