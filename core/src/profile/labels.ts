import type { Goal, Level, Position } from './schema';

export const POSITION_LABELS: Record<Position, string> = {
  PG: 'Point guard',
  SG: 'Shooting guard',
  SF: 'Small forward',
  PF: 'Power forward',
  C: 'Center',
};

export const LEVEL_LABELS: Record<Level, string> = {
  rec: 'Rec league',
  high_school: 'High school',
  college: 'College',
  semi_pro: 'Semi-pro',
  pro: 'Pro',
};

export const GOAL_LABELS: Record<Goal, string> = {
  endurance: 'Last four quarters',
  explosiveness: 'Get more explosive',
  strength: 'Get stronger',
  recovery: 'Recover faster',
  skills: 'Sharpen my skills',
};
