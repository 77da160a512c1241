export { composeTrainingWeek } from './composeWeek';
export { moveSession } from './moveSession';
export { planTrainingWeek } from './planWeek';
export { listDrillSwaps, swapDrill } from './swapDrill';
export { RECENT_GAME_COUNT } from './weakSplit';
export { findRuleViolations } from './weekRules';
export type { TrainingWeek, TrainingWeekRequest, WeekEditRequest } from './types';
