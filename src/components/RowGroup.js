import { Children } from 'react';
import { View } from 'react-native';
import { space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import Card from './Card.js';
import SectionTitle from './SectionTitle.js';

/** Rows on one card, with a line between them. */
export default function RowGroup({ title, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card {...props}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: { gap: space.small },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
