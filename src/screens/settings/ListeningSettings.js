import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import RateControl from '../../components/RateControl.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { changePrefs } from '../../store/commands/settings.js';
import { selectPrefs } from '../../store/prefs.js';
import VoiceRow from './VoiceRow.js';

export default function ListeningSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const prefs = useSelector(selectPrefs);

  return (
    <RowGroup title={t('settings.listening')}>
      <VoiceRow />
      <RateControl
        rate={prefs.rate}
        style={styles.rate}
        onChange={(rate) => dispatch(changePrefs({ rate }))}
      />
      <Row
        icon="chatbubble-ellipses-outline"
        title={t('pronunciations.title')}
        detail={t('pronunciations.summary')}
        mark="chevron-forward"
        onPress={() => navigation.navigate('Pronunciations')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rate: { padding: space.small, paddingLeft: space.gutter },
});
