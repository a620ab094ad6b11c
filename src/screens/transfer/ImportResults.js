import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import LongList from '../../components/LongList.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import SectionTitle from '../../components/SectionTitle.js';
import { t } from '../../i18n/index.js';
import { confirmImport } from '../../store/commands/transfer.js';

export default function ImportResults({ kind, result, onDone }) {
  const dispatch = useDispatch();
  const { added, duplicates, deleted, failed } = result;
  const rows = useMemo(() => failed.map((failure, id) => ({ ...failure, id })), [failed]);
  return (
    <LongList
      rows={rows}
      renderRow={(failure) => (
        <Card>
          <Row title={t('transfer.failedRow', failure)} detail={failure.value} lines={3} />
        </Card>
      )}
      header={
        <>
          <EmptyState icon="checkmark" title={t(`transfer.${kind}Done`)} />
          <RowGroup role="status">
            {Object.entries({ added, duplicates, failed: failed.length }).map(([name, size]) => (
              <Row
                key={name}
                title={t(`transfer.${name}`)}
                mark={<AppText variant="strong">{size.toLocaleString()}</AppText>}
              />
            ))}
          </RowGroup>
          {deleted > 0 && (
            <Banner
              message={t('transfer.deletedSince', { size: deleted.toLocaleString() })}
              actions={[
                {
                  label: t('transfer.restoreDeleted'),
                  onPress: () => dispatch(confirmImport({ takesDeleted: true })),
                },
              ]}
            />
          )}
          <Button label={t('common.done')} onPress={onDone} />
          {rows.length > 0 && <SectionTitle>{t('transfer.failedRows')}</SectionTitle>}
        </>
      }
    />
  );
}
