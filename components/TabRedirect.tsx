import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

/** Closes every screen above the tabs. `Redirect` would stack a second copy of the tabs on them. */
export function TabRedirect({ href }: { href: '/' | '/plans' }): ReactNode {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo(href), [href, router]));
  return null;
}
