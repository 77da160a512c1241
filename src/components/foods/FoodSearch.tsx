import { LIMITS } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, TextInput } from 'react-native';

import { Icon, IconButton, Row, StatusView, useInputStyle } from '@/components/ui';
import { createStyleHook, FONTS, SPACING, useColors } from '@/theme';

import { type FoodAction, FoodList } from './FoodList';
import { useFoodSearch } from './useFoodSearch';

interface FoodSearchFieldProps {
  placeholder: string;
  query: string;
  onChange(query: string): void;
}

export function FoodSearchField({ placeholder, query, onChange }: FoodSearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={[useInputStyle(), styles.field]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label="Search foods"
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brandFill}
        value={query}
        onChangeText={onChange}
        maxLength={LIMITS.textLength}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="muted" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

export function FoodSearchResults({ query, action }: { query: string; action: FoodAction }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { foods, serverStatus } = useFoodSearch(query.trim());
  if (foods.length > 0) return <FoodList foods={foods} action={action} />;
  if (serverStatus === 'pending') {
    return <ActivityIndicator accessibilityLabel="Searching" color={colors.brandFill} style={styles.spinner} />;
  }
  if (serverStatus === 'error') {
    return (
      <StatusView
        art="cloud-off-outline"
        title="No match on this phone"
        message="The full food list needs a connection. Try a simpler word, or pick something close."
      />
    );
  }
  return (
    <StatusView
      art="magnify"
      title="No match for that"
      message="Try a simpler word, or add the main parts one by one, like rice and chicken."
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  spinner: { padding: SPACING.inset },
}));
