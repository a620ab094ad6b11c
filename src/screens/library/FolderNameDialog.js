import { useDispatch } from 'react-redux';
import TextDialog from '../../components/TextDialog.js';
import { t } from '../../i18n/index.js';
import { nameFolder } from '../../store/commands/items.js';
import { moveItems } from '../../store/commands/status.js';

/** Renames `folder`, or creates a folder and moves the items with `ids`, if any, into it. */
export default function FolderNameDialog({ folder, ids, onClose }) {
  const dispatch = useDispatch();

  async function save(name) {
    const id = await dispatch(nameFolder(name, folder?.id));
    if (ids) dispatch(moveItems(ids, { id, name }));
  }

  return (
    <TextDialog
      icon="folder-outline"
      title={t(folder ? 'folder.renameTitle' : 'folder.new')}
      label={t('folder.name')}
      actionLabel={t(folder ? 'folder.rename' : 'folder.create')}
      initial={folder?.name}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
