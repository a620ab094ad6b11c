import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { radius, space, typeScale } from '../config/tokens.js';
import { t } from '../i18n/index.js';
import { formatWeekday } from '../text/calendar.js';

const BUTTON_SIZE = 48;
const HEIGHT_FOR_SITE_NAMES = 170;

/** The Android widget. It is drawn outside React, so it can use no hooks or fragments. */
export default function PicksWidget({ picks, now, height, colors }) {
  const hasPicks = picks.length > 0;
  // Android may be hours late to redraw after midnight, so the heading never says "today".
  const heading = hasPicks ? t('widget.heading', { day: formatWeekday(now) }) : t('widget.name');
  const isRoomy = height >= HEIGHT_FOR_SITE_NAMES;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'earleaf://play' }}
      accessibilityLabel={[t('widget.play'), ...picks.map(({ title }) => title)].join('. ')}
      style={{ ...styles.card, backgroundColor: colors.card }}
    >
      <FlexWidget style={styles.list}>
        <Line text={heading} type="tag" color={colors.accent} />
        {picks.map((pick, index) => (
          <Pick key={index} {...pick} isRoomy={isRoomy} colors={colors} />
        ))}
        {!hasPicks && (
          <Line text={t('widget.invitation')} type="strong" color={colors.text} maxLines={3} />
        )}
      </FlexWidget>
      <SvgWidget svg={playButton(colors)} style={styles.button} />
    </FlexWidget>
  );
}

function Pick({ title, siteName, isHeard, isRoomy, colors }) {
  return (
    <FlexWidget>
      <Line
        text={isHeard ? t('widget.heard', { title }) : title}
        type="label"
        color={isHeard ? colors.dimmed : colors.text}
      />
      {isRoomy && siteName && <Line text={siteName} type="caption" color={colors.secondary} />}
    </FlexWidget>
  );
}

function Line({ text, type, color, maxLines = 1 }) {
  const { fontSize, fontWeight } = typeScale[type];
  const style = { fontSize, fontWeight, color };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

const playButton = ({ accent, onAccent }) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <circle cx="24" cy="24" r="24" fill="${accent}"/>
    <path d="M19 15v18l15-9z" fill="${onAccent}"/>
  </svg>`;

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.small,
    paddingHorizontal: space.gutter,
    borderRadius: radius.dialog,
  },
  list: { width: 0, flex: 1, flexGap: space.tiny },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, marginLeft: space.medium },
};
