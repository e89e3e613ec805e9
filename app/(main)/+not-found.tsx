import type { ReactNode } from 'react';
import { TabRedirect } from '@/components/TabRedirect';

export default function NotFoundRoute(): ReactNode {
  return <TabRedirect href="/" />;
}
