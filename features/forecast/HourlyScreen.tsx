import type { Place } from '@copriti/core/places';
import { type CalendarDate, getRomeDate } from '@copriti/core/time';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { applyRadarSky } from '../nowcast/radarSky';
import { useRainOutlook } from '../nowcast/useRainOutlook';
import { getPlaceLabel } from '../places/userPlaces';
import { DayHeader } from './DayHeader';
import { ForecastFooter } from './ForecastFooter';
import { HourRow } from './HourRow';
import { SunEventRow } from './SunEventRow';
import { buildHourListItems, type HourListItem, selectListHours } from './hourListItems';
import { useForecast } from './useForecast';

export function HourlyScreen({ place, date }: { place: Place; date?: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const now = useNow();
  const refreshControl = useRefreshControl();
  const query = useForecast(place);
  const forecast = query.entry?.data;
  const rainOutlook = useRainOutlook(place);
  const modelHours = forecast ? selectListHours(forecast, date, now) : [];
  const hours = modelHours.map((hour) => applyRadarSky(hour, rainOutlook, now));
  const items = forecast ? buildHourListItems(forecast, hours, settings) : [];

  function renderItem({ item, index }: ListRenderItemInfo<HourListItem>): ReactElement {
    if (item.type === 'hour') return <HourRow {...item} />;
    if (item.type === 'dayHeader') return <DayHeader date={getRomeDate(item.time)} isFirst={index === 0} />;
    return <SunEventRow {...item} />;
  }

  return (
    <Screen title={t('forecast.hourly.title')} subtitle={getPlaceLabel(place)} hasBackButton>
      {forecast && items.length > 0 ? (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.type + item.time}
          getItemType={(item) => item.type}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          ListHeaderComponent={<StaleDataNotice query={query} />}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={<ForecastFooter fetchedAt={forecast.fetchedAt} />}
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<ListSkeleton rowCount={10} rowHeight={48} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  header: { paddingBottom: SPACING.sm },
});
