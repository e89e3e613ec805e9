import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { SkiAreaChooser } from '../snow/SkiAreaChooser';
import { SnowView } from '../snow/SnowView';
import { SitesView } from './SitesView';

const VIEWS = ['sites', 'snow'] as const;

export function MountainScreen({ view }: { view: (typeof VIEWS)[number] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const searchAction: IconButtonProps = {
    icon: 'magnify',
    label: t('snow.search'),
    onPress: () => setIsChooserOpen(true),
  };

  return (
    <Screen title={t('common.tabs.mountain')} trailingAction={view === 'snow' ? searchAction : undefined}>
      <ViewSwitcher
        views={VIEWS.map((value) => ({ value, label: t(`mountain.views.${value}`) }))}
        selectedView={view}
      />
      {view === 'sites' ? <SitesView /> : <SnowView />}
      {isChooserOpen && (
        <SkiAreaChooser
          onSelect={(skiArea) => router.navigate(`/ski-area/${skiArea.id}`)}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </Screen>
  );
}
