export interface ScoreBand {
  tone: 'good' | 'fair';
  label: string;
}

const MIN_EXCELLENT_SCORE = 85;
const MIN_GOOD_SCORE = 70;

export function getScoreBand(fuelScore: number): ScoreBand {
  if (fuelScore >= MIN_EXCELLENT_SCORE) return { tone: 'good', label: 'Dialed in' };
  if (fuelScore >= MIN_GOOD_SCORE) return { tone: 'good', label: 'Well fueled' };
  return { tone: 'fair', label: 'Room to fuel more' };
}
