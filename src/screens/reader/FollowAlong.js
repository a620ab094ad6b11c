import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import { contentColumn, radius, space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { obstacleOf } from '../../rules/fullText.js';
import { resumePosition } from '../../rules/heard.js';
import { seekTo } from '../../store/commands/listening.js';
import { shortBlocks } from '../../text/shortBlocks.js';
import SpokenParagraph from './SpokenParagraph.js';
import { useFollowVoice } from './useFollowVoice.js';

/** An item's text, drawn a screenful at a time and kept scrolled to the sentence being spoken. */
export default function FollowAlong({ item, content, header }) {
  const dispatch = useDispatch();
  const paragraphs = useMemo(() => shortBlocks(content), [content]);
  const { listProps, isAway, comeBack } = useFollowVoice(item, paragraphs);
  const { id } = item;
  const { text } = content;
  const place = resumePosition(item);
  const canSeek = !obstacleOf(item);
  const seek = useCallback((offset) => dispatch(seekTo(id, offset)), [dispatch, id]);

  const renderParagraph = useCallback(
    ({ item: paragraph }) => (
      <View style={styles.column}>
        <SpokenParagraph
          {...paragraph}
          itemId={id}
          place={paragraph.start <= place && place < paragraph.end ? place : 0}
          text={text.slice(paragraph.start, paragraph.end)}
          onPressWord={canSeek ? seek : undefined}
        />
      </View>
    ),
    [id, text, place, canSeek, seek],
  );

  return (
    <View style={styles.fill}>
      <FlashList
        {...listProps}
        tabIndex={0}
        data={paragraphs}
        keyExtractor={({ start }) => String(start)}
        renderItem={renderParagraph}
        ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
        contentContainerStyle={styles.content}
      />
      {isAway && (
        <Button
          isSmall
          icon="locate"
          label={t('reader.backToVoice')}
          style={styles.back}
          onPress={comeBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: 72 },
  column: { ...contentColumn, paddingHorizontal: space.large },
  header: { paddingVertical: space.medium },
  back: {
    position: 'absolute',
    bottom: space.medium,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    borderRadius: radius.round,
  },
});
