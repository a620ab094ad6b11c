import { useDispatch } from 'react-redux';
import TextDialog from '../../components/TextDialog.js';
import { t } from '../../i18n/index.js';
import { renameItem } from '../../store/commands/items.js';

export default function RenameDialog({ item, onClose }) {
  const dispatch = useDispatch();
  return (
    <TextDialog
      icon="pencil-outline"
      title={t('item.renameTitle')}
      label={t('item.title')}
      actionLabel={t('item.rename')}
      initial={item.title}
      onSubmit={(title) => dispatch(renameItem(item.id, title))}
      onClose={onClose}
    />
  );
}
