import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Poi } from '@core/api/schemas';
import { getArticleUrl } from '@core/poi/poiCache';
import { colors, radii, spacing } from '@core/tokens';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { SecondaryButton } from '@ui/SecondaryButton';

const THUMBNAIL_SIZE = 112;

/** Summary, thumbnail and article link. A thumbnail that fails to load is left out. */
export function PoiDetails({ poi }: { poi: Poi }): ReactElement {
  const { system } = useServices();
  const showMessage = useAppStore('messages', (state) => state.showMessage);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const imageUrl = hasImageFailed ? null : poi.imageUrl;
  const articleUrl = getArticleUrl(poi);

  function openArticle(url: string): void {
    system.openUrl(url).catch(() => showMessage('No browser could open this article.'));
  }

  return (
    <>
      <View style={styles.row}>
        {imageUrl !== null && (
          <Image
            accessible
            role="img"
            aria-label={`Photo of ${poi.title}`}
            source={{ uri: imageUrl }}
            onError={() => setHasImageFailed(true)}
            style={styles.thumbnail}
          />
        )}
        <AppText style={commonStyles.fill}>{poi.summary || 'No summary for this place.'}</AppText>
      </View>
      {imageUrl !== null && poi.imageCredit !== null && <AppText>Photo: {poi.imageCredit}</AppText>}
      {articleUrl !== null && (
        <SecondaryButton
          label="Open article"
          icon="open-in-new"
          onPress={() => openArticle(articleUrl)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.field,
    backgroundColor: colors.divider,
  },
});
