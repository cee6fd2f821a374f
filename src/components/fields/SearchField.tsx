import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { Icon } from '../display/Icon';
import { useInputStyles, useThemedInputProps } from './useInputStyles';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const themedProps = useThemedInputProps();
  return (
    <View style={[inputStyles.box, inputStyles.row, styles.box]}>
      <Icon name="search" />
      <TextInput
        {...themedProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          color="outline"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { paddingLeft: spacing.md, borderColor: colors.outlineVariant },
}));
