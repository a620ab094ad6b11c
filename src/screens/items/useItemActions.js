import { useDispatch } from 'react-redux';
import { t } from '../../i18n/index.js';
import { fetchTextAgain, openOriginal } from '../../store/commands/items.js';
import { playLast, playNext } from '../../store/commands/listening.js';
import { shareItem } from '../../store/commands/reading.js';
import * as status from '../../store/commands/status.js';
import { overlayOpened } from '../../store/shell.js';

/** Everything that can be done to an item, by name, as `{ icon, label, run }`. */
export function useItemActions(item) {
  const dispatch = useDispatch();
  const ids = [item.id];
  const action = (name, icon, thunk) => ({
    icon,
    label: t(`item.${name}`),
    run: () => dispatch(thunk),
  });
  return {
    playNext: action('playNext', 'return-down-forward-outline', playNext(ids)),
    playLast: action('playLast', 'list-outline', playLast(ids)),
    save: action('save', 'bookmark-outline', status.saveItems(ids)),
    pass: action('pass', 'leaf-outline', status.passPosts(ids)),
    snooze: action('snooze', 'time-outline', status.snoozeItems(ids)),
    endSnooze: action('endSnooze', 'sunny-outline', status.endSnoozes(ids)),
    drop: action('drop', 'remove-circle-outline', status.dropItems(ids)),
    undrop: action('undrop', 'arrow-undo-outline', status.undropItems(ids)),
    markHeard: action('markHeard', 'checkmark-circle-outline', status.markHeard(ids)),
    markUnheard: action('markUnheard', 'ellipse-outline', status.markUnheard(ids)),
    move: action('move', 'folder-outline', overlayOpened('move', { items: [item] })),
    rename: action('rename', 'pencil-outline', overlayOpened('rename', { item })),
    share: action('share', 'share-outline', shareItem(item)),
    fetchAgain: action('fetchAgain', 'refresh', fetchTextAgain(item.id)),
    openOriginal: action('openOriginal', 'open-outline', openOriginal(item)),
    delete: { ...action('delete', 'trash-outline', status.deleteItems(ids)), tone: 'danger' },
  };
}
