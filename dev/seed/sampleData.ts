import type { BoxScore, MealSlot } from '@hoopfed/core';

interface DailyMeal {
  slot: MealSlot;
  time: string;
  /** Grams by food id. Consecutive days cycle through the list. */
  plates: Record<string, number>[];
}

export const DAILY_MEALS: DailyMeal[] = [
  {
    slot: 'breakfast',
    time: '08:05',
    plates: [
      { oatmeal: 350, banana: 120, 'greek-yogurt': 170 },
      { 'scrambled-eggs': 150, toast: 60, 'orange-juice': 250 },
      { pancakes: 230, blueberries: 75, milk: 360 },
    ],
  },
  {
    slot: 'lunch',
    time: '12:40',
    plates: [
      { 'turkey-sandwich': 260, apple: 180 },
      { 'chicken-burrito': 420 },
      { 'beef-stir-fry': 300, 'white-rice': 320 },
      { 'cheese-pizza': 320, 'green-salad': 90 },
    ],
  },
  {
    slot: 'snack',
    time: '16:30',
    plates: [
      { bagel: 100, banana: 120 },
      { 'greek-yogurt': 170, granola: 60 },
    ],
  },
  {
    slot: 'dinner',
    time: '21:20',
    plates: [
      { 'spaghetti-with-meat-sauce': 560, broccoli: 90 },
      { salmon: 170, 'sweet-potato': 350, 'green-beans': 120 },
      { 'double-cheeseburger': 220, 'french-fries': 120, 'chocolate-milk': 350 },
    ],
  },
];

export const OPPONENTS = ['Northside', 'Lakeview', 'Riverton', 'East Harbor', 'Pine Ridge'];

export const BOX_SCORES: BoxScore[] = [
  { minutes: 31, pts: 24, reb: 5, ast: 8, fgm: 8, fga: 15, tpm: 3, tpa: 7, ftm: 5, fta: 6 },
  { minutes: 28, pts: 17, reb: 3, ast: 9, fgm: 6, fga: 14, tpm: 2, tpa: 6, ftm: 3, fta: 6 },
  { minutes: 22, pts: 9, reb: 4, ast: 4, fgm: 3, fga: 10, tpm: 1, tpa: 4, ftm: 2, fta: 4 },
  { minutes: 34, pts: 21, reb: 7, ast: 6, fgm: 8, fga: 16, tpm: 1, tpa: 3, ftm: 4, fta: 7 },
  { minutes: 26, pts: 14, reb: 6, ast: 5, fgm: 5, fga: 11, tpm: 2, tpa: 5, ftm: 2, fta: 3 },
  { minutes: 35, pts: 28, reb: 6, ast: 11, fgm: 10, fga: 18, tpm: 4, tpa: 8, ftm: 4, fta: 6 },
];
