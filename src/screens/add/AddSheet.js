import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../components/Button.js';
import Sheet from '../../components/Sheet.js';
import TextField from '../../components/TextField.js';
import { t } from '../../i18n/index.js';
import { useLinkQuery } from '../../store/queries.js';
import { findAddress } from '../../text/addresses.js';
import { withLogin } from '../../text/logins.js';
import LinkChoices from './LinkChoices.js';
import OtherWays from './OtherWays.js';

// No one types this many characters between two renders.
const SHORTEST_PASTE = 8;

/** `shared` text is looked up at once. A `draft` waits in the field for the listener to send it. */
export default function AddSheet({ shared, draft = '', onClose }) {
  const [typed, setTyped] = useState(shared ?? draft);
  const [submitted, setSubmitted] = useState(shared || null);
  const lookup = useLinkQuery(submitted, { skip: submitted === null });

  function submit(text) {
    Keyboard.dismiss();
    setTyped(text);
    if (text === submitted) lookup.refetch();
    else setSubmitted(text);
  }

  function edit(text) {
    const isPaste = text.length - typed.length >= SHORTEST_PASTE;
    setTyped(text);
    setSubmitted(isPaste && findAddress(text) ? text : null);
  }

  const paste = () => getStringAsync().then(submit, () => submit(''));
  const link = submitted === null ? undefined : lookup.currentData;

  return (
    <Sheet title={t('add.title')} isTall onClose={onClose}>
      <TextField
        label={t('add.address')}
        placeholder={t('add.addressExample')}
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="go"
        value={typed}
        error={submitted !== null && !lookup.isFetching && lookup.error}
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
      {!link && typed !== '' && (
        <Button label={t('add.lookUp')} isBusy={lookup.isFetching} onPress={() => submit(typed)} />
      )}
      {!link && <OtherWays onLeave={onClose} />}
    </Sheet>
  );
}
