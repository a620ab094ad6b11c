import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import { radius, space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { useItemAfterQuery } from '../../store/queries.js';
import { useItemActions } from '../items/useItemActions.js';

/** What the end of the text offers. */
export default function Ending({ item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const queuedId = useSelector(
    ({ playback: { upNext } }) => upNext[upNext.findIndex(({ id }) => id === item.id) + 1]?.id,
  );
  const { data: next } = useItemAfterQuery({ id: item.id, queuedId });
  const { markHeard } = useItemActions(item);
  return (
    <View style={styles.ending}>
      {item.isIncomplete && <Row icon="cut-outline" title={t('reader.endsEarly')} />}
      {!item.isHeard && (
        <Button
          kind="tinted"
          icon={markHeard.icon}
          label={markHeard.label}
          onPress={markHeard.run}
        />
      )}
      {next && (
        <View style={styles.next}>
          <Row
            title={t('reader.nextItem', next)}
            detail={next.siteName}
            lines={2}
            mark="chevron-forward"
            onPress={() => navigation.navigate('Reader', { id: next.id })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  ending: { gap: space.medium, marginTop: space.gutter },
  next: { borderWidth: 1, borderColor: palette.outline, borderRadius: radius.card },
}));
