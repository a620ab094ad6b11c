import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Row from '../../components/Row.js';
import { t } from '../../i18n/index.js';
import { voiceInUse } from '../../rules/voices.js';
import { useVoicesQuery } from '../../store/lookups.js';

export default function VoiceRow() {
  const navigation = useNavigation();
  const voiceId = useSelector(({ prefs }) => prefs.voiceId);
  const { data: voices } = useVoicesQuery();
  return (
    <Row
      icon="volume-high-outline"
      title={t('voices.title')}
      detail={voices && (voiceInUse(voices, voiceId)?.name ?? t('voices.none'))}
      mark="chevron-forward"
      onPress={() => navigation.navigate('Voices')}
    />
  );
}
