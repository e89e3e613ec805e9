import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LabeledValue } from '@/components/LabeledValue';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme';
import { CREDITS } from '../settings/credits';

const MAP_CREDIT_KEYS: (typeof CREDITS)[number]['key'][] = [
  'radar',
  'municipalities',
  'positions',
  'coast',
  'regions',
  'mapLibrary',
];
const MAP_CREDITS = CREDITS.filter(({ key }) => MAP_CREDIT_KEYS.includes(key));

/** The credit in the map's corner, which opens the full list. */
export function MapCredits(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('map.credits')} onPress={() => setIsOpen(true)} style={styles.button}>
        <Text
          variant="tabLabel"
          color="textSecondary"
          style={[styles.credit, { backgroundColor: colors.background }]}
        >
          © OpenStreetMap
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={t('map.credits')} onClose={() => setIsOpen(false)}>
          {MAP_CREDITS.map(({ key, name, licence, url }) => (
            <LabeledValue
              key={key}
              label={t(`settings.credits.uses.${key}`)}
              value={name}
              note={licence ?? undefined}
              onPress={() => openURL(url)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end' },
  credit: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderTopLeftRadius: SPACING.sm },
});
