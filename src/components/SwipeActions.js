import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { SwipeGuard } from './Tappable.js';

const ACTION_WIDTH = 96;

/** `toRight` and `toLeft` are `{ icon, label, run }`. */
export default function SwipeActions({ toRight, toLeft, children }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const isSwiping = useRef(false);
  // Most cards are never swiped, and a list draws sooner without what lies under them.
  const [wasSwiped, setWasSwiped] = useState(false);

  function onSwipe() {
    isSwiping.current = true;
    setWasSwiped(true);
  }

  const reveal = ({ icon, label }) => (
    <View aria-hidden style={styles.action}>
      {wasSwiped && (
        <>
          <Icon name={icon} />
          <AppText variant="tag" tone="accent">
            {label}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      renderLeftActions={() => reveal(toRight)}
      renderRightActions={() => reveal(toLeft)}
      onSwipeableOpenStartDrag={onSwipe}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={(direction) => {
        swipeable.current.close();
        (direction === 'right' ? toRight : toLeft).run();
      }}
    >
      <SwipeGuard value={isSwiping}>{children}</SwipeGuard>
    </Swipeable>
  );
}

const useStyles = paletteStyles((palette) => ({
  container: {
    backgroundColor: palette.tint,
    borderRadius: radius.card,
    boxShadow: palette.shadow,
  },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: space.tiny },
}));
