import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryFailure } from '@/contexts/useCachedQuery';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  failure: QueryFailure;
  onRetry: () => void;
}

/** Shown in place of server data that could not be loaded and is not cached. */
export function FailureState({ failure, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      expression="worried"
      title={t(`common.failure.${failure}.title`)}
      message={t(`common.failure.${failure}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
