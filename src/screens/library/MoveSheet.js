import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import ChoiceRow from '../../components/ChoiceRow.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { t } from '../../i18n/index.js';
import { moveItems } from '../../store/commands/status.js';
import { useFoldersQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';

export default function MoveSheet({ items, onClose }) {
  const ids = items.map(({ id }) => id);
  const dispatch = useDispatch();
  const { data: folders = [] } = useFoldersQuery();
  return (
    <Sheet title={t('folder.moveTo')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('folder.moveTo')}>
        {[null, ...folders].map((folder) => (
          <ChoiceRow
            key={folder?.id ?? 'top'}
            icon={folder ? 'folder' : 'library'}
            title={folder?.name ?? t('folder.none')}
            isChosen={items.every(({ folderId }) => folderId === (folder?.id ?? null))}
            onPress={() => dispatch(moveItems(ids, folder)).then(onClose)}
          />
        ))}
      </RowGroup>
      <Button
        kind="plain"
        icon="add"
        label={t('folder.new')}
        onPress={() => dispatch(overlayOpened('folderName', { ids }))}
      />
    </Sheet>
  );
}
