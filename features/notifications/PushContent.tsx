import type { PushText } from '@copriti/core/notifications';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';

export function PushContent({ push }: { push: PushText }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <GrandmotherPortrait height={48} />}
      <View style={styles.texts}>
        <Text isEmphasized>{push.title}</Text>
        <Text>{push.body}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
