import { ActivityIndicator } from 'react-native';
import { usePalette } from '../context/appearance.js';
import { t } from '../i18n/index.js';

export default function Spinner({ tone = 'accent', ...props }) {
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[tone]} {...props} />
  );
}
