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
