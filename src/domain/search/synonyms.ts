export const NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');

/** The phonetic alphabet, with its common misspellings. Each word starts with its letter. */
export const PHONETIC_WORDS = (
  'alfa alpha bravo charlie delta echo foxtrot golf hotel india juliet juliett kilo lima mike ' +
  'november oscar papa quebec romeo sierra tango uniform victor whiskey whisky xray yankee zulu'
).split(' ');

export const STOP_WORDS = new Set(
  (
    'a about am an and any are as at be by can could did do does for from had has have he her ' +
    'here him his i if im in into is it its just me mean means my of on or our please ' +
    'say says see seeing seen shall she should show showing shows so tell than that the their ' +
    'them then there these they this to us was we were what whats when where which why will ' +
    'with would you your followed colour coloured color colored kind type hear heard saw like ' +
    'looks display displaying exhibit explain someone somebody something theres'
  ).split(' '),
);

/** Abbreviations, US spellings and everyday words, keyed by the words that they are indexed as. */
const VARIANTS_BY_CANONICAL_FORM: Record<string, string> = {
  'not under command': 'nuc',
  'restricted ability manoeuvre': 'ram riam ratm',
  'constrained draught': 'cbd',
  'traffic separation scheme': 'tss',
  'inshore traffic zone': 'itz',
  'power driven vessel': 'pdv powerboat motorboat mv speedboat',
  'fishing vessel': 'fisherman fishermen crabber',
  'broken down': 'breakdown',
  'man overboard': 'mob',
  'look out': 'lookout lookouts',
  'give way': 'giveway yield yields',
  'stern light': 'sternlight sternlights',
  'side light': 'sidelight sidelights',
  'fog whistle': 'foghorn foghorns',
  'sail vessel': 'sailboat sailboats sy sv sloop ketch schooner',
  'motor sail': 'motorsail motorsailing motorsailer',
  'coast guard': 'coastguard',
  'on board': 'onboard aboard',
  'all round': 'allround',
  'very quick': 'vq',
  'long flash': 'lfl',
  '1': 'single first 1st',
  '2': 'double twice twin 2nd',
  '3': 'triple third 3rd',
  alter: 'turn turns turning alteration alterations',
  aground: 'grounded grounding stranded beached',
  anchor: 'anchorage',
  annex: 'annexe appendix',
  apex: 'apexes apices point points pointing facing',
  ball: 'sphere spheres',
  bearing: 'brg',
  black: 'blk',
  blast: 'hoot hoots hooting toot toots honk honks honking beep beeps',
  channel: 'ch chan chnl',
  chequered: 'checkered checked checks checker chequer checkerboard',
  collision: 'collide colliding crash hit',
  colregs: 'rotr',
  cone: 'conical triangle triangles arrow arrows',
  constant: 'steady',
  contact: 'target targets',
  cpa: 'tcpa',
  crossing: 'xing',
  cylinder: 'barrel drum',
  dash: 'dah dashes',
  definition: 'define defined def meaning',
  degree: 'deg',
  diameter: 'size dimension dimensions',
  dot: 'dit',
  down: 'downward downwards inverted',
  draught: 'draft',
  east: 'eastern easterly',
  flare: 'pyro pyros pyrotechnic pyrotechnics',
  flash: 'fl blink blinks blinking',
  fog: 'foggy misty',
  frequency: 'freq',
  green: 'grn',
  grey: 'gray',
  harbour: 'harbor',
  head: 'headon',
  help: 'assistance',
  high: 'highest tall',
  isophase: 'iso',
  knot: 'kt kts kn knts nots',
  large: 'big huge',
  light: 'lite lites lt lts lamp lamps',
  long: 'prolonged',
  manoeuvre: 'maneuver maneuvers maneuvering maneuverability manoeuvrability manouver manuever',
  mark: 'buoy buoys marker markers beacon',
  metre: 'm meter meters mtr mtrs',
  mile: 'nm',
  medical: 'injured injury sick ill',
  minute: 'min mins',
  moderate: 'mod',
  morse: 'mo',
  navigation: 'nav',
  north: 'northern northerly nth',
  not: 'isnt doesnt dont cant cannot wont never',
  require:
    'need needs needed want wants must requirement requirements wanted mandatory compulsory obligatory',
  occulting: 'oc occ',
  operation: 'ops',
  over: 'above',
  pennant: 'pendant pendants',
  quick: 'q qk',
  round: 'around',
  second: 's sec secs',
  small: 'little tiny',
  south: 'southern southerly sth',
  speed: 'spd',
  stand: 'standon',
  starboard: 'stbd stb',
  steering: 'rudder',
  substitute: 'repeater sub',
  tow: 'hawser towline',
  tricolour: 'tricolor',
  under: 'less below beneath',
  up: 'upward upwards',
  vessel: 'boat boats ship ships yacht yachts vsl',
  visibility: 'vis viz',
  west: 'western westerly',
  whistle: 'horn horns siren',
  white: 'wht',
  wreck: 'shipwreck sunken',
  yellow: 'amber yel ylw',
};

export const CANONICAL_WORDS_BY_VARIANT = new Map<string, string[]>([
  ...NUMBER_WORDS.map((word, value): [string, string[]] => [word, [String(value)]]),
  ...Object.entries(VARIANTS_BY_CANONICAL_FORM).flatMap(([canonicalForm, variants]) =>
    variants.split(' ').map((variant): [string, string[]] => [variant, canonicalForm.split(' ')]),
  ),
]);
