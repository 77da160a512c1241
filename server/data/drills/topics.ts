import type { DrillCategory } from '@hoopfed/core';

interface TopicDetails {
  category: DrillCategory;
  /** A lowercase noun phrase for themes and notes. */
  label: string;
  /** Completes the sentence "The main work is <label>, <purpose>." Only focus topics have one. */
  purpose?: string;
}

/** Within a category, a session runs its drills in the order of these keys. */
const TOPIC_DETAILS = {
  raise: { category: 'warmup', label: 'raising the pulse' },
  mobilize: { category: 'warmup', label: 'loosening up' },
  activate: { category: 'warmup', label: 'balance and landings' },

  jump: { category: 'power', label: 'jump training' },

  form: { category: 'shooting', label: 'shooting form', purpose: 'so every shot leaves your hand the same way' },
  shot_base: { category: 'shooting', label: 'shooting balance', purpose: 'so your legs carry the shot when you tire' },
  catch_shoot: {
    category: 'shooting',
    label: 'shots off the catch',
    purpose: 'so you are ready before the pass arrives',
  },
  face_up: { category: 'shooting', label: 'face-up jumpers', purpose: 'so a defender can’t sag off you' },
  pick_pop: { category: 'shooting', label: 'pop and trail shots', purpose: 'to pull the other big out of the paint' },
  movement_shot: { category: 'shooting', label: 'shots on the move', purpose: 'so you can score without a dribble' },
  pull_up: { category: 'shooting', label: 'pull-ups', purpose: 'for when the defense takes away the rim' },
  free_throw: { category: 'shooting', label: 'free throws', purpose: 'because close games are settled at the line' },

  control: { category: 'handling', label: 'ball control', purpose: 'so your eyes are free to read the floor' },
  strong_hands: { category: 'handling', label: 'ball security', purpose: 'so you keep the ball in a crowd' },
  change_direction: {
    category: 'handling',
    label: 'changes of direction',
    purpose: 'so you have an answer when you get cut off',
  },
  pressure: { category: 'handling', label: 'beating pressure', purpose: 'so a press or a trap can’t rush you' },
  ball_screen: { category: 'handling', label: 'screen and handoff reads', purpose: 'so you can punish any coverage' },
  attack: { category: 'handling', label: 'first-step attacks', purpose: 'to get your shoulders past a defender' },

  rim_touch: { category: 'finishing', label: 'touch with both hands', purpose: 'so the easy ones stay easy' },
  layup_footwork: { category: 'finishing', label: 'layup footwork', purpose: 'so a shot blocker can’t time you' },
  floater: { category: 'finishing', label: 'floaters', purpose: 'to score before the help reaches you' },
  post_move: { category: 'finishing', label: 'post moves', purpose: 'so you have a go-to move and a counter' },
  cut: { category: 'finishing', label: 'finishes off the catch', purpose: 'to turn a good pass into two points' },
  contact: { category: 'finishing', label: 'power finishes', purpose: 'so a bump doesn’t knock you off your line' },
  putback: { category: 'finishing', label: 'second chances', purpose: 'to turn a miss into two points' },

  hands: { category: 'defense', label: 'active hands', purpose: 'to get deflections without fouling' },
  help: { category: 'defense', label: 'off-ball defense', purpose: 'so you arrive before the ball does' },
  post_defense: { category: 'defense', label: 'paint defense', purpose: 'to make every shot near the rim a tough one' },
  screen_defense: {
    category: 'defense',
    label: 'screen defense',
    purpose: 'so one screen doesn’t take you out of the play',
  },
  closeout: { category: 'defense', label: 'closeouts', purpose: 'to take away the shot without giving up the drive' },
  slides: { category: 'defense', label: 'on-ball footwork', purpose: 'to keep your chest in front of the ball' },
  rebound: { category: 'defense', label: 'rebounding', purpose: 'because a stop only counts once you have the ball' },

  agility: { category: 'conditioning', label: 'quick feet', purpose: 'so you can stop and start on balance' },
  sprint: { category: 'conditioning', label: 'repeat sprints', purpose: 'so your last sprint looks like your first' },
  game_pace: {
    category: 'conditioning',
    label: 'game-pace intervals',
    purpose: 'so your skills hold up in the fourth quarter',
  },
  circuit: {
    category: 'conditioning',
    label: 'full-body circuits',
    purpose: 'to stay strong through long possessions',
  },
  aerobic: { category: 'conditioning', label: 'steady aerobic work', purpose: 'so you recover faster between plays' },

  legs: { category: 'strength', label: 'leg strength' },
  upper_body: { category: 'strength', label: 'upper-body strength' },
  trunk: { category: 'strength', label: 'core strength' },

  mobility: { category: 'mobility', label: 'mobility' },

  stretch: { category: 'cooldown', label: 'stretching' },
  breathing: { category: 'cooldown', label: 'breathing' },
} as const satisfies Record<string, TopicDetails>;

export type DrillTopic = keyof typeof TOPIC_DETAILS;

export const DRILL_TOPICS: Record<DrillTopic, TopicDetails> = TOPIC_DETAILS;
