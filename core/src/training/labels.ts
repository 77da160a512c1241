import type { BodyRegion, DrillCategory, Equipment } from './drill';
import type { SessionIntensity, WeekPhase } from './plan';
import type { TrainingFocus, TrainingLocation } from './setup';

export const TRAINING_LOCATION_LABELS: Record<TrainingLocation, string> = {
  court: 'Court',
  outdoor: 'Outdoor',
  gym: 'Gym',
  home: 'Home',
};

export const TRAINING_LOCATION_DESCRIPTIONS: Record<TrainingLocation, string> = {
  court: 'An indoor court',
  outdoor: 'A court with a hard surface',
  gym: 'A weight room with floor space and a wall',
  home: 'A ball and a small space',
};

export const TRAINING_FOCUS_LABELS: Record<TrainingFocus, string> = {
  shooting: 'Shooting',
  handling: 'Handling',
  finishing: 'Finishing',
  defense: 'Defense',
  conditioning: 'Conditioning',
};

export const DRILL_CATEGORY_LABELS: Record<DrillCategory, string> = {
  ...TRAINING_FOCUS_LABELS,
  warmup: 'Warm-up',
  power: 'Jump training',
  strength: 'Strength',
  mobility: 'Mobility',
  cooldown: 'Cool-down',
};

export const SESSION_INTENSITY_LABELS: Record<SessionIntensity, string> = {
  light: 'Light',
  moderate: 'Moderate',
  hard: 'Hard',
};

export const WEEK_PHASE_LABELS: Record<WeekPhase, string> = {
  build_1: 'Ramp-up · week 1 of 3',
  build_2: 'Ramp-up · week 2 of 3',
  build_3: 'Ramp-up · week 3 of 3',
  deload: 'Lighter week',
};

export const BODY_REGION_LABELS: Record<BodyRegion, string> = {
  calves: 'Calves',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  core: 'Core',
  shoulders: 'Shoulders',
  arms: 'Arms',
  forearms: 'Forearms',
  cardio: 'Cardio',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  ball: 'Ball',
  hoop: 'Hoop',
  cones: 'Cones or water bottles',
  wall: 'Wall',
  dumbbells: 'Dumbbells',
  barbell: 'Barbell',
  bench: 'Bench',
  band: 'Resistance band',
  medicine_ball: 'Medicine ball',
  pull_up_bar: 'Pull-up bar',
  bike: 'Exercise bike',
};
