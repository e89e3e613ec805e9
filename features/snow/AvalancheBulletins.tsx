import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';

const BULLETINS = [
  { name: 'AINEVA', url: 'https://bollettini.aineva.it/', coverageKey: 'snow.bulletins.alps' },
  { name: 'Meteomont', url: 'https://meteomont.carabinieri.it/', coverageKey: 'snow.bulletins.apennines' },
] as const;

export function AvalancheBulletins(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SectionLabel label={t('snow.bulletins.title')} />
      {BULLETINS.map(({ name, url, coverageKey }) => (
        <ListRow
          key={name}
          role="link"
          title={name}
          subtitle={t(coverageKey)}
          trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
          onPress={() => openURL(url)}
        />
      ))}
    </View>
  );
}
