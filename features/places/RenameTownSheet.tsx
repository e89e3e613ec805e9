import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { SavedPlace } from './savedPlaceRepository';
import { useRenamePlace } from './useSavedPlaces';

const MAX_NAME_LENGTH = 30;

export function RenameTownSheet({ town, onClose }: { town: SavedPlace; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renamePlace = useRenamePlace(town.id);
  const [name, setName] = useState(town.customName ?? '');

  function saveName(): void {
    renamePlace(name, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('places.rename.title', { town: town.name })} onClose={onClose}>
      <TextField
        label={t('places.rename.field')}
        placeholder={t('places.rename.placeholder')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        autoFocus
      />
      <Text variant="caption" color="textSecondary">
        {t('places.rename.hint', { town: town.name })}
      </Text>
      <Button label={t('common.save')} onPress={saveName} />
    </Sheet>
  );
}
