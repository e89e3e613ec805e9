import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/theme';
import { FollowMeToggle } from '../location/FollowMeToggle';
import { TownWeatherRow } from './TownWeatherRow';
import { useSavedTowns, useUserTowns } from './useUserTowns';

export function SavedTownListHeader(): ReactNode {
  const { t } = useTranslation();
  const currentPlace = useUserTowns().find(({ kind }) => kind === 'current');
  const savedTownCount = useSavedTowns().length;
  const doesOrderSetPrimaryPlace = savedTownCount > 1 && !currentPlace;

  return (
    <View style={styles.header}>
      <View style={styles.followMe}>
        <FollowMeToggle />
        {currentPlace && <TownWeatherRow town={currentPlace} accessory={<Icon name="near-me" />} />}
      </View>
      {savedTownCount > 0 && (
        <SectionLabel label={t(doesOrderSetPrimaryPlace ? 'places.savedWithPrimary' : 'places.saved')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xl, paddingTop: SPACING.lg },
  followMe: { gap: SPACING.sm },
});
