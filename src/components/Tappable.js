import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../config/tokens.js';

/** A ref that is true while the row around a control is swiped, which must not count as a press. */
export const SwipeGuard = createContext({ current: false });

/** The base of every control: big enough for a thumb, and visibly pressed. */
export default function Tappable({
  role = 'button',
  disabled,
  style,
  onPress,
  onLongPress,
  ...props
}) {
  const isSwiping = useContext(SwipeGuard);
  const guarded = (handler) => handler && (() => isSwiping.current || handler());
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onPress={guarded(onPress)}
      onLongPress={guarded(onLongPress)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
