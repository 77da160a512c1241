/** Pairs a photo set's labels with the ids of the foods that count as correct for them. */
export type LabelMapping = readonly [labels: string[], foodIds: string[]][];

export const BREADS = [
  'white-bread',
  'whole-wheat-bread',
  'multigrain-bread',
  'sourdough-bread',
  'gluten-free-bread',
  'rye-bread',
  'toast',
  'whole-wheat-toast',
  'baguette',
  'ciabatta',
  'dinner-roll',
  'potato-bread',
  'pumpernickel',
  'raisin-bread',
  'walnut-bread',
  'brioche',
  'focaccia',
  'buttered-toast',
  'toast-with-jam',
];
export const BURGERS = [
  'double-cheeseburger',
  'hamburger',
  'cheeseburger',
  'small-cheeseburger',
  'bacon-cheeseburger',
  'double-decker-burger',
  'turkey-burger',
  'veggie-burger',
  'salmon-burger',
];
export const CHEESES = [
  'cheddar',
  'mozzarella',
  'parmesan',
  'feta',
  'swiss-cheese',
  'fresh-mozzarella',
  'provolone',
  'gouda',
  'gruyere',
  'brie',
  'goat-cheese',
];
export const CHICKENS = ['chicken-breast', 'chicken-thigh', 'roast-chicken', 'chicken-drumstick'];
export const COOKIES = [
  'chocolate-chip-cookie',
  'oatmeal-cookie',
  'sugar-cookie',
  'peanut-butter-cookie',
  'sandwich-cookies',
  'shortbread',
];
export const CURRIES = [
  'chicken-curry',
  'thai-curry',
  'beef-curry',
  'lamb-curry',
  'fish-curry',
  'vegetable-curry',
  'chickpea-curry',
  'shrimp-curry',
  'butter-chicken',
  'chicken-tikka-masala',
  'japanese-curry-with-rice',
];
export const DRESSINGS = [
  'ranch-dressing',
  'italian-dressing',
  'caesar-dressing',
  'french-dressing',
  'blue-cheese-dressing',
  'thousand-island-dressing',
  'vinaigrette',
];
export const EGGS = ['boiled-egg', 'fried-egg', 'poached-egg', 'scrambled-eggs'];
export const GREEN_SALADS = ['green-salad', 'mixed-greens', 'lettuce', 'arugula', 'spinach', 'caesar-salad'];
export const ICE_CREAMS = ['ice-cream', 'chocolate-ice-cream', 'strawberry-ice-cream', 'ice-cream-cone', 'sundae'];
export const NUTS = ['mixed-nuts', 'almonds', 'walnuts', 'cashews', 'peanuts', 'hazelnuts'];
export const OMELETS = ['omelet', 'cheese-omelet', 'veggie-omelet', 'ham-and-cheese-omelet', 'egg-white-omelet'];
export const PASTAS = [
  'pasta',
  'spaghetti',
  'whole-wheat-pasta',
  'egg-noodles',
  'buttered-noodles',
  'pasta-with-tomato-sauce',
  'spaghetti-with-meat-sauce',
  'fettuccine-alfredo',
];
export const PIZZAS = [
  'cheese-pizza',
  'pepperoni-pizza',
  'sausage-pizza',
  'supreme-pizza',
  'meat-lovers-pizza',
  'veggie-pizza',
  'hawaiian-pizza',
  'barbecue-chicken-pizza',
  'margherita-pizza',
  'thin-crust-pizza',
];
export const PLAIN_RICES = ['white-rice', 'brown-rice', 'wild-rice', 'sticky-rice', 'rice-pilaf'];
export const SANDWICHES = [
  'club-sandwich',
  'turkey-sandwich',
  'turkey-and-cheese-sandwich',
  'ham-sandwich',
  'ham-and-cheese-sandwich',
  'blt',
  'tuna-sandwich',
  'egg-salad-sandwich',
];
export const SAUSAGES = ['italian-sausage', 'breakfast-sausage', 'bratwurst', 'smoked-sausage', 'chicken-sausage'];
export const SEASONED_RICES = [
  'fried-rice',
  'chicken-fried-rice',
  'shrimp-fried-rice',
  'pork-fried-rice',
  'rice-pilaf',
  'mexican-rice',
];
export const STEAKS = ['steak', 'ribeye-steak', 'filet-mignon', 'flank-steak'];
