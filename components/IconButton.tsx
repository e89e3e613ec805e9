import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={27} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
