import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import TextField from '../../components/TextField.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';

/** Asks for the name and password of a private feed. `wasRefused` is true after a wrong one. */
export default function LoginForm({ wasRefused, onSubmit }) {
  const [name, setName] = useState('');
  const [password, setPassword] = useState('');
  const submit = () => onSubmit(name.trim(), password);
  return (
    <Card style={styles.form}>
      <AppText variant="detail" tone="secondary">
        {t('add.needsLogin')}
      </AppText>
      <TextField
        label={t('add.loginName')}
        autoCapitalize="none"
        autoComplete="username"
        value={name}
        onChangeText={setName}
      />
      <TextField
        label={t('add.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        value={password}
        error={wasRefused && t('add.loginRefused')}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button label={t('add.signIn')} disabled={!name.trim()} onPress={submit} />
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: space.medium, padding: space.gutter } });
