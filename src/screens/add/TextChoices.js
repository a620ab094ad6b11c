import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import { t } from '../../i18n/index.js';
import { saveLink, saveText } from '../../store/commands/items.js';
import { addressKey } from '../../text/addresses.js';
import { excerpt } from '../../text/words.js';

const SHOWN_LENGTH = 120;

/** Offers to save pasted or shared `text`, and the `url` in it if that isn't being looked up. */
export default function TextChoices({ text, url, onDone }) {
  const dispatch = useDispatch();
  const button = (key, thunk) => (
    <Button isSmall label={t(key)} onPress={async () => (await dispatch(thunk)) && onDone()} />
  );
  return (
    <RowGroup>
      <Row
        icon="reader-outline"
        title={excerpt(text.trim(), SHOWN_LENGTH)}
        lines={3}
        control={button('add.saveText', saveText(text))}
      />
      {url && (
        <Row
          icon="link"
          title={addressKey(url)}
          detail={t('add.linkInText')}
          lines={2}
          control={button('link.saveLink', saveLink(url))}
        />
      )}
    </RowGroup>
  );
}
