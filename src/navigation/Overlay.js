import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import AddSheet from '../screens/add/AddSheet.js';
import ItemMenu from '../screens/items/ItemMenu.js';
import RenameDialog from '../screens/items/RenameDialog.js';
import DeleteFolderDialog from '../screens/library/DeleteFolderDialog.js';
import FailedDownloadsSheet from '../screens/library/FailedDownloadsSheet.js';
import FolderNameDialog from '../screens/library/FolderNameDialog.js';
import MoveSheet from '../screens/library/MoveSheet.js';
import SortSheet from '../screens/library/SortSheet.js';
import PictureViewer from '../screens/pictures/PictureViewer.js';
import SleepSheet from '../screens/player/SleepSheet.js';
import UpNextSheet from '../screens/player/UpNextSheet.js';
import AppearanceSheet from '../screens/reader/AppearanceSheet.js';
import ContentsSheet from '../screens/reader/ContentsSheet.js';
import PassageSheet from '../screens/reader/PassageSheet.js';
import EditSiteDialog from '../screens/sites/EditSiteDialog.js';
import UnfollowDialog from '../screens/sites/UnfollowDialog.js';
import { overlayClosed } from '../store/shell.js';

const OVERLAYS = {
  add: AddSheet,
  appearance: AppearanceSheet,
  contents: ContentsSheet,
  deleteFolder: DeleteFolderDialog,
  editSite: EditSiteDialog,
  failedDownloads: FailedDownloadsSheet,
  folderName: FolderNameDialog,
  itemMenu: ItemMenu,
  move: MoveSheet,
  passage: PassageSheet,
  picture: PictureViewer,
  rename: RenameDialog,
  sleep: SleepSheet,
  sort: SortSheet,
  unfollow: UnfollowDialog,
  upNext: UpNextSheet,
};

/** The one sheet or dialog that `overlayOpened(name, props)` asked for. */
export default function Overlay({ id, name, props }) {
  const dispatch = useDispatch();
  const close = useCallback(() => dispatch(overlayClosed(id)), [dispatch, id]);
  const Content = OVERLAYS[name];
  return <Content key={id} {...props} onClose={close} />;
}
