import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import TextField from '../../components/TextField.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { MAX_PRONUNCIATION_LENGTH } from '../../rules/prefs.js';
import { previewSpeech } from '../../store/commands/listening.js';
import { changePrefs } from '../../store/commands/settings.js';
import { offerUndo } from '../../store/commands/undo.js';
import { selectPrefs } from '../../store/prefs.js';
import { collapseSpaces } from '../../text/words.js';

const BLANK = { written: '', said: '' };

export default function Pronunciations({ navigation }) {
  const dispatch = useDispatch();
  const prefs = useSelector(selectPrefs);
  const { pronunciations, neverSaid } = prefs;
  const [draft, setDraft] = useState(BLANK);
  const typed = { written: collapseSpaces(draft.written), said: collapseSpaces(draft.said) };
  const store = (list) => dispatch(changePrefs({ pronunciations: list }));

  async function add() {
    const others = pronunciations.filter(({ written }) => written !== typed.written);
    if (await store([typed, ...others])) setDraft(BLANK);
  }

  async function remove(list, entry) {
    if (await dispatch(changePrefs({ [list]: prefs[list].filter((other) => other !== entry) })))
      dispatch(offerUndo(t('notice.deleted'), { prefs: { [list]: prefs[list] } }));
  }

  return (
    <Page title={t('pronunciations.title')} onBack={navigation.goBack}>
      <Column>
        <AppText tone="secondary">{t('pronunciations.intro')}</AppText>
        <Card style={styles.form}>
          {Object.keys(BLANK).map((name) => (
            <TextField
              key={name}
              label={t(`pronunciations.${name}`)}
              placeholder={t(`pronunciations.${name}Example`)}
              autoCapitalize="none"
              maxLength={MAX_PRONUNCIATION_LENGTH}
              value={draft[name]}
              onChangeText={(text) => setDraft({ ...draft, [name]: text })}
            />
          ))}
          <Button
            label={t('pronunciations.add')}
            disabled={!typed.written || !typed.said}
            onPress={add}
          />
        </Card>
        {pronunciations.length > 0 && (
          <RowGroup title={t('pronunciations.yours')}>
            {pronunciations.map((pair) => (
              <Row
                key={pair.written}
                icon="volume-high-outline"
                title={pair.written}
                detail={pair.said}
                control={
                  <IconButton
                    icon="trash-outline"
                    tone="danger"
                    label={t('pronunciations.remove', pair)}
                    onPress={() => remove('pronunciations', pair)}
                  />
                }
                onPress={() => dispatch(previewSpeech(pair.written))}
              />
            ))}
          </RowGroup>
        )}
        <RowGroup title={t('pronunciations.neverSaid')}>
          {neverSaid.length === 0 && (
            <Row title={t('pronunciations.neverSaidHint')} tone="secondary" />
          )}
          {neverSaid.map((sentence) => (
            <Row
              key={sentence}
              title={sentence}
              lines={3}
              control={
                <IconButton
                  icon="trash-outline"
                  tone="danger"
                  label={t('pronunciations.remove', { written: sentence })}
                  onPress={() => remove('neverSaid', sentence)}
                />
              }
            />
          ))}
        </RowGroup>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.gutter, padding: space.gutter },
});
