import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconTile from './IconTile.js';
import Scrim from './Scrim.js';

/** A question. `action` is the props of the Button that says yes. */
export default function Dialog({ icon, title, message, action, onClose, children }) {
  const styles = useStyles();
  return (
    <Scrim label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <IconTile name={icon} size={48} isRound style={styles.icon} />
          <AppText role="heading" variant="title" isCentred>
            {title}
          </AppText>
          {message && (
            <AppText variant="detail" tone="secondary" isCentred>
              {message}
            </AppText>
          )}
          {children}
          <Button {...action} />
          <Button kind="plain" label={t('common.cancel')} style={styles.cancel} onPress={onClose} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Scrim>
  );
}

const useStyles = paletteStyles((palette) => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexGrow: 0,
    width: '90%',
    maxWidth: 340,
    marginVertical: space.large,
    backgroundColor: palette.card,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  content: { gap: space.medium, padding: space.large, paddingBottom: space.medium },
  icon: { alignSelf: 'center' },
  cancel: { marginTop: -space.small },
}));
