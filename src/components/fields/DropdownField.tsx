import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import {
  createStyles,
  fontFamilies,
  maxFontScale,
  minTouchTarget,
  radii,
  shadows,
  spacing,
  typeScale,
  useTheme,
} from '@/theme';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';
import { Field } from './Field';
import type { SelectOption, SelectProps } from './selectTypes';
import { useInputStyles } from './useInputStyles';

export function DropdownField<Value extends string | number>({
  label,
  helperText,
  error,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  disabled = false,
}: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors } = useTheme();
  // Dropdown writes an `_index` property to each item, so it receives copies.
  const items = options.map((option) => ({ ...option }));
  const selectedItem = items.find((item) => item.value === value);

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Row style={styles.option}>
        <View style={styles.optionText}>
          <Text weight="medium" color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
            {option.label}
          </Text>
          {option.description ? (
            <Text variant="caption" color="onSurfaceVariant">
              {option.description}
            </Text>
          ) : null}
        </View>
        {isSelected && <Icon name="checkmark" color="onPrimaryContainer" />}
      </Row>
    );
  }

  return (
    <Field label={label} helperText={helperText ?? selectedItem?.description} error={error}>
      <Dropdown
        accessibilityLabel={`${label}, ${selectedItem?.label ?? placeholder}`}
        data={items}
        labelField="label"
        valueField="value"
        value={selectedItem}
        placeholder={placeholder}
        disable={disabled}
        // An anchored list shrinks to two rows when the field is near the bottom of the screen.
        mode="modal"
        dropdownPosition="bottom"
        autoScroll={false}
        onChange={(item: SelectOption<Value>) => onChange(item.value)}
        onFocus={Keyboard.dismiss}
        renderItem={renderOption}
        renderRightIcon={() => (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={18} />
          </View>
        )}
        flatListProps={{
          accessibilityLabel: 'Options',
          ListHeaderComponent: (
            <Text role="heading" variant="heading" style={styles.title}>
              {label}
            </Text>
          ),
        }}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.content }}
        activeColor={colors.primaryContainer}
        backgroundColor={colors.backdrop}
        fontFamily={fontFamilies.regular}
        style={[
          inputStyles.box,
          Boolean(error) && inputStyles.invalid,
          disabled && inputStyles.disabled,
        ]}
        containerStyle={styles.list}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, styles.placeholder]}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  value: { paddingLeft: spacing.md, color: colors.onSurface, fontSize: typeScale.body.fontSize },
  placeholder: { color: colors.placeholder },
  chevron: { height: minTouchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  list: {
    minWidth: 280,
    maxHeight: '75%',
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  title: { padding: spacing.lg, paddingBottom: spacing.sm },
  option: { minHeight: minTouchTarget, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  optionText: { flex: 1, gap: 2 },
}));
