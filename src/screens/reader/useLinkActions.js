import { setStringAsync } from 'expo-clipboard';
import { useDispatch } from 'react-redux';
import { t } from '../../i18n/index.js';
import { command } from '../../store/commands/command.js';
import { saveLink } from '../../store/commands/items.js';
import { openLink } from '../../store/commands/reading.js';
import { noticeShown } from '../../store/shell.js';

export const copyText = command(async ({ dispatch }, text) => {
  await setStringAsync(text);
  dispatch(noticeShown(t('notice.copied')));
});

/** What can be done with a link in the text, as `{ name, icon, run }`. */
export function useLinkActions(url) {
  const dispatch = useDispatch();
  return [
    { name: 'open', icon: 'open-outline', run: () => dispatch(openLink(url)) },
    { name: 'save', icon: 'bookmark-outline', run: () => dispatch(saveLink(url)) },
    { name: 'copy', icon: 'copy-outline', run: () => dispatch(copyText(url)) },
  ];
}
