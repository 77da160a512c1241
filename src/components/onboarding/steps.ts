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
  /** False for a step with one required choice, whose error appears above the Continue button. */
  hasInlineErrors: boolean;
  Content: ComponentType;
}

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    title: 'Start with you',
    message: 'Fuel and water targets fit your body, not an average one.',
    fieldNames: ['birthDate', 'heightCm', 'weightKg'],
    hasInlineErrors: true,
    Content: BodyStep,
  },
  {
    title: 'Where do you play?',
    message: 'Your position shapes your drills and your game-day fuel.',
    fieldNames: ['position'],
    hasInlineErrors: false,
    Content: PositionField,
  },
  {
    title: 'What’s your level?',
    message: 'We match the workload to the ball you play today.',
    fieldNames: ['level'],
    hasInlineErrors: false,
    Content: LevelField,
  },
  {
    title: 'Set your game plan',
    message: 'When you train, how you eat and what you’re chasing.',
    fieldNames: ['goals'],
    hasInlineErrors: false,
    Content: RoutineFields,
  },
  {
    title: 'Before tip-off',
    message: 'A few ground rules, then your card is ready.',
    fieldNames: ['disclaimerAccepted'],
    hasInlineErrors: false,
    Content: DisclaimerStep,
  },
];
