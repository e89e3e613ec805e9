import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { TownChooser } from '../places/TownChooser';
import type { TripForm } from './TripForm';

/** No candidate is within range: a small island by car, or a region without road passes. */
export function OutOfRangeState({ form: { mode, setMode, setStart } }: { form: TripForm }): ReactNode {
  const { t } = useTranslation();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  return (
    <>
      <EmptyState
        title={t(`trips.outOfRange.${mode}.title`)}
        message={t(`trips.outOfRange.${mode}.message`)}
        action={{
          label: t(`trips.outOfRange.${mode}.action`),
          onPress: () => (mode === 'car' ? setIsChooserOpen(true) : setMode('car')),
        }}
      />
      {isChooserOpen && (
        <TownChooser
          title={t('trips.start.title')}
          onSelect={setStart}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
