import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SearchField } from '../inputs/SearchField';

interface GeocoderFieldProps {
  query: string;
  autoFocus?: boolean;
  isFloating?: boolean;
  onChangeQuery: (query: string) => void;
  onSubmit: () => void;
}

/** The query field of a place search. It submits on request only: the public server limits usage. */
export function GeocoderField({
  query,
  autoFocus,
  isFloating,
  onChangeQuery,
  onSubmit,
}: GeocoderFieldProps): ReactNode {
  const { isLargeText } = useTheme();
  const submitButton = isLargeText ? (
    <IconButton icon="arrow-forward-circle" label="Search" color="accent" onPress={onSubmit} />
  ) : (
    <Button
      label="Search"
      variant="text"
      isCompact
      style={styles.submitButton}
      onPress={onSubmit}
    />
  );
  return (
    <SearchField
      label="Search for a place"
      placeholder={isLargeText ? 'Find a place' : 'Name or address'}
      variant={isFloating ? 'floating' : 'outlined'}
      autoFocus={autoFocus}
      value={query}
      trailing={query.trim() !== '' && submitButton}
      onChangeText={onChangeQuery}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  submitButton: { paddingLeft: 0, paddingRight: SPACING.md },
});
