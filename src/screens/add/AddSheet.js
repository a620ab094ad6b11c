import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../components/Button.js';
import Sheet from '../../components/Sheet.js';
import TextField from '../../components/TextField.js';
import { t } from '../../i18n/index.js';
import { useLinkQuery } from '../../store/lookups.js';
import { findAddress } from '../../text/addresses.js';
import { withLogin } from '../../text/logins.js';
import { collapseSpaces, countWords } from '../../text/words.js';
import LinkChoices from './LinkChoices.js';
import OtherWays from './OtherWays.js';
import TextChoices from './TextChoices.js';

// No one types this many characters between two renders.
const SHORTEST_PASTE = 8;
const FEWEST_WORDS_OF_TEXT = 5;
// A link in a longer text may be a tracker or an unsubscribe link, so it isn't requested unasked.
const MOST_WORDS_AROUND_LINK = 60;

/** `shared` text is looked up at once. A `draft` waits in the field for the listener to send it. */
export default function AddSheet({ shared, draft = '', onClose }) {
  const [typed, setTyped] = useState(shared ?? draft);
  const [submitted, setSubmitted] = useState(shared || null);
  const wordCount = countWords(collapseSpaces(submitted?.slice(0, 5000) ?? ''));
  const isText = wordCount >= FEWEST_WORDS_OF_TEXT;
  const address = isText && findAddress(submitted);
  const isLookedUp =
    submitted !== null && (!isText || (address && wordCount <= MOST_WORDS_AROUND_LINK));
  const lookup = useLinkQuery(isLookedUp && submitted, { skip: !isLookedUp });
  const link = isLookedUp && lookup.currentData;

  function submit(text) {
    Keyboard.dismiss();
    setTyped(text);
    if (text !== submitted) setSubmitted(text);
    else if (isLookedUp) lookup.refetch();
  }

  function edit(text) {
    const isPaste = text.length - typed.length >= SHORTEST_PASTE;
    setTyped(text);
    setSubmitted(
      isPaste && (findAddress(text) || countWords(text) >= FEWEST_WORDS_OF_TEXT) ? text : null,
    );
  }

  const paste = () => getStringAsync().then(submit, () => submit(''));
  const hasChoices = isText || Boolean(link);

  return (
    <Sheet title={t('add.title')} isTall onClose={onClose}>
      <TextField
        label={t('add.address')}
        placeholder={t('add.addressExample')}
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="go"
        keepsLineBreaks
        value={typed}
        error={isLookedUp && !lookup.isFetching && lookup.error}
        control={
          <Button
            kind="plain"
            isSmall
            icon="clipboard-outline"
            label={t('add.paste')}
            onPress={paste}
          />
        }
        onChangeText={edit}
        onSubmitEditing={() => submit(typed)}
      />
      {link && (
        <LinkChoices
          link={link}
          onLookUp={submit}
          onLogin={(...login) => setSubmitted(withLogin(link.url, ...login))}
          onDone={onClose}
        />
      )}
      {isText && <TextChoices text={submitted} url={!isLookedUp && address} onDone={onClose} />}
      {!hasChoices && typed !== '' && (
        <Button label={t('add.lookUp')} isBusy={lookup.isFetching} onPress={() => submit(typed)} />
      )}
      {!hasChoices && <OtherWays onLeave={onClose} />}
    </Sheet>
  );
}
