export function TierCelebration(): null {
  return null;
}
