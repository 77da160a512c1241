import { deburr } from 'es-toolkit';

const MEAL_NOUN = '(meals?|breakfast|lunch|dinner|supper|snacks?|snacking|desserts?|food|eating)';
const INTAKE_NOUN = `(${MEAL_NOUN}|carbs?|carbohydrates?|portions?|servings?|helpings?|plates?|intake|sugars?|fats?)`;
const BODY_NOUN = '(weight|fat|pounds?|lbs?|kilos?|kgs?|inches|belly)';
const UP_TO_TWO_WORDS = '( \\w+){0,2}';

/** Regular expression sources, matched as whole words against the output of `normalizeText`. */
const RESTRICTION_PATTERNS = [
  // Skipping and fasting
  'skip(s|ped|ping)?(?! pass)',
  `(miss|omit|forgo|ditch|drop|avoid|eliminate|pass on|hold off on|go without|leave out|stay away from)\\w*${UP_TO_TWO_WORDS} ${INTAKE_NOUN}`,
  `(no|zero|without)( more)? (${MEAL_NOUN}|carbs?)`,
  '(dont|do not|never|stop|not|shouldnt|no need to) (eat|eating|snack|snacking)',
  'eat nothing|nothing to eat|empty stomach|only (drink )?water|water only|(stay|go|bed) hungry',
  'fast(s|ed|ing)?',
  'eating window|omad|one meal a day|starv\\w*|purg\\w*|laxatives?|appetite',
  // Eating less. No tip needs to mention calories, so any mention is rejected.
  'calori\\w*|\\d*k?cals?|deficits?|restrict\\w*|diet(s|ing)?|keto\\w*|overeat\\w*|portion control',
  `(eat|eating|have|having)${UP_TO_TWO_WORDS} (less|fewer)|eat(ing)? (light|lighter|half)|too (much|many)|go easy on`,
  `(cut|cuts|reduc|limit|lower|decreas|halv|shrink|trim|slash|watch|minimi[sz])\\w*${UP_TO_TWO_WORDS} ${INTAKE_NOUN}`,
  `(less|fewer|smaller|lighter|tiny)( \\w+)? ${INTAKE_NOUN}`,
  `${INTAKE_NOUN} (small|smaller|lighter)`,
  'cutting|(cut|scale|dial) (back|down|out)|on a cut|low carbs?|carb free',
  // Body weight
  `(lose|losing|drop|dropping|shed|shedding|burn|burns|burning|cut|melt|make|watch)${UP_TO_TWO_WORDS} ${BODY_NOUN}`,
  '(weight|fat) (loss|burn\\w*)|(goal|target|ideal) weight|body fat|bmi|overweight|fattening',
  'slim\\w*|skinny|thinner|lean (out|down)|(get|stay)\\w* (lean|leaner|shredded|ripped|thin)|shred(ding)?',
  // Compensation and guilt
  `(burn|work|run|sweat)\\w*${UP_TO_TWO_WORDS} off(?! (the )?(ball|screens?))`,
  `earn\\w*${UP_TO_TWO_WORDS} (${INTAKE_NOUN}|treats?)`,
  'mak(e|ing) up for|compensat\\w*|cheat\\w*|guilt\\w*|junk|(bad|unhealthy) foods?',
  'clean eating|eat(ing)? clean|detox\\w*|cleans(e|es|ing)',
];

/** Uses of "fast" that mean speed. They are removed first, and every other use counts as fasting. */
const SPEED_PATTERNS = [
  'fast (breaks?|carbs?|fuel|energy|food|feet|legs|start|first step|digesting|acting|paced|twitch|recovery)',
  '(digest|refuel|recover|absorb|work|play|run|move|stay|feel|keeps? you)s? fast',
];

const SUBSTANCE_PATTERNS = [
  'alcohol\\w*|beers?|lagers?|ales?|wines?|ciders?|cocktails?|liquor|spirits|booze|nightcap|hard seltzers?',
  'vodka|whiske?y|bourbon|rum|gin|tequila|champagne|prosecco|margaritas?|mimosas?|sangria',
  'caffein\\w*|coffees?|espressos?|lattes?|cappuccinos?|americanos?|mochas?|cold brew|teas?|chai|matcha|yerba|guarana',
  'colas?|coke|pepsi|sodas?|energy (drinks?|shots?|gels?)|red bull|monster|celsius',
  'supplement\\w*|creatine|whey|casein|collagen|bcaas?|eaas?|amino|beta alanine|glutamine|taurine|pre ?workout',
  'powders?|scoops?|protein shakes?|gainers?|pills?|capsules?|tablets?|(multi)?vitamins?|fish oil|omega 3s?',
  'melatonin|magnesium|zinc|ashwagandha|nicotine|cbd|\\d* ?mg',
];

function compilePatterns(patterns: string[], flags = ''): RegExp {
  return new RegExp(`\\b(${patterns.join('|')})\\b`, flags);
}

const RESTRICTION_REGEX = compilePatterns(RESTRICTION_PATTERNS);
const SPEED_REGEX = compilePatterns(SPEED_PATTERNS, 'g');
const SUBSTANCE_REGEX = compilePatterns(SUBSTANCE_PATTERNS);

/** Returns lowercase words without accents or apostrophes, separated by single spaces. */
function normalizeText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ');
}

export function hasRestrictionWording(text: string): boolean {
  return RESTRICTION_REGEX.test(normalizeText(text).replace(SPEED_REGEX, ''));
}

/** Detects alcohol, caffeine and supplements. */
export function hasBlockedSubstance(text: string): boolean {
  return SUBSTANCE_REGEX.test(normalizeText(text));
}
