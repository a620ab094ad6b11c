import { useDispatch } from 'react-redux';
import Dialog from '../../components/Dialog.js';
import { t } from '../../i18n/index.js';
import { removeFolder } from '../../store/commands/items.js';

export default function DeleteFolderDialog({ folder, onClose }) {
  const dispatch = useDispatch();
  const confirm = () => dispatch(removeFolder(folder.id)).then(onClose);
  return (
    <Dialog
      icon="trash-outline"
      title={t('folder.deleteTitle', folder)}
      message={t('folder.deleteDetail')}
      action={{ kind: 'danger', label: t('folder.delete'), onPress: confirm }}
      onClose={onClose}
    />
  );
}
