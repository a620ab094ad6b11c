import RowGroup from '../../components/RowGroup.js';
import { t } from '../../i18n/index.js';
import { APPEARANCES, PICTURE_SETTINGS } from '../../rules/prefs.js';
import PrefChoice from './PrefChoice.js';
import TextSizeRow from './TextSizeRow.js';

export default function DisplaySettings() {
  return (
    <RowGroup title={t('settings.appearance')}>
      <PrefChoice name="appearance" choices={APPEARANCES} />
      <TextSizeRow />
      <PrefChoice name="pictures" choices={PICTURE_SETTINGS} />
    </RowGroup>
  );
}
