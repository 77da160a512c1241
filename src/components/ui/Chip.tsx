import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Replaces `title` as the accessible name. */
  label?: string;
}

export function Chip({ title, onPress, role = 'button', isSelected = false, icon, label }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'card' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label ?? title}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="strong" color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Option, Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  getTitle(option: Option): string;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SingleChoiceChips<Option extends string | number>({
  label,
  options,
  getTitle,
  value,
  onChange,
}: ChipGroupProps<Option, Option>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          title={getTitle(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

/** `value` lists the options in the order in which they were selected. */
export function MultiChoiceChips<Option extends string | number>({
  label,
  options,
  getTitle,
  value = [],
  onChange,
}: ChipGroupProps<Option, Option[]>): ReactElement {
  return (
    <View role="group" aria-label={label} style={useStyles().group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          title={getTitle(option)}
          isSelected={value.includes(option)}
          onPress={() => onChange(xor(value, [option]))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  title: { flexShrink: 1 },
}));
