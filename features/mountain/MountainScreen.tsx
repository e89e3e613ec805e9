import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/Choices';
import type { IconButtonProps } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SCREEN_PADDING } from '@/theme';
import { SkiAreaChooser } from '../snow/SkiAreaChooser';
import { SnowContent } from '../snow/SnowContent';
import { SitesContent } from './SitesContent';

const SECTIONS = ['sites', 'snow'] as const;

export function MountainScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('sites');
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const searchAction: IconButtonProps = {
    icon: 'magnify',
    label: t('snow.search'),
    onPress: () => setIsChooserOpen(true),
  };

  return (
    <Screen title={t('common.tabs.mountain')} trailingAction={section === 'snow' ? searchAction : undefined}>
      <View style={styles.sections}>
        <ChoiceRow
          choices={SECTIONS.map((value) => ({ value, label: t(`mountain.sections.${value}`) }))}
          selectedValue={section}
          onSelect={setSection}
        />
      </View>
      {section === 'sites' ? <SitesContent /> : <SnowContent onShowSites={() => setSection('sites')} />}
      {isChooserOpen && (
        <SkiAreaChooser
          onSelect={(skiArea) => router.push(`/ski-area/${skiArea.id}`)}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SCREEN_PADDING },
});
