import type { Reliability } from '@copriti/core/forecast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

export function ReliabilitySheet({
  reliability,
  onClose,
}: {
  reliability: Reliability;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`forecast.reliability.badges.${reliability}`)} onClose={onClose}>
      <Text>{t(`forecast.reliability.explanations.${reliability}`)}</Text>
    </Sheet>
  );
}
