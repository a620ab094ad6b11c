import { useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText.js';
import IconButton from '../../components/IconButton.js';
import Scrim from '../../components/Scrim.js';
import { space } from '../../config/tokens.js';
import { AppearanceProvider } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';

const ZOOM = 2.5;
const HEIGHT_USED = 0.75;

export default function PictureViewer({ picture, alt, caption, onClose }) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale =
    Math.min(window.width / picture.width, (window.height * HEIGHT_USED) / picture.height) *
    (isZoomed ? ZOOM : 1);
  const label = alt || caption || t('reader.picture');

  return (
    <AppearanceProvider choice="dark">
      <Scrim label={label} onClose={onClose}>
        <View
          style={[styles.viewer, { width: window.width, paddingTop: top, paddingBottom: bottom }]}
        >
          <View style={styles.bar}>
            <IconButton
              icon="close"
              size={26}
              tone="text"
              label={t('common.close')}
              onPress={onClose}
            />
            <IconButton
              icon={isZoomed ? 'contract' : 'expand'}
              tone="text"
              label={t(isZoomed ? 'reader.zoomOut' : 'reader.zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
          </View>
          <ScrollView tabIndex={0} maximumZoomScale={ZOOM} contentContainerStyle={styles.centred}>
            <ScrollView
              horizontal
              tabIndex={0}
              style={styles.strip}
              contentContainerStyle={styles.centred}
            >
              <Image
                accessibilityLabel={label}
                source={{ uri: picture.uri }}
                style={[
                  styles.picture,
                  { width: picture.width * scale, height: picture.height * scale },
                ]}
              />
            </ScrollView>
          </ScrollView>
          {Boolean(caption) && (
            <AppText variant="detail" isCentred numberOfLines={4} style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
      </Scrim>
    </AppearanceProvider>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  bar: { flexDirection: 'row', justifyContent: 'space-between', padding: space.small },
  centred: { flexGrow: 1, justifyContent: 'center' },
  strip: { flexGrow: 0 },
  // Diagrams are often dark lines on nothing.
  picture: { backgroundColor: 'white' },
  caption: { padding: space.gutter },
});
