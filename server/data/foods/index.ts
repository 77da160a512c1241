import { ALCOHOLIC_DRINKS } from './alcoholicDrinks';
import { DAIRY } from './dairy';
import type { FoodGroup } from './definition';
import { DRINKS } from './drinks';
import { FATS } from './fats';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { LEGUMES } from './legumes';
import { NUTS_AND_SEEDS } from './nutsAndSeeds';
import { PROTEINS } from './proteins';
import { SANDWICHES } from './sandwiches';
import { SAUCES } from './sauces';
import { SOFT_DRINKS } from './softDrinks';
import { SPORTS_DRINKS } from './sportsDrinks';
import { STARCHY_VEGETABLES } from './starchyVegetables';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

export const FOOD_GROUPS: FoodGroup[] = [
  { category: 'grain', definitions: GRAINS },
  { category: 'starchy_vegetable', definitions: STARCHY_VEGETABLES },
  { category: 'vegetable', definitions: VEGETABLES },
  { category: 'fruit', definitions: FRUITS },
  { category: 'legume', definitions: LEGUMES },
  { category: 'protein', definitions: PROTEINS },
  { category: 'dairy', definitions: DAIRY },
  { category: 'nut_seed', definitions: NUTS_AND_SEEDS },
  { category: 'fat', definitions: FATS },
  { category: 'sauce', definitions: SAUCES },
  { category: 'dish', definitions: SANDWICHES },
  { category: 'sweet', definitions: SWEETS },
  { category: 'drink', definitions: DRINKS },
  { category: 'soft_drink', definitions: SOFT_DRINKS },
  { category: 'sports_drink', definitions: SPORTS_DRINKS },
  { category: 'alcohol', definitions: ALCOHOLIC_DRINKS },
];
