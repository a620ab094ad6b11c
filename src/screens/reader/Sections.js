import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import { useGradualList } from '../../components/useGradualList.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { secondsLeft } from '../../rules/pace.js';
import { selectRate } from '../../store/prefs.js';
import { selectReader } from '../../store/reader.js';
import { listSections } from '../../text/chapters.js';

const DEEPEST_INDENT = 3;

/** An item's sections with their lengths. The one on screen stands out. */
export default function Sections({ item, content, onChoose }) {
  const rate = useSelector(selectRate);
  const sections = listSections(content);
  const shown = useGradualList(sections);
  const current = useSelector((state) => {
    const { position } = state.playback.item?.id === item.id ? state.playback : item;
    const offset = selectReader(state, item.id).scrolledTo ?? position;
    return sections.findLast(({ start }) => start <= offset);
  });
  const topLevel = Math.min(...sections.map(({ level }) => level));

  return (
    <RowGroup>
      {sections.length === 0 && <Row title={t('contents.none')} />}
      {shown.map((section, index) => (
        <SectionRow
          key={index}
          section={section}
          depth={Math.min(DEEPEST_INDENT, section.level - topLevel)}
          seconds={secondsLeft({ ...item, progress: 1 - (section.to - section.from) }, rate)}
          isCurrent={section === current}
          onChoose={onChoose}
        />
      ))}
    </RowGroup>
  );
}

const SectionRow = memo(function SectionRow({ section, depth, seconds, isCurrent, onChoose }) {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return (
    <View style={{ paddingLeft: depth * space.gutter }}>
      <Row
        title={
          <AppText variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'accent' : 'text'}>
            {section.title}
          </AppText>
        }
        lines={2}
        aria-current={isCurrent}
        mark={
          <AppText variant="detail" tone="secondary">
            {seconds > 0 && t('item.minutes', { minutes })}
          </AppText>
        }
        onPress={() => onChoose(section)}
      />
    </View>
  );
});
