import type { LocalDate } from '@hoopfed/core';
import { router } from 'expo-router';

export function openSetup(weekStart: LocalDate): void {
  router.push(`/meal-plan/setup?weekStart=${weekStart}`);
}
