import { View } from 'react-native';
import { contentColumn, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import EmptyState from './EmptyState.js';
import ProgressBar from './ProgressBar.js';

export default function Upgrading({ fraction }) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <View style={styles.column}>
        <EmptyState
          icon="earleaf"
          title={t('launch.upgrading')}
          message={t('launch.upgradingDetail')}
        />
        <ProgressBar label={t('launch.upgrading')} fraction={fraction} />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { flex: 1, justifyContent: 'center', backgroundColor: palette.card },
  column: { ...contentColumn, maxWidth: 440, paddingHorizontal: space.margin },
}));
