import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import { space } from '../../config/tokens.js';
import legal from '../../data/legal.json';
import { t } from '../../i18n/index.js';

/** One of the documents that scripts/writeLegal.js writes: privacy, terms or notices. */
export default function Legal({ navigation, route }) {
  const { document } = route.params;
  const variant = document === 'notices' ? 'detail' : 'body';
  return (
    <Page title={t(`legal.${document}`)} onBack={navigation.goBack}>
      <Column>
        {legal[document].map((section, index) => (
          <Section key={index} {...section} variant={variant} />
        ))}
      </Column>
    </Page>
  );
}

function Section({ heading, paragraphs, variant }) {
  return (
    <Card style={styles.section}>
      {heading && (
        <AppText role="heading" aria-level={2} variant="title">
          {heading}
        </AppText>
      )}
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant={variant} selectable>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.medium, padding: space.gutter },
});
