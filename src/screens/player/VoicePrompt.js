import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner.js';
import { t } from '../../i18n/index.js';
import { openVoiceSettings } from '../../store/commands/settings.js';

/** Says where the phone keeps its voices. `lead` says why to go there. */
export default function VoicePrompt({ lead = t('voices.none') }) {
  const dispatch = useDispatch();
  const steps = t(Platform.OS === 'ios' ? 'voices.stepsIos' : 'voices.stepsAndroid');
  return (
    <Banner
      icon="download-outline"
      message={`${lead} ${steps}`}
      actions={[{ label: t('voices.install'), onPress: () => dispatch(openVoiceSettings()) }]}
    />
  );
}
