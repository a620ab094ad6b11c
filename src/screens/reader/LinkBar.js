import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import { space } from '../../config/tokens.js';
import { paletteStyles } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { addressKey } from '../../text/addresses.js';
import { useLinkActions } from './useLinkActions.js';

/** Offered beside the text when the word that was tapped is a link. */
export default function LinkBar({ url, onClose }) {
  const styles = useStyles();
  const actions = useLinkActions(url);
  return (
    <Card role="group" aria-label={t('link.title')} style={styles.bar}>
      <AppText variant="detail" numberOfLines={2} style={styles.address}>
        {addressKey(url)}
      </AppText>
      {actions.map(({ name, icon, run }) => (
        <IconButton
          key={name}
          icon={icon}
          size={20}
          caption={t(`link.${name}`)}
          label={t(`link.${name}Link`)}
          onPress={() => run().then(onClose)}
        />
      ))}
      <IconButton icon="close" tone="faint" label={t('link.dismiss')} onPress={onClose} />
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.tiny,
    paddingLeft: space.medium,
    backgroundColor: palette.tint,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  address: { flex: 1 },
}));
