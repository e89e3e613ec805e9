import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useShowToast } from '@/contexts/ToastContext';
import { useEraseSubscription } from '../notifications/useEraseSubscription';

export function EraseDataButton(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: eraseData, isPending } = useMutation({
    mutationFn: useEraseSubscription(),
    onSuccess(isErased) {
      setIsConfirming(false);
      showToast(t(isErased ? 'settings.erase.done' : 'settings.erase.postponed'));
    },
  });

  return (
    <>
      <TextButton label={t('settings.erase.label')} color="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet title={t('settings.erase.label')} onClose={() => setIsConfirming(false)}>
          <Text>{t('settings.erase.message')}</Text>
          <Button label={t('settings.erase.confirm')} isDisabled={isPending} onPress={eraseData} />
        </Sheet>
      )}
    </>
  );
}
