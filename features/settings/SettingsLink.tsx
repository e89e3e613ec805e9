import { type Href, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/theme';

interface SettingsLinkProps {
  href: Href;
  icon: IconName;
  title: string;
}

export function SettingsLink({ href, icon, title }: SettingsLinkProps): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} style={styles.icon} />}
      trailing={<Icon name="chevron-right" color="textSecondary" />}
      onPress={() => router.navigate(href)}
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginVertical: SPACING.sm },
});
