/** Folded German and English names, January first. `mirz` and `merz` are OCR errors for `März`. */
export const MONTH_NAMES = [
  ['januar', 'january', 'janner', 'jaenner', 'jan'],
  ['februar', 'february', 'feber', 'febr', 'feb'],
  ['marz', 'maerz', 'mirz', 'merz', 'march', 'mrz', 'mar'],
  ['april', 'apr'],
  ['mai', 'may'],
  ['juni', 'june', 'jun'],
  ['juli', 'july', 'jul'],
  ['august', 'aug'],
  ['september', 'sept', 'sep'],
  ['oktober', 'october', 'okt', 'oct'],
  ['november', 'nov'],
  ['dezember', 'december', 'dez', 'dec'],
];

/** The index of a word is its value minus one. */
export const ENGLISH_ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
  twentieth twenty-first twenty-second twenty-third twenty-fourth twenty-fifth twenty-sixth
  twenty-seventh twenty-eighth twenty-ninth thirtieth thirty-first`.split(/\s+/);

/** The index of a word is its value minus one. */
export const ENGLISH_CARDINALS = `one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty twenty-one twenty-two
  twenty-three twenty-four twenty-five twenty-six twenty-seven twenty-eight twenty-nine thirty
  thirty-one thirty-two thirty-three thirty-four thirty-five thirty-six`.split(/\s+/);

/** Folded. The index of a word is its value minus one. */
export const GERMAN_CARDINALS =
  'ein zwei drei vier funf sechs sieben acht neun zehn elf zwolf'.split(' ');
