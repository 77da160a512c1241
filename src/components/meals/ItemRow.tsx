import {
  formatInlineFoodName,
  formatItemAmount,
  type ItemEdit,
  type MealItem,
  replaceItemFood,
  stepPortion,
} from '@hoopfed/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useProfile } from '@/store/hooks';
import { createStyleHook, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';

import { useFoodCatalog } from '../foods/useFoodCatalog';

const STEP_BUTTONS = [
  { direction: -1, icon: 'minus', labelPrefix: 'Less' },
  { direction: 1, icon: 'plus', labelPrefix: 'More' },
] as const;

interface ItemRowProps {
  item: MealItem;
  index: number;
  onEdit(edit: ItemEdit): void;
  onOpen(): void;
}

export function ItemRow(props: ItemRowProps): ReactElement {
  const { item, index, onEdit, onOpen } = props;
  const styles = useStyles();
  const inlineName = formatInlineFoodName(item.name);
  const amountText = formatItemAmount(item, useProfile().units);
  return (
    <View style={styles.container}>
      <Row>
        <Touchable aria-label={`Change ${inlineName}, ${amountText}`} onPress={() => onOpen()} style={styles.identity}>
          <Row gap={2}>
            <Text variant="strong" style={styles.name}>
              {item.name}
            </Text>
            <Icon name="chevron-down" color="muted" size={18} />
          </Row>
          <Text variant="caption" color="muted" aria-live="polite">
            {amountText}
          </Text>
        </Touchable>
        {STEP_BUTTONS.map(({ direction, icon, labelPrefix }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={`${labelPrefix} ${inlineName}`}
            background="mutedTint"
            disabled={stepPortion(item.grams, item.portion, direction) === item.grams}
            onPress={() => onEdit({ type: 'step', index, direction })}
          />
        ))}
      </Row>
      {item.isUncertain && <ConfirmationPrompt {...props} />}
    </View>
  );
}

function ConfirmationPrompt({ item, index, onEdit, onOpen }: ItemRowProps): ReactElement {
  const styles = useStyles();
  const inlineName = formatInlineFoodName(item.name);
  const alternatives = useFoodCatalog()?.listFoods(item.alternativeFoodIds) ?? [];
  return (
    <View style={styles.prompt}>
      <Text variant="captionStrong" color="fair" style={styles.question}>
        Is this {inlineName}?
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.answers}>
        <Chip
          title="Yes"
          label={`Yes, it’s ${inlineName}`}
          icon="check"
          onPress={() => onEdit({ type: 'confirm', index })}
        />
        {alternatives.map((food) => (
          <Chip
            key={food.id}
            title={food.name}
            label={`No, it’s ${formatInlineFoodName(food.name)}`}
            onPress={() => onEdit({ type: 'replace', index, item: replaceItemFood(item, food) })}
          />
        ))}
        <Chip title="Other" label={`Other than ${inlineName}`} onPress={onOpen} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingHorizontal: SPACING.gutter, paddingVertical: 4, gap: 4 },
  identity: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  name: { flexShrink: 1 },
  prompt: {
    marginBottom: 4,
    paddingVertical: SPACING.gap,
    gap: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.fairTint,
  },
  question: { paddingHorizontal: 10 },
  answers: { alignItems: 'center', gap: 6, paddingHorizontal: 10 },
}));
