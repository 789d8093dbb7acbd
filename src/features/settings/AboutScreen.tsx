import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@core/tokens';
import { goBack } from '@features/common/goBack';
import { useRemoteQuery } from '@features/common/useRemoteQuery';
import { createManifestQuery } from '@features/offline/manifestQuery';
import { useServices } from '@services/ServicesContext';
import { AppText } from '@ui/AppText';
import { Divider } from '@ui/Divider';
import { Notice } from '@ui/Notice';
import { Screen } from '@ui/Screen';
import { ScreenHeader } from '@ui/ScreenHeader';

const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors, under the Open Database Licence';

const SECTIONS: Record<string, string[]> = {
  'Arrival and sunset': [
    'Arrival times are forecasts. Sunset is for a level horizon, so valleys get dark sooner. Carry a light.',
    'The snow factors are rules of thumb.',
  ],
  Privacy: [
    'There are no accounts or ads, and your routes and hikes stay on your phone. The map server answers requests for maps, places, routes and photos, and keeps no record of where you are.',
  ],
  'Fonts and software': [
    'Atkinson Hyperlegible Next by the Braille Institute and Noto Sans by the Noto Project, under the SIL Open Font Licence.',
    'Material Design Icons by Pictogrammers, under the Apache Licence 2.0.',
    'Maps are drawn by MapLibre. Duskline is free software under the MIT Licence.',
  ],
};

function Section({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="rowTitle" role="heading" isAccent>
        {title}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const manifestQuery = useRemoteQuery(createManifestQuery(useServices().remoteApi));
  const serverCredits = manifestQuery.data?.credits ?? [];
  const mapCredits = [
    OPENSTREETMAP_CREDIT,
    ...serverCredits.filter((credit) => !credit.startsWith('© OpenStreetMap')),
    'Points of interest come from Wikidata. Each photo names its author.',
  ];

  return (
    <Screen>
      <ScreenHeader title="About and credits" onBack={goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Map data" paragraphs={mapCredits} />
        {manifestQuery.isError && (
          <Notice
            icon="cloud-off-outline"
            text="Needs connection for terrain and imagery credits"
          />
        )}
        {Object.entries(SECTIONS).map(([title, paragraphs]) => (
          <View key={title} style={styles.dividedSection}>
            <Divider />
            <Section title={title} paragraphs={paragraphs} />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  section: { gap: spacing.sm },
  dividedSection: { gap: spacing.lg },
});
