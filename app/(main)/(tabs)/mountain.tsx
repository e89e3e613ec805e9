import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MountainScreen } from '@/features/mountain/MountainScreen';

export default function MountainRoute(): ReactNode {
  const { view } = useLocalSearchParams();
  return <MountainScreen view={view === 'snow' ? 'snow' : 'sites'} />;
}
