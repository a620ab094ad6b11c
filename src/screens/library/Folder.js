import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import Page from '../../components/Page.js';
import { t } from '../../i18n/index.js';
import { useFoldersQuery } from '../../store/queries.js';
import { overlayOpened } from '../../store/shell.js';
import LibraryList from './LibraryList.js';

export default function Folder({ navigation, route }) {
  const dispatch = useDispatch();
  const { data: folders } = useFoldersQuery();
  const folder = folders?.find(({ id }) => id === route.params.id);
  const isDeleted = folders && !folder;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Page
      title={folder?.name}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'pencil-outline',
          caption: t('folder.rename'),
          onPress: () => dispatch(overlayOpened('folderName', { folder })),
        },
        {
          icon: 'trash-outline',
          caption: t('item.delete'),
          label: t('folder.delete'),
          onPress: () => dispatch(overlayOpened('deleteFolder', { folder })),
        },
      ]}
    >
      <LibraryList folderId={route.params.id} />
    </Page>
  );
}
