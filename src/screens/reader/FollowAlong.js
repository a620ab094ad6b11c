import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { contentColumn, space } from '../../config/tokens.js';
import { obstacleOf } from '../../rules/fullText.js';
import { resumePosition } from '../../rules/heard.js';
import { seekTo } from '../../store/commands/reading.js';
import { usePassagesOfQuery } from '../../store/queries.js';
import { selectReader } from '../../store/reader.js';
import { overlayOpened } from '../../store/shell.js';
import { shortBlocks } from '../../text/shortBlocks.js';
import Block from './Block.js';
import LinkBar from './LinkBar.js';
import { useFollowVoice } from './useFollowVoice.js';
import WayBack from './WayBack.js';

const keyOf = (_, index) => String(index);
const typeOf = ({ type }) => type;

/** An item's content, drawn a screenful at a time and kept scrolled to the word being spoken. */
export default function FollowAlong({ item, content, type, header, footer }) {
  const dispatch = useDispatch();
  const { id, url, fileName } = item;
  const owner = useMemo(() => ({ id, url, fileName }), [id, url, fileName]);
  const blocks = useMemo(() => shortBlocks(content), [content]);
  const listProps = useFollowVoice(item, content, blocks);
  const marks = useMarks(id);
  const [link, setLink] = useState(null);
  const place = resumePosition(item);
  const canSeek = !obstacleOf(item);

  const onPress = useCallback(
    ({ start, href }) => {
      setLink(href);
      if (canSeek) dispatch(seekTo(id, start));
    },
    [dispatch, id, canSeek],
  );
  const onLongPress = useCallback(
    ({ start, href }) => dispatch(overlayOpened('passage', { id, offset: start, href })),
    [dispatch, id],
  );

  const renderBlock = useCallback(
    ({ item: block }) => (
      <View style={styles.column}>
        <Block
          {...{ owner, content, block, marks, type, onPress, onLongPress }}
          place={block.start <= place && place < block.end ? place : 0}
        />
      </View>
    ),
    [owner, content, marks, type, place, onPress, onLongPress],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        tabIndex={0}
        data={blocks}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderBlock}
        ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
        ListFooterComponent={<View style={styles.column}>{footer}</View>}
        contentContainerStyle={styles.content}
      />
      <View style={styles.floating}>
        {link ? <LinkBar url={link} onClose={() => setLink(null)} /> : <WayBack id={id} />}
      </View>
    </View>
  );
}

function useMarks(id) {
  const { data: passages } = usePassagesOfQuery(id);
  const jump = useSelector((state) => selectReader(state, id).jump);
  return useMemo(() => {
    const kept = passages?.map(({ start, end }) => ({ type: 'kept', start, end })) ?? [];
    return jump?.end > jump?.start ? [...kept, { ...jump, type: 'found' }] : kept;
  }, [passages, jump]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: 72 },
  column: { ...contentColumn, paddingHorizontal: space.large },
  header: { paddingTop: space.medium },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.medium,
    paddingHorizontal: space.medium,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
