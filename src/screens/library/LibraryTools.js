import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import IconButton from '../../components/IconButton.js';
import Segments from '../../components/Segments.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { downloadFolder } from '../../store/commands/downloads.js';
import { playSaves } from '../../store/commands/listening.js';
import { overlayOpened, shellChanged } from '../../store/shell.js';

const FILTERS = ['all', 'unheard', 'inProgress', 'heard', 'snoozed'];

export default function LibraryTools({ view, isEmpty, onSelect }) {
  const dispatch = useDispatch();
  const { folderId, filter, sort } = view;
  return (
    <>
      <Segments
        label={t('library.filter')}
        choices={FILTERS}
        labelOf={(name) => t(`library.${name}`)}
        chosen={filter}
        onChoose={(libraryFilter) => dispatch(shellChanged({ libraryFilter }))}
      />
      <View style={styles.tools}>
        <Button
          kind="plain"
          isSmall
          icon="swap-vertical"
          label={t(`librarySort.${sort}`)}
          aria-label={t('librarySort.button', { sort: t(`librarySort.${sort}`) })}
          style={styles.sort}
          onPress={() => dispatch(overlayOpened('sort'))}
        />
        <Button
          kind="plain"
          isSmall
          icon="play"
          label={t('library.playAll')}
          disabled={isEmpty}
          onPress={() => dispatch(playSaves(view))}
        />
        {folderId !== null && (
          <IconButton
            icon="cloud-download-outline"
            size={20}
            label={t('download.folder')}
            disabled={isEmpty}
            onPress={() => dispatch(downloadFolder(folderId))}
          />
        )}
        <Button
          kind="plain"
          isSmall
          label={t('library.select')}
          disabled={isEmpty}
          onPress={onSelect}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -space.small,
    marginHorizontal: -space.small,
  },
  sort: { marginRight: 'auto' },
});
