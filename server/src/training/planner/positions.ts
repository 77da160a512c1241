import type { Position, TrainingFocus } from '@hoopfed/core';

import type { DrillTopic, PositionGroup } from '../../../data/drills';

interface PositionProfile {
  group: PositionGroup;
  /** A second group whose drills the position also uses, at a lower fit score. */
  secondaryGroup: PositionGroup | null;
  /** The skills that fill the time outside the focus, in order of priority. */
  supportSkills: TrainingFocus[];
  preferredTopics: DrillTopic[];
}

export const POSITION_PROFILES: Record<Position, PositionProfile> = {
  PG: {
    group: 'guard',
    secondaryGroup: null,
    supportSkills: ['handling', 'finishing', 'shooting', 'defense'],
    preferredTopics: ['pull_up', 'ball_screen', 'pressure', 'floater', 'slides', 'screen_defense', 'agility'],
  },
  SG: {
    group: 'guard',
    secondaryGroup: 'wing',
    supportSkills: ['shooting', 'handling', 'defense', 'finishing'],
    preferredTopics: ['movement_shot', 'catch_shoot', 'change_direction', 'layup_footwork', 'screen_defense', 'sprint'],
  },
  SF: {
    group: 'wing',
    secondaryGroup: null,
    supportSkills: ['finishing', 'shooting', 'defense', 'handling'],
    preferredTopics: ['catch_shoot', 'face_up', 'attack', 'cut', 'closeout', 'help', 'game_pace'],
  },
  PF: {
    group: 'big',
    secondaryGroup: 'wing',
    supportSkills: ['shooting', 'finishing', 'defense', 'handling'],
    preferredTopics: ['pick_pop', 'face_up', 'attack', 'cut', 'contact', 'rebound', 'screen_defense', 'sprint'],
  },
  C: {
    group: 'big',
    secondaryGroup: null,
    supportSkills: ['finishing', 'defense', 'shooting', 'handling'],
    preferredTopics: [
      'face_up',
      'free_throw',
      'strong_hands',
      'post_move',
      'putback',
      'post_defense',
      'rebound',
      'jump',
    ],
  },
};
