import { useDispatch, useSelector } from 'react-redux';
import ChoiceRow from '../../components/ChoiceRow.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import RowGroup from '../../components/RowGroup.js';
import { t } from '../../i18n/index.js';
import { voiceInUse } from '../../rules/voices.js';
import { previewSpeech } from '../../store/commands/listening.js';
import { changePrefs } from '../../store/commands/settings.js';
import { useVoicesQuery } from '../../store/lookups.js';
import { selectPrefs } from '../../store/prefs.js';
import VoicePrompt from '../player/VoicePrompt.js';

const NAMED_ACCENTS = ['US', 'GB', 'AU', 'IE', 'IN', 'ZA', 'CA', 'NZ', 'NG'];

export default function Voices({ navigation }) {
  const dispatch = useDispatch();
  const query = useVoicesQuery();
  const voices = query.data ?? [];
  const chosen = voiceInUse(voices, useSelector(selectPrefs).voiceId);

  return (
    <Page title={t('voices.title')} onBack={navigation.goBack}>
      <Column>
        <QueryState query={query}>
          <VoicePrompt lead={chosen && t('voices.better')} />
          {chosen && (
            <RowGroup title={t('voices.onDevice')} role="radiogroup" aria-label={t('voices.title')}>
              {voices.map((voice) => (
                <ChoiceRow
                  key={voice.id}
                  title={voice.name}
                  detail={describe(voice)}
                  isChosen={voice === chosen}
                  control={
                    <IconButton
                      icon="volume-high-outline"
                      label={t('voices.preview', voice)}
                      onPress={() => dispatch(previewSpeech(t('spoken.preview'), voice.id))}
                    />
                  }
                  onPress={() => dispatch(changePrefs({ voiceId: voice.id }))}
                />
              ))}
            </RowGroup>
          )}
        </QueryState>
      </Column>
    </Page>
  );
}

function describe({ language, quality }) {
  const [, region] = language.split('-');
  const accent = t(`accent.${NAMED_ACCENTS.includes(region) ? region : 'other'}`);
  return quality > 0 ? `${accent} · ${t(`voices.quality${quality}`)}` : accent;
}
