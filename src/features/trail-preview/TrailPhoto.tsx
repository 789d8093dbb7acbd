import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { commonStyles } from '@ui/commonStyles';
import { EmptyState } from '@ui/EmptyState';
import { SecondaryButton } from '@ui/SecondaryButton';

/** Fills its parent with the whole photo, or with its loading or failed state. */
export function TrailPhoto({ url, label }: { url: string; label: string }): ReactElement {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <EmptyState icon="image-broken-variant" title="This photo could not be loaded">
        <SecondaryButton label="Try again" icon="refresh" onPress={() => setStatus('loading')} />
      </EmptyState>
    );
  }
  return (
    <View style={[commonStyles.fill, commonStyles.centered]}>
      {status === 'loading' && <ActivityIndicator size="large" aria-label="Loading photo" />}
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri: url }}
        resizeMode="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
