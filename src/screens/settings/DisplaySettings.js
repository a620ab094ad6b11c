import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Segments from '../../components/Segments.js';
import Stepper from '../../components/Stepper.js';
import { READING_SIZE, readingText, space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { APPEARANCES } from '../../rules/prefs.js';
import { changePrefs } from '../../store/commands/settings.js';
import { selectPrefs } from '../../store/prefs.js';

export default function DisplaySettings() {
  const dispatch = useDispatch();
  const { appearance, textSize } = useSelector(selectPrefs);
  const resize = (label, size) => ({
    label: t(label),
    disabled: size < READING_SIZE.min || size > READING_SIZE.max,
    onPress: () => dispatch(changePrefs({ textSize: size })),
  });

  return (
    <RowGroup title={t('settings.appearance')}>
      <View style={styles.inset}>
        <Segments
          label={t('settings.appearance')}
          choices={APPEARANCES}
          labelOf={(name) => t(`appearance.${name}`)}
          chosen={appearance}
          onChoose={(name) => dispatch(changePrefs({ appearance: name }))}
        />
      </View>
      <View>
        <Row
          title={t('settings.textSize')}
          control={
            <Stepper
              value={textSize}
              less={resize('settings.smallerText', textSize - READING_SIZE.step)}
              more={resize('settings.largerText', textSize + READING_SIZE.step)}
            />
          }
        />
        <AppText style={[styles.specimen, readingText(textSize)]}>{t('settings.specimen')}</AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.medium },
  specimen: {
    marginTop: -space.small,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
});
