import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import LongList from '../../components/LongList.js';
import QueryState from '../../components/QueryState.js';
import Row from '../../components/Row.js';
import SearchField from '../../components/SearchField.js';
import Segments from '../../components/Segments.js';
import { t } from '../../i18n/index.js';
import { useFoldersQuery, useSavesInfiniteQuery } from '../../store/queries.js';
import { overlayOpened, shellChanged } from '../../store/shell.js';
import { formatDate } from '../../text/calendar.js';
import ItemRow from '../items/ItemRow.js';
import { usePages } from '../items/usePages.js';

const FILTERS = ['all', 'unheard', 'heard', 'snoozed'];

/** The saves of one folder, or with no `folderId` the folders and the saves outside them. */
export default function LibraryList({ folderId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const filter = useSelector(({ shell }) => shell.libraryFilter);
  const { data: folders } = useFoldersQuery();
  const search = typed.trim();
  const query = useSavesInfiniteQuery({ folderId, filter, search });
  const { items, loadMore } = usePages(query);
  const showsFolders = folders && !folderId && !search && filter === 'all';
  const rows = useMemo(
    () => (showsFolders ? [...folders, ...items] : items),
    [showsFolders, folders, items],
  );
  const emptiness = whyEmpty({ search, filter, folderId });
  const add = { label: t('add.link'), icon: 'link', onPress: () => dispatch(overlayOpened('add')) };

  function renderRow(row) {
    if (row.kind) {
      const folder = row.folderId !== folderId && folders?.find(({ id }) => id === row.folderId);
      return (
        <ItemRow item={row} list="saves" when={formatDate(row.savedAt)} folderName={folder?.name} />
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
    <LongList
      rows={rows}
      getItemType={(row) => (row.kind ? 'item' : 'folder')}
      renderRow={renderRow}
      header={
        <>
          <SearchField label={t('library.search')} value={typed} onChange={setTyped} />
          <Segments
            label={t('library.filter')}
            choices={FILTERS}
            labelOf={(name) => t(`library.${name}`)}
            chosen={filter}
            onChoose={(libraryFilter) => dispatch(shellChanged({ libraryFilter }))}
          />
        </>
      }
      empty={
        <QueryState query={query}>
          <EmptyState
            icon={search ? 'search' : 'library-outline'}
            title={t(`library.${emptiness}`)}
            message={t(`library.${emptiness}Detail`)}
            actions={[emptiness === 'empty' && add]}
          />
        </QueryState>
      }
      onEndReached={loadMore}
    />
  );
}

function whyEmpty({ search, filter, folderId }) {
  if (search) return 'noMatch';
  if (filter !== 'all') return 'noneFiltered';
  return folderId ? 'emptyFolder' : 'empty';
}
