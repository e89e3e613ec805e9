import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlansScreen } from '@/features/plans/PlansScreen';

export default function PlansRoute(): ReactNode {
  const { view } = useLocalSearchParams<{ view?: string }>();
  return <PlansScreen view={view === 'trip' ? 'trip' : 'activities'} />;
}
