import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';

/** The base of every control: a role, a minimum size and visible press feedback. */
export default function Touchable({ role = 'button', style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
