import { t } from '../i18n/index.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

export default function SearchField({ label, value, onChange }) {
  const clear = (
    <IconButton
      icon="close-circle"
      size={18}
      tone="faint"
      label={t('common.clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      icon="search"
      label={label}
      placeholder={label}
      autoCapitalize="none"
      enterKeyHint="search"
      value={value}
      control={value ? clear : null}
      onChangeText={onChange}
    />
  );
}
