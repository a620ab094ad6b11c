import { useDispatch, useSelector } from 'react-redux';
import ChoiceRow from '../../components/ChoiceRow.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { t } from '../../i18n/index.js';
import { LIBRARY_SORTS } from '../../rules/prefs.js';
import { changePrefs } from '../../store/commands/settings.js';

export default function SortSheet({ onClose }) {
  const dispatch = useDispatch();
  const chosen = useSelector(({ prefs }) => prefs.librarySort);
  return (
    <Sheet title={t('librarySort.title')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('librarySort.title')}>
        {LIBRARY_SORTS.map((librarySort) => (
          <ChoiceRow
            key={librarySort}
            title={t(`librarySort.${librarySort}`)}
            isChosen={librarySort === chosen}
            onPress={() => dispatch(changePrefs({ librarySort })).then(onClose)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
