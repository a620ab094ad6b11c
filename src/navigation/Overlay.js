import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import AddSheet from '../screens/add/AddSheet.js';
import ItemMenu from '../screens/items/ItemMenu.js';
import DeleteFolderDialog from '../screens/library/DeleteFolderDialog.js';
import FolderNameDialog from '../screens/library/FolderNameDialog.js';
import MoveSheet from '../screens/library/MoveSheet.js';
import SleepSheet from '../screens/player/SleepSheet.js';
import UpNextSheet from '../screens/player/UpNextSheet.js';
import UnfollowDialog from '../screens/sites/UnfollowDialog.js';
import { overlayClosed } from '../store/shell.js';

const OVERLAYS = {
  add: AddSheet,
  deleteFolder: DeleteFolderDialog,
  folderName: FolderNameDialog,
  itemMenu: ItemMenu,
  move: MoveSheet,
  sleep: SleepSheet,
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
