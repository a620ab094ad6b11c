import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import FoundLine from '../../components/FoundLine.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import SearchField from '../../components/SearchField.js';
import Sheet from '../../components/Sheet.js';
import { useGradualList } from '../../components/useGradualList.js';
import { t } from '../../i18n/index.js';
import { jumpTo } from '../../store/commands/reading.js';
import { useContentQuery } from '../../store/queries.js';
import { findPhrase, lineAround } from '../../text/findWords.js';
import Sections from './Sections.js';

const MOST_MATCHES = 60;

/** An item's sections, or the places in its text where a typed phrase stands. */
export default function ContentsSheet({ item, onClose }) {
  const dispatch = useDispatch();
  const { id, revision } = item;
  const { data: content } = useContentQuery({ id, revision });
  const [typed, setTyped] = useState('');
  const phrase = useDeferredValue(typed.trim());
  const goToMatch = (range) => dispatch(jumpTo(id, range, { movesPlace: false })).then(onClose);
  const goToSection = useCallback(
    ({ start }) => dispatch(jumpTo(id, { start, end: start }, { movesPlace: true })).then(onClose),
    [dispatch, id, onClose],
  );

  return (
    <Sheet title={t('contents.title')} isTall onClose={onClose}>
      <SearchField label={t('contents.find')} value={typed} onChange={setTyped} />
      {content && phrase !== '' && (
        <Matches text={content.text} phrase={phrase} onChoose={goToMatch} />
      )}
      {content && phrase === '' && (
        <Sections item={item} content={content} onChoose={goToSection} />
      )}
    </Sheet>
  );
}

function Matches({ text, phrase, onChoose }) {
  const ranges = useMemo(() => findPhrase(text, phrase, MOST_MATCHES), [text, phrase]);
  const shown = useGradualList(ranges);
  return (
    <RowGroup>
      {ranges.length === 0 && <Row title={t('library.noMatch')} />}
      {shown.map((range) => (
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
