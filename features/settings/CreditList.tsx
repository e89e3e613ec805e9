import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { METEOALARM_NOTICE } from '../alerts/meteoalarmNotice';
import { CREDITS, LICENCE_URLS } from './credits';

function ExternalLink({ url, ...texts }: { title: string; subtitle: string; url: string }): ReactNode {
  const icon = <Icon name="arrow-top-right" size={20} color="textSecondary" />;
  return <ListRow role="link" {...texts} trailing={icon} onPress={() => openURL(url)} />;
}

export function CreditList(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View>
        {CREDITS.map(({ key, name, licence, url }) => (
          <ExternalLink
            key={key}
            title={name}
            subtitle={[licence, t(`settings.credits.uses.${key}`)].filter(Boolean).join(' · ')}
            url={url}
          />
        ))}
        {Object.entries(LICENCE_URLS).map(([licence, url]) => (
          <ExternalLink
            key={licence}
            title={licence}
            subtitle={t('settings.credits.licenceText')}
            url={url}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" accessibilityLanguage="en">
        {METEOALARM_NOTICE}
      </Text>
    </>
  );
}
