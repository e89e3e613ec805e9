import { useRouter } from 'expo-router';

/** Opens the Map tab's radar on a place, from a tab or from a screen stacked above the tabs. */
export function useOpenRadar(): (placeId: string) => void {
  const router = useRouter();
  return (placeId) => {
    const href = { pathname: '/map', params: { view: 'radar', placeId } } as const;
    if (router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
  };
}
