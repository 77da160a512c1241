import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playTapHaptic } from '@/haptics';
import { CARD_SHADOW, createStyleHook, RADIUS, SPACING } from '@/theme';

import { Icon, type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; title: string; description: string; icon: IconName }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A radio group with one card per option. */
export function OptionCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>): ReactElement {
  const styles = useStyles();

  function selectOption(optionValue: Value): void {
    playTapHaptic();
    onChange(optionValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={`${option.title}. ${option.description}`}
            aria-checked={isSelected}
            onPress={() => selectOption(option.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <IconTile name={option.icon} tone={isSelected ? 'brand' : 'muted'} />
            <View style={styles.text}>
              <Text variant="heading">{option.title}</Text>
              <Text variant="caption" color="muted">
                {option.description}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'brandFill' : 'outline'}
              size={24}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: SPACING.gap },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  selectedCard: { borderColor: colors.brandFill },
  text: { flex: 1 },
}));
