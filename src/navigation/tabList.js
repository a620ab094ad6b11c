import { t } from '../i18n/index.js';
import Latest from '../screens/latest/Latest.js';
import Library from '../screens/library/Library.js';
import ListenNow from '../screens/listenNow/ListenNow.js';

export const TABS = [
  { name: 'ListenNow', title: t('listenNow.title'), icon: 'headset', screen: ListenNow },
  { name: 'Latest', title: t('latest.title'), icon: 'newspaper', screen: Latest },
  { name: 'Library', title: t('library.title'), icon: 'library', screen: Library },
];
