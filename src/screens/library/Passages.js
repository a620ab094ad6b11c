import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import LongList from '../../components/LongList.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import { READING_FONT } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { exportPassages, removePassage } from '../../store/commands/reading.js';
import { usePassagesQuery } from '../../store/queries.js';
import { readerChanged } from '../../store/reader.js';

// A little of what comes before it is shown too.
const LEAD_IN = 80;

export default function Passages({ navigation }) {
  const dispatch = useDispatch();
  const query = usePassagesQuery();

  function open({ itemId: id, start }) {
    dispatch(
      readerChanged({ id, scrolledTo: Math.max(0, start - LEAD_IN), jump: { start, end: start } }),
    );
    navigation.navigate('Reader', { id });
  }

  return (
    <Page
      title={t('passages.title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'share-outline',
          caption: t('transfer.export'),
          label: t('passages.export'),
          disabled: !query.data?.length,
          onPress: () => dispatch(exportPassages()),
        },
      ]}
    >
      <LongList
        rows={query.data}
        renderRow={(passage) => (
          <Card>
            <Row
              title={<AppText style={styles.passage}>{passage.text}</AppText>}
              detail={`${passage.title} · ${passage.siteName}`}
              lines={8}
              control={
                <IconButton
                  icon="trash-outline"
                  size={20}
                  tone="faint"
                  label={t('passage.remove')}
                  onPress={() => dispatch(removePassage(passage))}
                />
              }
              onPress={() => open(passage)}
            />
          </Card>
        )}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="bookmarks-outline"
              title={t('passages.none')}
              message={t('passages.noneDetail')}
            />
          </QueryState>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ passage: { fontFamily: READING_FONT, lineHeight: 25 } });
