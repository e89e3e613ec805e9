import type { ActivityKey } from '@copriti/core/activities';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import type { ColorName } from '@/theme';

const ICON_NAMES: Record<ActivityKey, IconName> = {
  dogWalk: 'dog-side',
  walk: 'walk',
  running: 'run',
  cycling: 'bike',
  laundry: 'tshirt-crew-outline',
  playground: 'slide',
  gardening: 'sprout-outline',
  sunset: 'weather-sunset',
  stargazing: 'telescope',
  dayTrip: 'car-side',
  picnic: 'basket-outline',
  hiking: 'hiking',
  motorbike: 'motorbike',
  beach: 'beach',
  skiing: 'ski',
};

interface ActivityIconProps {
  activityKey: ActivityKey;
  size?: number;
  color?: ColorName;
}

export function ActivityIcon({ activityKey, size = 30, color }: ActivityIconProps): ReactNode {
  return <Icon name={ICON_NAMES[activityKey]} size={size} color={color} />;
}
