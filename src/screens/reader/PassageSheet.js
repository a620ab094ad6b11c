import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { READING_FONT, space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { keepPassage, neverSay, removePassage } from '../../store/commands/reading.js';
import { useContentQuery, useItemQuery, usePassagesOfQuery } from '../../store/queries.js';
import { indexAt, textIn } from '../../text/content.js';
import { sentenceAt, sentenceBefore, sentenceFrom, splitSentences } from '../../text/sentences.js';
import { copyText, useLinkActions } from './useLinkActions.js';

/** What a long press offers. The passage starts as the sentence at `offset`, and can be widened. */
export default function PassageSheet({ id, offset, href, onClose }) {
  const dispatch = useDispatch();
  const { data: item } = useItemQuery(id);
  const { data: content } = useContentQuery({ id, revision: item?.revision });
  const kept = usePassagesOfQuery(id).data?.find(
    ({ start, end }) => start <= offset && offset < end,
  );
  const linkActions = useLinkActions(href);
  const [widened, setWidened] = useState(null);
  if (!content) return null;

  const range = widened ?? kept ?? smallestPassage(content, offset);
  const text = textIn(content, range);
  const [before, after] = [
    sentenceBefore(content.text, range.start),
    sentenceFrom(content.text, range.end),
  ];
  const row = (key, icon, run) => (
    <Row key={key} icon={icon} title={t(key)} onPress={() => run().then(onClose)} />
  );

  return (
    <Sheet title={t('passage.title')} onClose={onClose}>
      <Card>
        <AppText style={styles.passage}>{text}</AppText>
        <View style={styles.widen}>
          <Button
            kind="plain"
            isSmall
            icon="add"
            label={t('passage.before')}
            disabled={!before}
            onPress={() => setWidened({ ...range, start: before.start })}
          />
          <Button
            kind="plain"
            isSmall
            icon="add"
            label={t('passage.after')}
            disabled={!after}
            onPress={() => setWidened({ ...range, end: after.end })}
          />
        </View>
      </Card>
      <RowGroup>
        {range === kept
          ? row('passage.remove', 'trash-outline', () => dispatch(removePassage(kept)))
          : row('passage.keep', 'bookmarks-outline', () => dispatch(keepPassage(id, range)))}
        {row('passage.copy', 'copy-outline', () => dispatch(copyText(text)))}
        {row('passage.neverSay', 'volume-mute-outline', () =>
          dispatch(neverSay(splitSentences(text))),
        )}
      </RowGroup>
      {href && (
        <RowGroup>
          {linkActions.map(({ name, icon, run }) => row(`link.${name}Link`, icon, run))}
        </RowGroup>
      )}
    </Sheet>
  );
}

function smallestPassage({ text, blocks }, offset) {
  const block = blocks[indexAt(blocks, offset)];
  return block.type === 'code' ? block : sentenceAt(text, offset);
}

const styles = StyleSheet.create({
  passage: { padding: space.gutter, paddingBottom: 0, fontFamily: READING_FONT, lineHeight: 25 },
  widen: { flexDirection: 'row', flexWrap: 'wrap', padding: space.tiny },
});
