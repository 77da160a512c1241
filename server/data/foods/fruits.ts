import type { FoodDefinition } from './definition';

// prettier-ignore
export const FRUITS: FoodDefinition[] = [
  { id: 'banana', name: 'Banana', portions: { banana: 118, cup: 150 }, usualGrams: 118, ndbNumber: '09040', dietTags: [] },
  { id: 'apple', name: 'Apple', aliases: ['red apple', 'green apple'], portions: { apple: 182, cup: 109 }, usualGrams: 182, ndbNumber: '09003', dietTags: [] },
  { id: 'orange', name: 'Orange', portions: { orange: 140 }, usualGrams: 140, ndbNumber: '09200', dietTags: [] },
  { id: 'strawberries', name: 'Strawberries', portions: { cup: 152, strawberry: 14 }, usualGrams: 152, ndbNumber: '09316', dietTags: [] },
  { id: 'blueberries', name: 'Blueberries', portions: { cup: 148 }, usualGrams: 74, ndbNumber: '09050', dietTags: [] },
  { id: 'raspberries', name: 'Raspberries', portions: { cup: 123 }, usualGrams: 62, ndbNumber: '09302', dietTags: [] },
  { id: 'mixed-berries', name: 'Mixed berries', aliases: ['berries', 'frozen berries'], portions: { cup: 145 }, usualGrams: 109, ingredients: { strawberries: 40, blueberries: 35, raspberries: 25 } },
  { id: 'grapes', name: 'Grapes', portions: { cup: 151, grape: 5 }, usualGrams: 151, ndbNumber: '09132', dietTags: [] },
  { id: 'mango', name: 'Mango', portions: { cup: 165, mango: 250 }, usualGrams: 165, ndbNumber: '09176', dietTags: [] },
  { id: 'pineapple', name: 'Pineapple', portions: { cup: 165, slice: 84 }, usualGrams: 165, ndbNumber: '09266', dietTags: [] },
  { id: 'peach', name: 'Peach', portions: { peach: 150 }, usualGrams: 150, ndbNumber: '09236', dietTags: [] },
  { id: 'pear', name: 'Pear', portions: { pear: 178 }, usualGrams: 178, ndbNumber: '09252', dietTags: [] },
  { id: 'kiwi', name: 'Kiwi', aliases: ['kiwifruit'], portions: { kiwi: 75 }, usualGrams: 75, ndbNumber: '09148', dietTags: [] },
  { id: 'watermelon', name: 'Watermelon', portions: { cup: 152, wedge: 286 }, usualGrams: 304, ndbNumber: '09326', dietTags: [] },
  { id: 'avocado', name: 'Avocado', portions: { avocado: 150, slice: 15 }, usualGrams: 75, ndbNumber: '09037', dietTags: [] },
  { id: 'lemon', name: 'Lemon', portions: { wedge: 8, lemon: 58 }, usualGrams: 8, ndbNumber: '09150', dietTags: [] },
  { id: 'lime', name: 'Lime', portions: { wedge: 8, lime: 67 }, usualGrams: 8, ndbNumber: '09159', dietTags: [] },
  { id: 'raisins', name: 'Raisins', aliases: ['sultanas'], portions: { 'small box': 43, cup: 145 }, usualGrams: 43, ndbNumber: '09298', dietTags: [] },
  { id: 'dates', name: 'Dates', aliases: ['medjool dates'], portions: { date: 24 }, usualGrams: 48, ndbNumber: '09421', dietTags: [] },
  { id: 'dried-cranberries', name: 'Dried cranberries', aliases: ['craisins'], portions: { cup: 160, tbsp: 10 }, usualGrams: 40, ndbNumber: '09079', dietTags: [] },
  { id: 'dried-apricots', name: 'Dried apricots', portions: { piece: 8, cup: 130 }, usualGrams: 40, ndbNumber: '09032', dietTags: [] },
  { id: 'applesauce', name: 'Applesauce', aliases: ['apple sauce'], portions: { cup: 244, pouch: 90 }, usualGrams: 122, ndbNumber: '09019', dietTags: [] },
];
