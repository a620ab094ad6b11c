import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import { t } from '../../i18n/index.js';

const ICONS = {
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
  notices: 'ribbon-outline',
};

export default function LegalLinks() {
  const navigation = useNavigation();
  return (
    <RowGroup title={t('legal.title')}>
      {Object.entries(ICONS).map(([document, icon]) => (
        <Row
          key={document}
          icon={icon}
          title={t(`legal.${document}`)}
          mark="chevron-forward"
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </RowGroup>
  );
}
