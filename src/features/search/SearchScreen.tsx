import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import type { SearchResult } from '@core/search/savedResults';
import { spacing } from '@core/tokens';
import { describeRemoteError } from '@features/common/describeRemoteError';
import { goBack } from '@features/common/goBack';
import { useStores } from '@state/StoresContext';
import { AppText } from '@ui/AppText';
import { commonStyles } from '@ui/commonStyles';
import { EmptyState } from '@ui/EmptyState';
import { Notice } from '@ui/Notice';
import { Screen } from '@ui/Screen';

import { SearchField } from './SearchField';
import { SearchResultRow } from './SearchResultRow';
import { useSearchResults } from './useSearchResults';

const PLACE_ZOOM = 14;

function SearchErrorNotice({ error }: { error: Error }): ReactElement {
  return (
    <View style={styles.notice}>
      <Notice {...describeRemoteError(error, 'Needs connection')} />
      <AppText>Only saved routes and waypoints</AppText>
    </View>
  );
}

/** With the parameter `from=planner`, a chosen place opens in the planner instead of the Map tab. */
export function SearchScreen(): ReactElement {
  const isForPlanner = useLocalSearchParams().from === 'planner';
  const { map, messages, planner, position } = useStores();
  const [text, setText] = useState('');
  const [origin] = useState(() => position.getState().fix);
  const query = text.trim();
  const { results, isLoading, error } = useSearchResults(query, !isForPlanner);

  async function openRoute(routeId: string): Promise<void> {
    if (await map.getState().selectRoute(routeId)) router.dismissTo('/');
    else messages.getState().showMessage('This route could not be opened.');
  }

  function openResult(result: SearchResult): void {
    if (result.type === 'route') {
      void openRoute(result.route.id);
    } else if (isForPlanner) {
      planner.getState().selectPlace(result.place);
      goBack();
    } else {
      map.getState().openSheet({ kind: 'place', place: result.place });
      map.getState().setCameraFocus({ kind: 'point', center: result.place, zoom: PLACE_ZOOM });
      router.dismissTo('/');
    }
  }

  function renderContent(): ReactElement {
    if (query === '') {
      const message = 'Type the name of a hut, peak, lake or village, or paste coordinates.';
      return <EmptyState icon="magnify" title="Find a place" message={message} />;
    }
    if (results.length > 0) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {results.map((result, index) => (
            <SearchResultRow
              key={index}
              result={result}
              query={query}
              origin={origin}
              onPress={() => openResult(result)}
            />
          ))}
        </ScrollView>
      );
    }
    if (error !== null) {
      const message = 'Try another name, or paste coordinates.';
      return <EmptyState icon="map-marker-path" title="Nothing saved matches" message={message} />;
    }
    if (isLoading) return <EmptyState icon="spinner" title="Searching…" />;
    const message = 'Check the spelling, or try a shorter name.';
    return <EmptyState icon="map-marker-question" title="No places found" message={message} />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
      <Screen>
        <SearchField
          text={text}
          isLoading={isLoading && results.length > 0}
          onChangeText={setText}
          onBack={goBack}
        />
        {error !== null && <SearchErrorNotice error={error} />}
        {renderContent()}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
