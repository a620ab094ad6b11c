import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import { t } from '../../i18n/index.js';
import { chooseFile } from '../../store/commands/transfer.js';

export default function OtherWays({ onLeave }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ways = [
    ['document-outline', 'add.pdf', () => dispatch(chooseFile())],
    ['compass-outline', 'directory.browse', () => navigation.navigate('Directory')],
    ['sparkles-outline', 'suggestions.title', () => navigation.navigate('Suggestions')],
    ['download-outline', 'add.import', () => navigation.navigate('Import')],
  ];
  return (
    <RowGroup title={t('add.otherWays')}>
      {ways.map(([icon, key, go]) => (
        <Row
          key={key}
          icon={icon}
          title={t(key)}
          detail={t(`${key}Detail`)}
          mark="chevron-forward"
          onPress={() => {
            onLeave();
            go();
          }}
        />
      ))}
    </RowGroup>
  );
}
