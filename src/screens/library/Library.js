import { useDispatch } from 'react-redux';
import Page from '../../components/Page.js';
import { t } from '../../i18n/index.js';
import { overlayOpened } from '../../store/shell.js';
import LibraryList from './LibraryList.js';

export default function Library({ navigation }) {
  const dispatch = useDispatch();
  return (
    <Page
      title={t('library.title')}
      actions={[
        {
          icon: 'bookmarks-outline',
          caption: t('passages.short'),
          label: t('passages.title'),
          onPress: () => navigation.navigate('Passages'),
        },
        {
          icon: 'folder-open-outline',
          caption: t('folder.new'),
          onPress: () => dispatch(overlayOpened('folderName')),
        },
        {
          icon: 'add-circle-outline',
          caption: t('add.short'),
          onPress: () => dispatch(overlayOpened('add')),
        },
      ]}
    >
      <LibraryList folderId={null} />
    </Page>
  );
}
