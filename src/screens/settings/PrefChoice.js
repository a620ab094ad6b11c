import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import Segments from '../../components/Segments.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { changePrefs } from '../../store/commands/settings.js';

/** One pref with a few values. Its words are `name.title`, and `name.value` for each. */
export default function PrefChoice({ name, choices }) {
  const dispatch = useDispatch();
  const label = t(`${name}.title`);
  return (
    <View style={styles.choice}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <Segments
        label={label}
        choices={choices}
        labelOf={(value) => t(`${name}.${value}`)}
        chosen={useSelector(({ prefs }) => prefs[name])}
        onChoose={(value) => dispatch(changePrefs({ [name]: value }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 6, paddingHorizontal: space.gutter, paddingVertical: 10 },
});
