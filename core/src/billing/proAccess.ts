import { DomainError } from '../common';
import type { Profile } from '../profile';

export function assertPro({ isPro }: Pick<Profile, 'isPro'>): void {
  if (!isPro) throw new DomainError('pro_required', 'This is part of Hoopfed Pro.');
}
