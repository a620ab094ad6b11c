import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import { t } from '../../i18n/index.js';
import ListeningSettings from './ListeningSettings.js';

export default function Settings({ navigation }) {
  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <Column>
        <ListeningSettings />
      </Column>
    </Page>
  );
}
