/** Each list is longer than what is shown, so that it stays useful after dietary needs have filtered it. */
export const SUGGESTED_FOOD_GROUPS = {
  staples: {
    label: 'Everyday foods',
    foodIds: [
      'white-rice',
      'chicken-breast',
      'scrambled-eggs',
      'oatmeal',
      'banana',
      'pasta',
      'greek-yogurt',
      'broccoli',
      'milk',
      'green-salad',
      'black-beans',
      'tofu',
      'sweet-potato',
      'apple',
    ],
  },
  dishes: {
    label: 'Popular dishes',
    foodIds: [
      'chicken-burrito',
      'chicken-burrito-bowl',
      'chicken-curry',
      'cheeseburger',
      'cheese-pizza',
      'spaghetti-with-meat-sauce',
      'turkey-sandwich',
      'chicken-stir-fry',
      'fried-rice',
      'oatmeal-with-fruit',
      'veggie-burrito',
      'veggie-burrito-bowl',
      'chickpea-curry',
      'tofu-stir-fry',
      'pasta-with-tomato-sauce',
      'vegetable-curry',
    ],
  },
};

/** Additions that a photo rarely shows. */
export const MEAL_EXTRAS = [
  { title: 'Oil', foodId: 'olive-oil', grams: 14, alternativeFoodIds: ['vegetable-oil', 'sesame-oil', 'vinaigrette'] },
  { title: 'Butter', foodId: 'butter', grams: 14, alternativeFoodIds: ['margarine', 'ghee', 'mayonnaise'] },
  {
    title: 'Sauce',
    foodId: 'tomato-sauce',
    grams: 64,
    alternativeFoodIds: ['ketchup', 'ranch-dressing', 'barbecue-sauce', 'teriyaki-sauce'],
  },
];
