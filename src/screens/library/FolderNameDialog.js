import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Dialog from '../../components/Dialog.js';
import TextField from '../../components/TextField.js';
import { explain } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { nameFolder } from '../../store/commands/items.js';
import { moveItems } from '../../store/commands/status.js';

/** Renames `folder`, or creates a folder and moves `item`, if there is one, into it. */
export default function FolderNameDialog({ folder, item, onClose }) {
  const dispatch = useDispatch();
  const [name, setName] = useState(folder?.name ?? '');
  const [error, setError] = useState(null);

  async function save() {
    try {
      const id = await dispatch(nameFolder(name, folder?.id));
      if (item) dispatch(moveItems([item.id], { id, name }));
      onClose();
    } catch (failure) {
      setError(explain(failure));
    }
  }

  return (
    <Dialog
      icon="folder-outline"
      title={t(folder ? 'folder.renameTitle' : 'folder.new')}
      action={{ label: t(folder ? 'folder.rename' : 'folder.create'), onPress: save }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('folder.name')}
        enterKeyHint="done"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
