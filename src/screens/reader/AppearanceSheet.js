import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { LINE_SPACINGS, TYPEFACES } from '../../config/typefaces.js';
import { t } from '../../i18n/index.js';
import { PAGE_COLOURS } from '../../rules/prefs.js';
import PrefChoice from '../settings/PrefChoice.js';
import TextSizeRow from '../settings/TextSizeRow.js';
import VoiceRow from '../settings/VoiceRow.js';

export default function AppearanceSheet({ onClose }) {
  return (
    <Sheet title={t('reader.appearance')} onClose={onClose}>
      <RowGroup>
        <TextSizeRow />
        <PrefChoice name="typeface" choices={Object.keys(TYPEFACES)} />
        <PrefChoice name="lineSpacing" choices={Object.keys(LINE_SPACINGS)} />
        <PrefChoice name="pageColour" choices={PAGE_COLOURS} />
        <VoiceRow />
      </RowGroup>
    </Sheet>
  );
}
