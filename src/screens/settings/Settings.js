import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import { RELEASE } from '../../config/release.js';
import { t } from '../../i18n/index.js';
import LegalLinks from '../legal/LegalLinks.js';
import ExportRow from '../transfer/ExportRow.js';
import DisplaySettings from './DisplaySettings.js';
import ListeningSettings from './ListeningSettings.js';
import PlanSettings from './PlanSettings.js';
import ReminderSettings from './ReminderSettings.js';

export default function Settings({ navigation }) {
  return (
    <Page title={t('settings.title')} onBack={navigation.goBack}>
      <Column>
        <ListeningSettings />
        <DisplaySettings />
        <ReminderSettings />
        <RowGroup title={t('settings.data')}>
          <Row
            icon="download-outline"
            title={t('settings.import')}
            detail={t('add.importDetail')}
            mark="chevron-forward"
            onPress={() => navigation.navigate('Import')}
          />
          <ExportRow kind="opml" />
          <ExportRow kind="backup" />
        </RowGroup>
        <PlanSettings />
        <RowGroup title={t('settings.privacy')}>
          <Row title={t('settings.privacyNote')} detail={t('settings.privacyDetail')} />
          <ExportRow kind="log" />
        </RowGroup>
        <LegalLinks />
        <AppText variant="caption" tone="secondary" isCentred>
          {t('settings.version', { version: RELEASE })}
        </AppText>
      </Column>
    </Page>
  );
}
