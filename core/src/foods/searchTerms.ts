export interface QueryTerm {
  text: string;
  weight: number;
  /** True for a word that describes a food without identifying one, such as "grilled". */
  isModifier: boolean;
}

export interface ParsedQuery {
  text: string;
  terms: QueryTerm[];
}

const TERM_WEIGHTS = { headNoun: 1.5, mainClause: 1, sideClause: 0.4, modifier: 0.2 };
const MIN_SYNONYM_PREFIX_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 3;

const STOP_WORDS = new Set('a an and n of on in over the some my i had ate for to or w with'.split(' '));

/** Shorthand and variant spellings of single words. Other names of one food belong in its `aliases`. */
const SYNONYMS = new Map(
  Object.entries({
    aubergine: 'eggplant',
    barbeque: 'barbecue',
    bbq: 'barbecue',
    brekkie: 'breakfast',
    chilli: 'chili',
    chix: 'chicken',
    choc: 'chocolate',
    choccy: 'chocolate',
    courgette: 'zucchini',
    gf: 'gluten free',
    mince: 'ground',
    minced: 'ground',
    omelette: 'omelet',
    omlette: 'omelet',
    parm: 'parmesan',
    pb: 'peanut butter',
    prawn: 'shrimp',
    roasted: 'roast',
    sando: 'sandwich',
    sarnie: 'sandwich',
    spag: 'spaghetti',
    uncooked: 'raw',
    veg: 'vegetable',
    veggie: 'vegetable',
    wholegrain: 'whole grain',
    wholemeal: 'whole wheat',
    yoghurt: 'yogurt',
  }).map(([word, replacement]) => [stemWord(word), replacement.split(' ').map(stemWord)]),
);

const MODIFIERS = new Set(
  [
    'baked blackened boiled braised broiled charred cooked glazed grilled marinated melted oven pan poached roast',
    'sauteed seared seasoned smoked steamed toasted raw dry canned frozen fresh ripe plain homemade leftover',
    'chopped cubed cut diced halved mixed peeled shredded sliced grated boneless skinless lean organic',
    'creamy crispy crunchy fluffy golden juicy spicy warm hot cold classic style',
    'bite chunk cube fillet floret leaf leaves link piece segment slice spear stick strip wedge halves loaf dollop drizzle stack',
    'big large medium small mini little regular extra whole half one two three four five six couple few side',
  ].flatMap((words) => words.split(' ').map(stemWord)),
);

const UNIT_PATTERN =
  '(?:bag|bottle|bowl|box|can|carton|cup|g|glass|gram|handful|kg|lb|ml|mug|order|ounce|oz|pack|packet|pc|piece|pint|' +
  'plate|portion|pound|scoop|serving|slice|spoon|spoonful|tablespoon|tbsp|teaspoon|tin|tsp)(?:e?s)?';
/** Matches "2", "200g", "1/2 cup" and "bowl of", but not "2%" or "7up". */
const AMOUNT_PATTERN = new RegExp(`\\b\\d[\\d.,/]*x?(?: ?${UNIT_PATTERN})?(?=\\s|$)|\\b${UNIT_PATTERN} of\\b`, 'g');
const EXCLUSION_PATTERN = /\s(?:no|without|w\/o)\s.*/;
const SIDE_CLAUSE_PATTERN = /\s(?:(?:topped |served )?(?:with|in|on|over)\s|w[/ ])|[(,]/;

/** Maps the singular and the plural to one stem: "berry" and "berries" both give "berri". */
function stemWord(word: string): string {
  return word
    .replace(/(ch|sh|ss|x|..o)es$/, '$1')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(.[^aeiou])(?:ie|y)$/, '$1i');
}

export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns the stemmed terms of `text`. Stop words are kept when nothing else remains, since "on" begins "onion". */
export function tokenizeText(text: string): string[] {
  const words: string[] = normalizeText(text).match(/[a-z0-9]+%?/g) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).map(stemWord).flatMap((stem) => SYNONYMS.get(stem) ?? stem);
}

/** Rewrites "cheese burger" as "cheeseburger" when `vocabulary` has the joined term. */
function joinCompounds(terms: readonly string[], vocabulary: ReadonlyMap<string, number>): string[] {
  const joinedTerms: string[] = [];
  for (const term of terms) {
    const lastIndex = joinedTerms.length - 1;
    if (lastIndex >= 0 && vocabulary.has(joinedTerms[lastIndex] + term)) joinedTerms[lastIndex] += term;
    else joinedTerms.push(term);
  }
  return joinedTerms;
}

/** Rewrites "hotdog" as "hot dog" when `vocabulary` has both parts and lacks the whole. */
function splitCompound(term: string, vocabulary: ReadonlyMap<string, number>): string[] {
  if (vocabulary.has(term)) return [term];
  const splits = Array.from(term, (_, index) => [term.slice(0, index), term.slice(index)]);
  return (
    splits.find((parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH && vocabulary.has(part))) ?? [
      term,
    ]
  );
}

/** Completes "courg" to "zucchini". The index holds only the replacement, so its prefix lookup would miss. */
function completeSynonym(term: string, vocabulary: ReadonlyMap<string, number>): string[] {
  if (vocabulary.has(term) || term.length < MIN_SYNONYM_PREFIX_LENGTH) return [term];
  return [...SYNONYMS].find(([word]) => word.startsWith(term))?.[1] ?? [term];
}

function tokenizeClause(clause: string, vocabulary: ReadonlyMap<string, number>): string[] {
  return joinCompounds(tokenizeText(clause), vocabulary)
    .flatMap((term) => splitCompound(term, vocabulary))
    .flatMap((term) => completeSynonym(term, vocabulary));
}

function weighTerms(terms: readonly string[], weight: number, headNounWeight: number): QueryTerm[] {
  const headNoun = terms.filter((term) => !MODIFIERS.has(term)).pop();
  return terms.map((text) =>
    MODIFIERS.has(text)
      ? { text, weight: TERM_WEIGHTS.modifier, isModifier: true }
      : { text, weight: text === headNoun ? headNounWeight : weight, isModifier: false },
  );
}

/**
 * Drops amounts and exclusions ("no cheese") from `query` and weighs the remaining terms. In "grilled garlic shrimp
 * with lemon", "shrimp" is the head noun and "with lemon" is a side clause. `vocabulary` is keyed by known term.
 */
export function parseQuery(query: string, vocabulary: ReadonlyMap<string, number>): ParsedQuery {
  const text = normalizeText(query);
  const [mainTerms, ...sideClauses] = text
    .replace(EXCLUSION_PATTERN, '')
    .replace(AMOUNT_PATTERN, '')
    .split(SIDE_CLAUSE_PATTERN)
    .map((clause) => tokenizeClause(clause, vocabulary));
  const terms = [
    ...weighTerms(mainTerms, TERM_WEIGHTS.mainClause, TERM_WEIGHTS.headNoun),
    ...weighTerms(sideClauses.flat(), TERM_WEIGHTS.sideClause, TERM_WEIGHTS.sideClause),
  ];
  return { text, terms };
}
