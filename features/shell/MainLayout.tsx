import type { ReactNode } from 'react';
import { useFeedbackRetry } from '../feedback/useFeedbackQueue';
import { useFollowMe } from '../location/useFollowMe';
import { PushReceiver } from '../notifications/PushReceiver';
import { PlanSync } from '../plans/PlanSync';
import { ScreenStack } from './ScreenStack';

/** Everything after onboarding. Hooks that must run whichever screen is open belong here. */
export function MainLayout(): ReactNode {
  useFollowMe();
  useFeedbackRetry();
  return (
    <>
      <ScreenStack />
      <PushReceiver />
      <PlanSync />
    </>
  );
}
