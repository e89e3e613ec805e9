import type { Place } from '@copriti/core/places';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconButtonProps } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { useDeletePlace, useSavedPlaces, useSavePlace } from '../places/useSavedPlaces';
import { useSiteDescription } from './useSiteDescription';

/** The screen around a site's details: its name, its description and the star that saves it. */
export function SiteFrame({ site, children }: PropsWithChildren<{ site: Place }>): ReactNode {
  const { t } = useTranslation();
  const savePlace = useSavePlace();
  const deletePlace = useDeletePlace();
  const description = useSiteDescription(site);
  const isLargeText = useIsLargeText();
  const isSaved = useSavedPlaces().some(({ id }) => id === site.id);
  const saveAction: IconButtonProps = isSaved
    ? { icon: 'star', label: t('mountain.sites.remove'), onPress: () => deletePlace(site.id) }
    : { icon: 'star-outline', label: t('common.save'), onPress: () => savePlace(site) };

  return (
    <Screen title={site.name} hasBackButton trailingAction={saveAction}>
      <Text
        variant={isLargeText ? 'caption' : 'body'}
        color="textSecondary"
        align="center"
        style={styles.description}
      >
        {description}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -SPACING.xs, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
