import { useDispatch } from 'react-redux';
import { t } from '../../i18n/index.js';
import * as items from '../../store/commands/items.js';
import { playNext } from '../../store/commands/listening.js';
import { deleteItem, dropItem, passPost, snoozeItem } from '../../store/commands/setAside.js';
import { overlayOpened } from '../../store/shell.js';

/** Everything that can be done to an item, by name, as `{ icon, label, run }`. */
export function useItemActions(item) {
  const dispatch = useDispatch();
  const { id } = item;
  const action = (name, icon, thunk) => ({
    icon,
    label: t(`item.${name}`),
    run: () => dispatch(thunk),
  });
  return {
    playNext: action('playNext', 'return-down-forward-outline', playNext(id)),
    save: action('save', 'bookmark-outline', items.keepPost(id)),
    pass: action('pass', 'leaf-outline', passPost(id)),
    snooze: action('snooze', 'time-outline', snoozeItem(id)),
    endSnooze: action('endSnooze', 'sunny-outline', items.endSnooze(id)),
    drop: action('drop', 'remove-circle-outline', dropItem(id)),
    undrop: action('undrop', 'arrow-undo-outline', items.bringBack(id)),
    markHeard: action('markHeard', 'checkmark-circle-outline', items.markHeard(id)),
    markUnheard: action('markUnheard', 'ellipse-outline', items.bringBack(id)),
    move: action('move', 'folder-outline', overlayOpened('move', { item })),
    openOriginal: action('openOriginal', 'open-outline', items.openOriginal(item)),
    delete: { ...action('delete', 'trash-outline', deleteItem(id)), tone: 'danger' },
  };
}
