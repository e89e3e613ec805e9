import { useIsFocused, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { IconButtonProps } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ViewSwitcher } from '@/components/ViewSwitcher';
import { playHaptic } from '@/components/playHaptic';
import { SCREEN_PADDING } from '@/theme';
import { usePlace } from '../places/usePlace';
import { useSelectedTown } from '../places/useUserTowns';
import { MapView } from './MapView';
import { CapitalListSheet } from './italy/CapitalListSheet';
import { ItalyPanel } from './italy/ItalyPanel';
import { useItalyWeather } from './italy/useItalyWeather';
import { RadarPanel } from './radar/RadarPanel';
import { useRadar } from './radar/useRadar';
import { useTownLabels } from './useTownLabels';

const VIEWS = ['radar', 'italy'] as const;

interface MapScreenProps {
  view: (typeof VIEWS)[number];
  /** The place that the radar opens on. When `null` or unknown, it is the selected town. */
  placeId: string | null;
}

/** Both views share one `MapView`, so that switching does not restart its page. */
export function MapScreen({ view, placeId }: MapScreenProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const isRadar = view === 'radar';
  const selectedTown = useSelectedTown();
  const town = usePlace(placeId) ?? selectedTown ?? null;
  const townLabels = useTownLabels(town);
  const radar = useRadar(isFocused && isRadar);
  const italy = useItalyWeather(isFocused && !isRadar);
  const [recenterCount, setRecenterCount] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);

  function openPlace(id: string): void {
    setIsListOpen(false);
    router.navigate(`/place/${id}`);
  }

  function handleMarkerPress(id: string): void {
    playHaptic();
    openPlace(id);
  }

  const listAction: IconButtonProps = {
    icon: 'format-list-bulleted',
    label: t('map.italy.showList'),
    onPress: () => setIsListOpen(true),
  };
  return (
    <Screen
      title={t('common.tabs.map')}
      leadingAction={!isRadar && italy.capitals.length > 0 ? listAction : undefined}
      trailingAction={{
        icon: 'crosshairs-gps',
        label: t('map.recenter'),
        onPress: () => setRecenterCount(recenterCount + 1),
      }}
    >
      <ViewSwitcher
        views={VIEWS.map((value) => ({ value, label: t(`map.views.${value}`) }))}
        selectedView={view}
      />
      <MapView
        accessibilityLabel={t(`map.${view}.description`)}
        center={isRadar ? town : null}
        recenterCount={recenterCount}
        labels={!isRadar && italy.capitals.length > 0 ? italy.labels : townLabels}
        overlay={radar.overlay}
        onMarkerPress={handleMarkerPress}
        onFrameLoad={radar.handleFrameLoad}
        onFrameError={radar.handleFrameError}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={styles.panelContent}
      >
        {isRadar ? <RadarPanel radar={radar} /> : <ItalyPanel weather={italy} />}
      </ScrollView>
      {isListOpen && (
        <CapitalListSheet weather={italy} onSelect={openPlace} onClose={() => setIsListOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  panelContent: { paddingHorizontal: SCREEN_PADDING },
});
