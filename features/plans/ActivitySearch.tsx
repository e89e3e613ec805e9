import { type ActivityConditions, searchActivities } from '@copriti/core/activities';
import { getAdviceDate } from '@copriti/core/advice';
import { getWeekdayName } from '@copriti/core/locale';
import { normalizeSearchText, type Place } from '@copriti/core/places';
import { formatTownPhrase } from '@copriti/core/sentences';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { useSettings } from '@/contexts/useSettings';
import { ActivityRow } from './ActivityRow';
import { useDayNames } from './useDayNames';

/** The activities that match the typed text, with the verdict for today or for the day that the text names. */
export function ActivitySearch({
  town,
  conditions,
}: {
  town: Place;
  conditions: ActivityConditions;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const { formatDay, formatDayTitle } = useDayNames();
  const [query, setQuery] = useState('');

  const firstDate = getAdviceDate(conditions.now);
  const isTyped = (name: string): boolean => normalizeSearchText(query).includes(normalizeSearchText(name));
  const typedDate = conditions.forecast.days
    .map((day) => day.date)
    .find(
      (date) => date >= firstDate && [formatDay(date), getWeekdayName(date, language, 'long')].some(isTyped),
    );
  const activityKeys = searchActivities(query, language);

  return (
    <>
      <SearchField placeholder={t('plans.search.placeholder')} query={query} onChangeQuery={setQuery} />
      {activityKeys.length > 0 ? (
        <View>
          <SectionLabel
            label={`${formatDayTitle(typedDate ?? firstDate)} ${formatTownPhrase(town.name, language)}`}
          />
          {activityKeys.map((activityKey) => (
            <ActivityRow
              key={activityKey}
              activityKey={activityKey}
              placeId={town.id}
              date={typedDate}
              conditions={conditions}
            />
          ))}
        </View>
      ) : (
        <EmptyState
          title={t('plans.search.emptyTitle')}
          message={t('plans.search.emptyMessage')}
          action={{ label: t('plans.search.showAll'), onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}
