import {
  DEFAULT_HAS_HOOP,
  SESSION_LENGTHS_MIN,
  TRAINING_DAY_COUNTS,
  TRAINING_FOCUS_LABELS,
  TRAINING_FOCUSES,
  TRAINING_LOCATION_DESCRIPTIONS,
  TRAINING_LOCATION_LABELS,
  TRAINING_LOCATIONS,
  type TrainingSetup,
} from '@hoopfed/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, SingleChoiceChips, SwitchRow, Text } from '@/components/ui';
import { SPACING } from '@/theme';

interface SetupQuestionsProps {
  setup: TrainingSetup;
  onChange(setup: TrainingSetup): void;
}

export function SetupQuestions({ setup, onChange }: SetupQuestionsProps): ReactElement {
  return (
    <>
      <Question
        label="How many days a week?"
        options={TRAINING_DAY_COUNTS}
        getTitle={String}
        value={setup.days}
        onChange={(days) => onChange({ ...setup, days })}
      />
      <Question
        label="How many minutes a session?"
        options={SESSION_LENGTHS_MIN}
        getTitle={String}
        value={setup.sessionMin}
        onChange={(sessionMin) => onChange({ ...setup, sessionMin })}
      />
      <Question
        label="Where do you train?"
        hint={TRAINING_LOCATION_DESCRIPTIONS[setup.location]}
        options={TRAINING_LOCATIONS}
        getTitle={(location) => TRAINING_LOCATION_LABELS[location]}
        value={setup.location}
        onChange={(location) => onChange({ ...setup, location, hasHoop: DEFAULT_HAS_HOOP[location] })}
      >
        <SwitchRow
          title="There’s a hoop"
          value={setup.hasHoop}
          onChange={(hasHoop) => onChange({ ...setup, hasHoop })}
        />
      </Question>
      <Question
        label="What’s your focus?"
        options={TRAINING_FOCUSES}
        getTitle={(focus) => TRAINING_FOCUS_LABELS[focus]}
        value={setup.focus}
        onChange={(focus) => onChange({ ...setup, focus })}
      />
    </>
  );
}

function Question<Option extends string | number>({
  hint,
  children,
  ...chipProps
}: ComponentProps<typeof SingleChoiceChips<Option>> & { hint?: string; children?: ReactNode }): ReactElement {
  return (
    <ListGroup>
      <View style={styles.question}>
        <Text role="heading" aria-level={2} variant="subheading">
          {chipProps.label}
        </Text>
        <SingleChoiceChips {...chipProps} />
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  question: { padding: SPACING.gutter, gap: SPACING.gap },
});
