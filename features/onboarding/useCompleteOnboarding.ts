import { suggestDialect } from '@copriti/core/locale';
import type { Place } from '@copriti/core/places';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/contexts/ToastContext';
import { useUpdateSettings } from '@/contexts/useSettings';

/** The returned function opens Today for the user's first town. */
export function useCompleteOnboarding(usesTownDialect: boolean): (town: Place) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();

  return (town) => {
    const dialectCode = suggestDialect(town);
    if (usesTownDialect && !dialectCode) showToast(t('onboarding.unknownDialect'));
    updateSettings({ isOnboarded: true, selectedPlaceId: town.id, ...(usesTownDialect && { dialectCode }) });
  };
}
