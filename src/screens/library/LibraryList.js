import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import LongList from '../../components/LongList.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import SearchField from '../../components/SearchField.js';
import { t } from '../../i18n/index.js';
import { useFoldersQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';
import { formatDate } from '../../text/calendar.js';
import ItemRow from '../items/ItemRow.js';
import DownloadStatus from './DownloadStatus.js';
import LibraryTools from './LibraryTools.js';
import SelectionBar from './SelectionBar.js';
import { useSaves } from './useSaves.js';

/** The saves of one folder, or with no `folderId` the folders and the saves outside them. */
export default function LibraryList({ folderId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  // The chosen items by id, or null when not choosing.
  const [selection, setSelection] = useState(null);
  const filter = useSelector(({ shell }) => shell.libraryFilter);
  const sort = useSelector(({ prefs }) => prefs.librarySort);
  const { data: folders } = useFoldersQuery();
  const view = { folderId, filter, sort, search: typed.trim() };
  const { items, loadMore, query } = useSaves(view);
  const showsFolders = folders && !folderId && !view.search && filter === 'all';
  const rows = useMemo(
    () => (showsFolders ? [...folders, ...items] : items),
    [showsFolders, folders, items],
  );
  const emptiness = whyEmpty(view);
  const add = { label: t('add.link'), icon: 'link', onPress: () => dispatch(overlayOpened('add')) };

  const toggle = useCallback(
    (item) =>
      setSelection(({ [item.id]: chosen, ...others }) =>
        chosen ? others : { ...others, [item.id]: item },
      ),
    [],
  );

  function renderRow(row) {
    if (row.kind) {
      const folder = row.folderId !== folderId && folders?.find(({ id }) => id === row.folderId);
      return (
        <ItemRow
          item={row}
          list="saves"
          when={formatDate(row.savedAt)}
          folderName={folder?.name}
          isSelected={Boolean(selection?.[row.id])}
          onSelect={selection && toggle}
        />
      );
    }
    return (
      <Card>
        <Row
          icon="folder"
          title={row.name}
          lines={2}
          mark="chevron-forward"
          onPress={() => navigation.navigate('Folder', { id: row.id })}
        />
      </Card>
    );
  }

  return (
    <>
      {selection && (
        <SelectionBar items={Object.values(selection)} onDone={() => setSelection(null)} />
      )}
      <LongList
        rows={rows}
        getItemType={(row) => (row.kind ? 'item' : 'folder')}
        renderRow={renderRow}
        header={
          <>
            <SearchField label={t('library.search')} value={typed} onChange={setTyped} />
            <LibraryTools
              view={view}
              isEmpty={items.length === 0}
              onSelect={() => setSelection(selection ? null : {})}
            />
            <DownloadStatus />
          </>
        }
        empty={
          <QueryState query={query}>
            <EmptyState
              icon={view.search ? 'search' : 'library-outline'}
              title={t(`library.${emptiness}`)}
              message={t(`library.${emptiness}Detail`)}
              actions={[emptiness === 'empty' && add]}
            />
          </QueryState>
        }
        onEndReached={loadMore}
      />
    </>
  );
}

function whyEmpty({ search, filter, folderId }) {
  if (search) return 'noMatch';
  if (filter !== 'all') return 'noneFiltered';
  return folderId ? 'emptyFolder' : 'empty';
}
