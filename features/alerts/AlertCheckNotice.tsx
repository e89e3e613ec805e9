import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { AlertCheckStatus } from './useAlerts';

export function AlertCheckNotice({ status }: { status: AlertCheckStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'loading' || status === 'checked') return null;
  return <Notice icon="help-circle-outline" message={t(`alerts.status.${status}`)} />;
}
