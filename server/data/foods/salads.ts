import type { FoodDefinition } from './definition';

// prettier-ignore
export const SALADS: FoodDefinition[] = [
  { id: 'caesar-salad', name: 'Caesar salad', portions: { bowl: 186, cup: 80 }, usualGrams: 186, ingredients: { lettuce: 130, 'caesar-dressing': 28, croutons: 18, parmesan: 10 } },
  { id: 'chicken-caesar-salad', name: 'Chicken Caesar salad', aliases: ['chicken caesar'], portions: { bowl: 310, cup: 105 }, usualGrams: 310, ingredients: { 'caesar-salad': 200, 'chicken-breast': 110 } },
  { id: 'grilled-chicken-salad', name: 'Grilled chicken salad', aliases: ['salad with chicken'], portions: { bowl: 348, cup: 100 }, usualGrams: 348, ingredients: { 'green-salad': 200, 'chicken-breast': 120, vinaigrette: 28 } },
  { id: 'crispy-chicken-salad', name: 'Crispy chicken salad', portions: { bowl: 358, cup: 100 }, usualGrams: 358, ingredients: { 'green-salad': 200, 'chicken-tenders': 110, cheddar: 18, 'ranch-dressing': 30 } },
  { id: 'cobb-salad', name: 'Cobb salad', portions: { bowl: 414, cup: 110 }, usualGrams: 414, ingredients: { lettuce: 130, 'chicken-breast': 80, 'boiled-egg': 50, avocado: 45, tomato: 45, bacon: 16, 'blue-cheese': 20, vinaigrette: 28 } },
  { id: 'chef-salad', name: 'Chef salad', portions: { bowl: 374, cup: 100 }, usualGrams: 374, ingredients: { 'green-salad': 190, ham: 42, 'deli-turkey': 42, 'boiled-egg': 50, cheddar: 22, 'ranch-dressing': 28 } },
  { id: 'greek-salad', name: 'Greek salad', portions: { bowl: 272, cup: 125 }, usualGrams: 272, ingredients: { cucumber: 75, tomato: 80, lettuce: 35, feta: 35, olives: 20, onion: 15, 'olive-oil': 12 } },
  { id: 'caprese-salad', name: 'Caprese salad', aliases: ['tomato and mozzarella'], portions: { plate: 217 }, usualGrams: 217, ingredients: { tomato: 125, 'fresh-mozzarella': 80, 'olive-oil': 9, basil: 3 } },
  { id: 'spinach-salad', name: 'Spinach salad', portions: { bowl: 179, cup: 65 }, usualGrams: 179, ingredients: { spinach: 75, strawberries: 50, walnuts: 14, feta: 18, vinaigrette: 22 } },
  { id: 'taco-salad', name: 'Taco salad', aliases: ['southwest salad'], portions: { bowl: 350, cup: 130 }, usualGrams: 350, ndbNumber: '21083', dietTags: ['meat', 'dairy', 'gluten'] },
  { id: 'nicoise-salad', name: 'Niçoise salad', portions: { bowl: 385 }, usualGrams: 385, ingredients: { 'mixed-greens': 75, tuna: 85, 'boiled-potatoes': 80, 'boiled-egg': 50, 'green-beans': 50, olives: 15, vinaigrette: 30 } },
  { id: 'tuna-salad', name: 'Tuna salad', aliases: ['tuna mayo'], portions: { cup: 205 }, usualGrams: 154, ingredients: { tuna: 75, mayonnaise: 18, celery: 10 } },
  { id: 'chicken-salad', name: 'Chicken salad', portions: { cup: 220 }, usualGrams: 165, ingredients: { 'chicken-breast': 68, mayonnaise: 19, celery: 13 } },
  { id: 'egg-salad', name: 'Egg salad', aliases: ['egg mayo'], portions: { cup: 222 }, usualGrams: 111, ingredients: { 'boiled-egg': 82, mayonnaise: 17, mustard: 2 } },
  { id: 'crab-salad', name: 'Crab salad', aliases: ['seafood salad'], portions: { cup: 208 }, usualGrams: 156, ingredients: { 'imitation-crab': 70, mayonnaise: 17, celery: 13 } },
  { id: 'pasta-salad', name: 'Pasta salad', portions: { cup: 190 }, usualGrams: 190, ingredients: { pasta: 115, 'cherry-tomatoes': 25, cucumber: 20, olives: 8, 'italian-dressing': 24, 'olive-oil': 4 } },
  { id: 'macaroni-salad', name: 'Macaroni salad', portions: { cup: 183 }, usualGrams: 183, ingredients: { pasta: 125, mayonnaise: 30, celery: 14, 'bell-pepper': 10, sugar: 4 } },
  { id: 'quinoa-salad', name: 'Quinoa salad', portions: { cup: 180 }, usualGrams: 180, ingredients: { quinoa: 125, 'cucumber-salad': 55, chickpeas: 25, 'olive-oil': 6 } },
  { id: 'tabbouleh', name: 'Tabbouleh', aliases: ['taboulé', 'couscous salad'], portions: { cup: 160 }, usualGrams: 160, ingredients: { bulgur: 75, tomato: 35, parsley: 25, 'olive-oil': 12, 'lemon-juice': 10 } },
];
