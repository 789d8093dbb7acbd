import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '@core/tokens';
import { commonStyles } from '@ui/commonStyles';
import { IconButton } from '@ui/IconButton';
import { BareTextInput } from '@ui/TextField';

interface SearchFieldProps {
  text: string;
  isLoading: boolean;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

export function SearchField({
  text,
  isLoading,
  onChangeText,
  onBack,
}: SearchFieldProps): ReactElement {
  return (
    <View style={[commonStyles.pill, commonStyles.accentOutline, styles.field]}>
      <IconButton icon="arrow-left" label="Back" isPlain onPress={onBack} />
      <BareTextInput
        role="searchbox"
        aria-label="Search places"
        placeholder="Search places"
        value={text}
        onChangeText={onChangeText}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="search"
        style={styles.input}
      />
      {isLoading && <ActivityIndicator aria-label="Searching" />}
      {text !== '' && (
        <IconButton icon="close" label="Clear search" isPlain onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.sm,
    marginHorizontal: spacing.md,
  },
  input: { flex: 1, minWidth: 0 },
});
