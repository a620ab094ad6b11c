import { View } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../components/EmptyState.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import Reader from '../screens/reader/Reader.js';

/** The right-hand page of an open foldable. */
export default function ReaderPane() {
  const isReading = useSelector(({ shell }) => shell.screens.Reader > 0);
  return (
    <View style={useSheet().page}>
      {isReading ? (
        <Reader isPane />
      ) : (
        <EmptyState icon="earleaf" title={t('reader.blank')} message={t('reader.blankDetail')} />
      )}
    </View>
  );
}

const useSheet = paletteStyles((palette) => ({
  page: {
    width: '50%',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: palette.divider,
  },
}));
