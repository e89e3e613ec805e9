import type { Place } from '@copriti/core/places';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { IconButtonProps } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SearchField } from '@/components/SearchField';
import { useShowToast } from '@/contexts/ToastContext';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { SavedTownList } from './SavedTownList';
import { TownSearchResults } from './TownSearchResults';
import { useSavePlace } from './useSavedPlaces';
import { useSavedTowns } from './useUserTowns';

export function PlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const savePlace = useSavePlace();
  const showToast = useShowToast();
  const hasSavedTown = useSavedTowns().length > 0;
  const [query, setQuery] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const isSearching = query.trim() !== '';

  const addTown = useCallback(
    (town: Place) =>
      savePlace(town, {
        onSuccess() {
          Keyboard.dismiss();
          setQuery('');
          setIsEditing(false);
          showToast(t('places.added', { town: town.name }));
        },
      }),
    [savePlace, showToast, t],
  );

  const editAction: IconButtonProps = {
    icon: isEditing ? 'check' : 'pencil-outline',
    label: t(isEditing ? 'common.done' : 'places.edit.start'),
    onPress: () => setIsEditing(!isEditing),
  };

  return (
    <Screen
      title={t('places.title')}
      hasBackButton
      trailingAction={hasSavedTown && !isSearching ? editAction : undefined}
    >
      <View style={styles.search}>
        <SearchField placeholder={t('places.search.placeholder')} query={query} onChangeQuery={setQuery} />
      </View>
      {isSearching ? (
        <ScrollContent>
          <TownSearchResults query={query} onSelect={addTown} />
        </ScrollContent>
      ) : (
        <SavedTownList isEditing={isEditing} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.sm },
});
