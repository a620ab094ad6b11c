import { View } from 'react-native';
import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import AppText from './AppText.js';
import Tappable from './Tappable.js';

/** One choice among a few. `labelOf` gives the words for each of `choices`. */
export default function Segments({ label, choices, labelOf, chosen, onChoose }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Tappable
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          style={[styles.segment, choice === chosen && styles.chosen]}
          onPress={() => onChoose(choice)}
        >
          <AppText variant="label" tone={choice === chosen ? 'onAccent' : 'secondary'} isCentred>
            {labelOf(choice)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.tiny, borderRadius: radius.card - 1 },
  chosen: { backgroundColor: palette.accent },
}));
