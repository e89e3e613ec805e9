import type { Place } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import { getDefaultTripDate, listTripDates, type TripMode } from '@copriti/core/trips';
import { type ReactNode, useState } from 'react';
import { ScrollContent } from '@/components/ScrollContent';
import { useNow } from '@/contexts/NowContext';
import { NoTownState } from '../places/NoTownState';
import { useSelectedTown, useUserTowns } from '../places/useUserTowns';
import { DateRangeAlertBanner } from '../plans/DateRangeAlertBanner';
import { TripControls } from './TripControls';
import type { TripForm } from './TripForm';
import { TripSearchResults } from './TripSearchResults';

export function SunnyTripView(): ReactNode {
  const now = useNow();
  const userTowns = useUserTowns();
  const selectedTown = useSelectedTown();
  const [chosenStart, setStart] = useState<Place>();
  const [chosenDate, setDate] = useState<CalendarDate>();
  const [mode, setMode] = useState<TripMode>('car');

  // Looking the choice up again lets the follow-me entry keep moving.
  const start = userTowns.find((town) => town.id === chosenStart?.id) ?? chosenStart ?? selectedTown;
  if (!start) return <NoTownState />;

  const date = listTripDates(now).find((tripDate) => tripDate === chosenDate) ?? getDefaultTripDate(now);
  const form: TripForm = { start, date, mode, setStart, setDate, setMode };
  return (
    <ScrollContent isRefreshable>
      <TripControls form={form} />
      <DateRangeAlertBanner place={start} range={{ fromDate: date, toDate: date }} />
      <TripSearchResults form={form} />
    </ScrollContent>
  );
}
