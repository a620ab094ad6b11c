import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import IconTile from '../../components/IconTile.js';
import { contentColumn, radius, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { changePrefs } from '../../store/commands/settings.js';

const CARDS = [
  { name: 'welcome', icon: 'earleaf' },
  { name: 'picks', icon: 'bookmarks-outline' },
  { name: 'private', icon: 'lock-closed-outline' },
];
const SWIPE_DISTANCE = 30;
const SHORT_WINDOW = 660;

export default function Onboarding({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const [index, setIndex] = useState(0);
  const { name, icon } = CARDS[index];
  const isLast = index === CARDS.length - 1;
  const finish = () => dispatch(changePrefs({ isOnboarded: true }));
  const turn = (step) => CARDS[index + step] && setIndex(index + step);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => turn(translationX < 0 ? 1 : -1));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={[styles.screen, { paddingTop: top + space.medium }]}>
        <Button
          kind="tinted"
          isSmall
          label={t('onboarding.skip')}
          style={styles.skip}
          onPress={finish}
        />
        <Column style={styles.card}>
          <IconTile name={icon} size={isShort ? 96 : 160} isRound style={styles.picture} />
          <AppText role="heading" aria-live="polite" variant="display" isCentred>
            {t(`onboarding.${name}`)}
          </AppText>
          <AppText tone="secondary" isCentred style={styles.detail}>
            {t(`onboarding.${name}Detail`)}
          </AppText>
          <View style={styles.extra}>
            {isLast && (
              <Button
                kind="plain"
                icon="volume-high-outline"
                label={t('onboarding.chooseVoice')}
                onPress={() => navigation.navigate('Voices')}
              />
            )}
          </View>
        </Column>
        <View style={styles.footer}>
          <View
            accessible
            role="img"
            aria-label={t('onboarding.step', { step: index + 1, steps: CARDS.length })}
            style={styles.dots}
          >
            {CARDS.map((card) => (
              <View key={card.name} style={[styles.dot, card.name === name && styles.currentDot]} />
            ))}
          </View>
          <Button
            label={t(isLast ? 'onboarding.start' : 'onboarding.next')}
            onPress={isLast ? finish : () => turn(1)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  skip: {
    alignSelf: 'flex-end',
    marginRight: space.gutter,
    paddingHorizontal: 20,
    borderRadius: radius.round,
  },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: 440,
    paddingHorizontal: space.margin,
    paddingBottom: 0,
  },
  picture: {
    alignSelf: 'center',
    marginBottom: space.gutter,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  detail: { lineHeight: 24, minHeight: 96 },
  extra: { minHeight: 50 },
  footer: {
    ...contentColumn,
    maxWidth: 440,
    gap: space.large,
    padding: space.large,
    paddingHorizontal: space.large,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.small },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: palette.outline },
  currentDot: { width: 24, backgroundColor: palette.accent },
}));
