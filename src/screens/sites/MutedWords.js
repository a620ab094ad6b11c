import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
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
import { toMutedWord } from '../../rules/muting.js';
import { muteWord, unmuteWord } from '../../store/commands/sites.js';
import { useMutedWordsQuery, useMutingPreviewQuery, useSitesQuery } from '../../store/queries.js';

const MOST_PREVIEWED = 20;

/** The words muted everywhere, or with a `siteId` on that site. */
export default function MutedWords({ navigation, route }) {
  const dispatch = useDispatch();
  const siteId = route.params?.siteId;
  const [typed, setTyped] = useState('');
  const word = toMutedWord(useDeferredValue(typed), siteId);
  const { currentData: hidden } = useMutingPreviewQuery(word, { skip: word.phrase === '' });
  const { data: sites = [] } = useSitesQuery();
  const words =
    useMutedWordsQuery().data?.filter((each) => !siteId || (each.siteId ?? siteId) === siteId) ??
    [];
  const scopeOf = (id) => sites.find((site) => site.id === id)?.title ?? t('muting.allSites');
  const add = async () =>
    typed.trim() && (await dispatch(muteWord(toMutedWord(typed, siteId)))) && setTyped('');

  return (
    <Page title={t('muting.title')} onBack={navigation.goBack}>
      <Column>
        <AppText tone="secondary">{t('muting.intro')}</AppText>
        <Card style={styles.form}>
          <TextField
            label={t('muting.word')}
            autoCapitalize="none"
            maxLength={80}
            value={typed}
            onChangeText={setTyped}
          />
          <Button
            label={
              siteId ? t('muting.muteOn', { site: scopeOf(siteId) }) : t('muting.muteEverywhere')
            }
            disabled={!word.phrase}
            onPress={add}
          />
        </Card>
        {word.phrase !== '' && hidden && (
          <RowGroup title={t('muting.wouldHide')} role="status">
            {hidden.length === 0 && <Row title={t('muting.hidesNothing')} />}
            {hidden.slice(0, MOST_PREVIEWED).map(({ sequence, title, siteName }) => (
              <Row key={sequence} title={title} detail={siteName} lines={2} />
            ))}
            {hidden.length > MOST_PREVIEWED && <Row title={t('muting.andMore')} />}
          </RowGroup>
        )}
        {words.length > 0 && (
          <RowGroup title={t('muting.muted')}>
            {words.map((each) => (
              <Row
                key={each.id}
                title={each.phrase}
                detail={scopeOf(each.siteId)}
                control={
                  <IconButton
                    icon="trash-outline"
                    tone="danger"
                    label={t('muting.unmute', each)}
                    onPress={() => dispatch(unmuteWord(each))}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ form: { gap: space.gutter, padding: space.gutter } });
