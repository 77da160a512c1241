import type { ComponentType } from 'react';

import { LevelField } from '@/components/profile/LevelField';
import { PositionField } from '@/components/profile/PositionField';
import type { ProfileFormValues } from '@/components/profile/profileForm';
import { RoutineFields } from '@/components/profile/RoutineFields';

import { BodyStep } from './BodyStep';
import { DisclaimerStep } from './DisclaimerStep';

interface OnboardingStep {
  title: string;
  message: string;
  /** The fields that must be valid before the next step opens. */
  fieldNames: (keyof ProfileFormValues)[];
  Content: ComponentType;
}

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    title: 'Start with you',
    message: 'Fuel and water targets fit your body, not an average one.',
    fieldNames: ['birthDate', 'heightCm', 'weightKg'],
    Content: BodyStep,
  },
  {
    title: 'Where do you play?',
    message: 'Your position shapes your drills and your game-day fuel.',
    fieldNames: ['position'],
    Content: PositionField,
  },
  {
    title: 'What’s your level?',
    message: 'We match the workload to the ball you play today.',
    fieldNames: ['level'],
    Content: LevelField,
  },
  {
    title: 'Set your game plan',
    message: 'What you’re chasing, when you train and how you eat.',
    fieldNames: ['goals', 'trainingDays', 'dietaryNeeds'],
    Content: RoutineFields,
  },
  {
    title: 'Before tip-off',
    message: 'A few ground rules, then your card is ready.',
    fieldNames: ['disclaimerAccepted'],
    Content: DisclaimerStep,
  },
];
