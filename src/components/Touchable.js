import { Pressable, StyleSheet } from 'react-native';

/** A pressable area with a role and the app's pressed state. */
export function Touchable({ style, role = 'button', ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
