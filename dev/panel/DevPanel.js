import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../src/components/AppText.js';
import Icon from '../../src/components/Icon.js';
import Tappable from '../../src/components/Tappable.js';
import { paletteStyles } from '../../src/context/appearance.js';
import { selectPlayingItem } from '../../src/store/playback.js';
import { hasBrowserVoices } from '../standIns/browserVoices.js';
import DevTools from './DevTools.js';

/** A sliver at the screen's edge that opens the dev tools. */
export default function DevPanel({ services }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const hasItem = useSelector(selectPlayingItem) !== null;

  return (
    <>
      {hasItem && !hasBrowserVoices() && (
        <AppText
          testID="dev-only"
          variant="caption"
          tone="secondary"
          isCentred
          style={styles.silence}
        >
          Silent, because this browser has no on-device voice.
        </AppText>
      )}
      <Tappable
        testID="dev-only"
        aria-label="Dev tools"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="construct" size={10} tone="secondary" />
      </Tappable>
      {isOpen && <DevTools services={services} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  silence: { paddingVertical: 2, backgroundColor: palette.ground },
  handle: {
    position: 'absolute',
    top: '45%',
    minWidth: 14,
    alignItems: 'center',
    backgroundColor: palette.outline,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
  },
}));
