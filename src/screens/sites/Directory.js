import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import LongList from '../../components/LongList.js';
import Page from '../../components/Page.js';
import SearchField from '../../components/SearchField.js';
import SectionTitle from '../../components/SectionTitle.js';
import { space } from '../../config/tokens.js';
import directory from '../../data/directory.json';
import { t } from '../../i18n/index.js';
import { findAddress, hostOf } from '../../text/addresses.js';
import { searchForm, searchTerms } from '../../text/words.js';
import FollowRow from './FollowRow.js';

const TOPICS = [...new Set(directory.map(({ topic }) => topic))];

export default function Directory({ navigation }) {
  const [search, setSearch] = useState('');
  const [onlyTopic, setOnlyTopic] = useState(null);
  const rows = useMemo(
    () => listSections(search, onlyTopic ? [onlyTopic] : TOPICS),
    [search, onlyTopic],
  );
  const isHidingMatches = rows.length === 0 && listSections(search, TOPICS).length > 0;

  return (
    <Page title={t('directory.title')} onBack={navigation.goBack}>
      <LongList
        rows={rows}
        getItemType={(row) => (row.feedUrl ? 'site' : 'topic')}
        renderRow={(row) =>
          row.feedUrl ? <FollowRow feed={row} /> : <SectionTitle>{row.id}</SectionTitle>
        }
        header={
          <>
            <SearchField label={t('directory.search')} value={search} onChange={setSearch} />
            <ScrollView
              horizontal
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              style={styles.strip}
              contentContainerStyle={styles.topics}
            >
              {TOPICS.map((topic) => (
                <Button
                  key={topic}
                  isSmall
                  role="checkbox"
                  aria-checked={topic === onlyTopic}
                  kind={topic === onlyTopic ? 'primary' : 'tinted'}
                  label={topic}
                  onPress={() => setOnlyTopic(topic === onlyTopic ? null : topic)}
                />
              ))}
            </ScrollView>
          </>
        }
        empty={
          isHidingMatches ? (
            <EmptyState
              icon="search"
              title={t('directory.noMatchIn', { topic: onlyTopic })}
              message={t('directory.matchesElsewhere')}
              actions={[{ label: t('directory.allTopics'), onPress: () => setOnlyTopic(null) }]}
            />
          ) : (
            <EmptyState
              icon="search"
              title={t('library.noMatch')}
              message={t('directory.noMatchDetail')}
            />
          )
        }
      />
    </Page>
  );
}

function listSections(search, topics) {
  const terms = searchTerms(search).map((term) =>
    findAddress(term) ? hostOf(findAddress(term)) : term.replace(/^https?:\/*(?:www\.)?/, ''),
  );
  const matches = directory.filter(({ title, topic, homeUrl, feedUrl }) => {
    const words = searchForm(`${title} ${topic} ${hostOf(homeUrl)} ${hostOf(feedUrl)}`);
    return terms.every((term) => words.includes(term));
  });
  return topics.flatMap((topic) => {
    const sites = matches.filter((site) => site.topic === topic);
    return sites.length === 0
      ? []
      : [{ id: topic }, ...sites.map((site) => ({ ...site, id: site.feedUrl }))];
  });
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  topics: { gap: space.small, paddingHorizontal: space.gutter },
});
