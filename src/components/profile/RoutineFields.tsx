import { DIETARY_NEED_LABELS, DIETARY_NEEDS, getArchetype, type Goal, GOAL_LABELS, GOALS } from '@hoopfed/core';
import { without } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card, GroupLabel, type IconName, MultiChoiceChips, OptionCards, Text, WeekdayChips } from '@/components/ui';

import { useProfileField } from './useProfileField';

const GOAL_ICONS: Record<Goal, IconName> = {
  endurance: 'timer-outline',
  explosiveness: 'lightning-bolt',
  strength: 'dumbbell',
  recovery: 'heart-pulse',
  skills: 'bullseye-arrow',
};

/** The required goal comes last, so that no player can continue without seeing the dietary needs. */
export function RoutineFields(): ReactElement {
  const trainingDays = useProfileField('trainingDays');
  const dietaryNeeds = useProfileField('dietaryNeeds');
  return (
    <>
      <GroupLabel text="Days you usually train" />
      <Card>
        <WeekdayChips
          label="Days you usually train"
          value={trainingDays.value}
          onChange={(selectedDays) => trainingDays.onChange([...selectedDays].sort((first, second) => first - second))}
        />
      </Card>
      <GroupLabel text="Dietary needs" />
      <Card>
        <MultiChoiceChips
          label="Dietary needs"
          options={DIETARY_NEEDS}
          getTitle={(need) => DIETARY_NEED_LABELS[need]}
          value={dietaryNeeds.value}
          onChange={dietaryNeeds.onChange}
        />
        <Text variant="caption" color="muted">
          Tips and meal plans stick to foods that fit. Skip this if you eat everything.
        </Text>
      </Card>
      <GoalFields />
    </>
  );
}

/** The form's position must already be set. */
function GoalFields(): ReactElement {
  const position = useProfileField('position').value;
  const goals = useProfileField('goals');
  const mainGoal = goals.value.at(0);
  const otherGoals = goals.value.slice(1);
  const options = GOALS.map((goal) => ({
    value: goal,
    title: GOAL_LABELS[goal],
    description: `On your card: ${getArchetype(position, goal)}`,
    icon: GOAL_ICONS[goal],
  }));
  return (
    <>
      <GroupLabel text="Main goal" />
      <OptionCards
        label="Main goal"
        options={options}
        value={mainGoal}
        onChange={(goal) => goals.onChange([goal, ...without(otherGoals, goal)])}
      />
      {mainGoal && (
        <>
          <GroupLabel text="Also working on" />
          <Card>
            <MultiChoiceChips
              label="Also working on"
              options={without(GOALS, mainGoal)}
              getTitle={(goal) => GOAL_LABELS[goal]}
              value={otherGoals}
              onChange={(selectedGoals) => goals.onChange([mainGoal, ...selectedGoals])}
            />
          </Card>
        </>
      )}
    </>
  );
}
