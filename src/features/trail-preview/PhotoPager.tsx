import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { TrailImage } from '@core/api/schemas';
import { formatDate } from '@core/format/time';
import { spacing } from '@core/tokens';
import { useServices } from '@services/ServicesContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { IconButton } from '@ui/IconButton';

import { TrailPhoto } from './TrailPhoto';

/** Pages further from the visible one are not downloaded. */
const PRELOADED_PAGE_COUNT = 1;

/** Pages through `images` by swipe or by button, with the date and credit of the visible one. */
export function PhotoPager({ images }: { images: TrailImage[] }): ReactElement {
  const { clock } = useServices();
  const scrollView = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const { takenAt, credit } = images[pageIndex] ?? {};

  function updatePageIndex({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / layoutMeasurement.width);
    if (images[index] !== undefined) setPageIndex(index);
  }

  function showPage(index: number): void {
    setPageIndex(index);
    scrollView.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollView}
        aria-label="Photos of the trail"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => updatePageIndex(nativeEvent)}
        style={commonStyles.fill}
      >
        {images.map(({ id, url }, index) => (
          <View
            key={id}
            aria-hidden={index !== pageIndex}
            style={[styles.page, { width: pageWidth }]}
          >
            {Math.abs(index - pageIndex) <= PRELOADED_PAGE_COUNT && (
              <TrailPhoto url={url} label={`Photo ${index + 1} of the trail`} />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.caption}>
        <AppText variant="rowTitle" isCentered>
          {takenAt ? `Taken ${formatDate(Date.parse(takenAt), clock.getNowMs())}` : 'Date unknown'}
        </AppText>
        {credit && <AppText isCentered>Photo: {credit}</AppText>}
        <View style={[commonStyles.spreadRow, styles.controls]}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <AppText variant="figure" aria-live="polite">
            {`${pageIndex + 1} of ${images.length}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            isDisabled={pageIndex === images.length - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  controls: { marginTop: spacing.md },
});
