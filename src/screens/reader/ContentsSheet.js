import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import FoundLine from '../../components/FoundLine.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import SearchField from '../../components/SearchField.js';
import Sheet from '../../components/Sheet.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { secondsLeft } from '../../rules/pace.js';
import { jumpTo } from '../../store/commands/reading.js';
import { selectRate } from '../../store/prefs.js';
import { useContentQuery } from '../../store/queries.js';
import { selectReader } from '../../store/reader.js';
import { listSections } from '../../text/chapters.js';
import { findPhrase, lineAround } from '../../text/findWords.js';

const MOST_MATCHES = 60;

/** An item's sections, or the places in its text where a typed phrase stands. */
export default function ContentsSheet({ item, onClose }) {
  const dispatch = useDispatch();
  const { id, revision } = item;
  const { data: content } = useContentQuery({ id, revision });
  const [typed, setTyped] = useState('');
  const phrase = useDeferredValue(typed.trim());
  const go = (range, movesPlace) => dispatch(jumpTo(id, range, { movesPlace })).then(onClose);

  return (
    <Sheet title={t('contents.title')} isTall onClose={onClose}>
      <SearchField label={t('contents.find')} value={typed} onChange={setTyped} />
      {content && phrase !== '' && (
        <Matches text={content.text} phrase={phrase} onChoose={(range) => go(range, false)} />
      )}
      {content && phrase === '' && (
        <Sections
          item={item}
          content={content}
          onChoose={({ start }) => go({ start, end: start }, true)}
        />
      )}
    </Sheet>
  );
}

function Sections({ item, content, onChoose }) {
  const rate = useSelector(selectRate);
  const sections = listSections(content);
  const current = useSelector((state) => {
    const { position } = state.playback.item?.id === item.id ? state.playback : item;
    return sections.findLast(
      ({ start }) => start <= (selectReader(state, item.id).scrolledTo ?? position),
    );
  });
  const topLevel = Math.min(...sections.map(({ level }) => level));

  function describeLength({ from, to }) {
    const seconds = secondsLeft({ ...item, progress: 1 - (to - from) }, rate);
    return seconds > 0 && t('item.minutes', { minutes: Math.max(1, Math.round(seconds / 60)) });
  }

  return (
    <RowGroup>
      {sections.length === 0 && <Row title={t('contents.none')} />}
      {sections.map((section, index) => (
        <View
          key={index}
          style={{ paddingLeft: Math.min(3, section.level - topLevel) * space.gutter }}
        >
          <Row
            title={
              <AppText
                variant={section === current ? 'strong' : 'body'}
                tone={section === current ? 'accent' : 'text'}
              >
                {section.title}
              </AppText>
            }
            lines={2}
            aria-current={section === current}
            mark={
              <AppText variant="detail" tone="secondary">
                {describeLength(section)}
              </AppText>
            }
            onPress={() => onChoose(section)}
          />
        </View>
      ))}
    </RowGroup>
  );
}

function Matches({ text, phrase, onChoose }) {
  const ranges = useMemo(() => findPhrase(text, phrase, MOST_MATCHES), [text, phrase]);
  return (
    <RowGroup>
      {ranges.length === 0 && <Row title={t('library.noMatch')} />}
      {ranges.map((range) => (
        <Row
          key={range.start}
          title={<FoundLine line={lineAround(text, range)} />}
          lines={3}
          onPress={() => onChoose(range)}
        />
      ))}
      {ranges.length === MOST_MATCHES && <Row title={t('contents.moreMatches')} />}
    </RowGroup>
  );
}
