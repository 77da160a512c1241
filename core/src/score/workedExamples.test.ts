import { expect, it } from 'vitest';

import { CENTER, SATURDAY } from '../schedule/fixtures';
import { BACK_TO_BACK_GAMES, buildFood, buildMeal, BURGER_PLATE, EVENING_GAME, type MealOptions } from './fixtures';
import { scoreMeal } from './scoreMeal';

const POST_GAME_DINNER: MealOptions = { time: '21:30', slot: 'dinner' };
const MIDNIGHT_DINNER: MealOptions = { events: BACK_TO_BACK_GAMES, date: SATURDAY, time: '00:20', slot: 'dinner' };

it.each<[number, MealOptions, number[]]>([
  [1, { events: [] }, [94, 100, 89, 95]],
  [2, { time: '12:00' }, [89, 91, 83, 94]],
  [3, { time: '16:00' }, [89, 88, 87, 96]],
  [4, { time: '16:00', athlete: CENTER }, [77, 75, 73, 92]],
  [5, { time: '18:30' }, [66, 60, 60, 100]],
  [6, MIDNIGHT_DINNER, [86, 83, 78, 93]],
  [7, { items: BURGER_PLATE, time: '16:00' }, [39, 30, 29, 90]],
  [8, { items: BURGER_PLATE, ...POST_GAME_DINNER }, [65, 72, 41, 77]],
  [9, { items: [buildFood('banana', 120)], time: '18:15', slot: 'snack' }, [97, 97, 97, 97]],
  [10, { items: [buildFood('salad', 200)], ...POST_GAME_DINNER }, [28, 6, 43, 29]],
  [11, { items: [buildFood('candy', 100), buildFood('cola', 520)], ...POST_GAME_DINNER }, [18, 35, 23, 4]],
])('reproduces example %d of docs/score.md', (_, options, expected) => {
  const { fuelScore, parts } = scoreMeal(buildMeal({ events: [EVENING_GAME], ...options }));
  expect([fuelScore, parts.sprints, parts.endurance, parts.recovery]).toEqual(expected);
});
