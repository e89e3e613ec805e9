import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { DeleteTownSheet } from './DeleteTownSheet';
import { RenameTownSheet } from './RenameTownSheet';
import type { SavedPlace } from './savedPlaceRepository';
import { getPlaceLabel } from './userPlaces';

interface EditableTownRowProps {
  town: SavedPlace;
  index: number;
  townCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function EditableTownRow({ town, index, townCount, onMove }: EditableTownRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const label = getPlaceLabel(town);

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View accessible style={styles.names}>
        <Text variant="title">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {town.customName === null ? town.region : town.name}
        </Text>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          label={t('places.edit.moveUp', { town: label })}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('places.edit.moveDown', { town: label })}
          isDisabled={index === townCount - 1}
          onPress={() => onMove(index, index + 1)}
        />
        <IconButton
          icon="pencil-outline"
          label={t('places.rename.title', { town: label })}
          onPress={() => setOpenSheet('rename')}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('places.delete.label', { town: label })}
          onPress={() => setOpenSheet('delete')}
        />
      </View>
      {openSheet === 'rename' && <RenameTownSheet town={town} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && <DeleteTownSheet town={town} onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The actions wrap onto their own line beside a long name or large text.
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 10, borderBottomWidth: 1 },
  names: { maxWidth: '100%', justifyContent: 'center' },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -SPACING.md },
});
