import { useState } from 'react';
import { explain } from '../i18n/AppError.js';
import Dialog from './Dialog.js';
import TextField from './TextField.js';

/** Asks for one line of text. It closes once `onSubmit(text)` resolves, and shows why if that rejects. */
export default function TextDialog({
  icon,
  title,
  actionLabel,
  initial = '',
  onSubmit,
  onClose,
  ...field
}) {
  const [text, setText] = useState(initial);
  const [{ error, isBusy }, setOutcome] = useState({});

  function submit() {
    setOutcome({ isBusy: true });
    onSubmit(text).then(onClose, (failure) => setOutcome({ error: explain(failure) }));
  }

  return (
    <Dialog
      icon={icon}
      title={title}
      action={{ label: actionLabel, isBusy, onPress: submit }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        enterKeyHint="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
        {...field}
      />
    </Dialog>
  );
}
