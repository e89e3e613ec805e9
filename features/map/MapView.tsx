import type { Coordinates } from '@copriti/core/places';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import pageAssetId from '@/assets/map/page.html';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useFontScale } from '@/contexts/useFontScale';
import type { PageHandle } from '@/services/webView/PageView';
import { MapCredits } from './MapCredits';
import type { MapLabels, MessageFromPage, MessageToPage, RadarOverlay } from './mapMessages';

interface MapViewProps {
  accessibilityLabel: string;
  /** `null` shows all of Italy. */
  center: Coordinates | null;
  /** The view returns to `center` whenever this changes. */
  recenterCount: number;
  labels: MapLabels;
  overlay: RadarOverlay | null;
  onMarkerPress: (placeId: string) => void;
  onFrameLoad: (url: string) => void;
  onFrameError: () => void;
}

/** Sends each prop to the page when it changes, and all of them again when the page restarts. */
export function MapView({ center, recenterCount, labels, overlay, ...props }: MapViewProps): ReactNode {
  const { PageView } = useServices();
  const { colors } = useTheme();
  const fontScale = useFontScale('headline');
  const pageRef = useRef<PageHandle>(null);
  const [pageStartCount, setPageStartCount] = useState(0);

  const postToPage = useCallback(
    (message: MessageToPage) => {
      if (pageStartCount > 0) pageRef.current?.postMessage(JSON.stringify(message));
    },
    [pageStartCount],
  );
  useEffect(() => postToPage({ type: 'setView', center }), [postToPage, center, recenterCount]);
  useEffect(() => postToPage({ type: 'setColors', colors }), [postToPage, colors]);
  useEffect(() => postToPage({ type: 'setRadar', overlay }), [postToPage, overlay]);
  useEffect(() => postToPage({ type: 'setLabels', labels, fontScale }), [postToPage, labels, fontScale]);

  function handleMessage(data: string): void {
    const message: MessageFromPage = JSON.parse(data);
    switch (message.type) {
      case 'ready':
        return setPageStartCount((count) => count + 1);
      case 'markerPress':
        return props.onMarkerPress(message.placeId);
      case 'frameLoad':
        return props.onFrameLoad(message.url);
      case 'frameError':
        return props.onFrameError();
    }
  }

  return (
    <View style={[styles.container, { borderColor: colors.divider }]}>
      <View accessible role="img" aria-label={props.accessibilityLabel} style={styles.fill}>
        <View aria-hidden style={styles.fill}>
          <PageView ref={pageRef} assetId={pageAssetId} onMessage={handleMessage} />
        </View>
      </View>
      <MapCredits />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 180, borderTopWidth: 1, borderBottomWidth: 1 },
  fill: { flex: 1 },
});
