import { defineKeywords } from '../text/keywords';

/** The German greetings are included because their endings show the gender too. */
export const GENDER_WORDS = defineKeywords(`
  herr, herrn, herm, frau, fräulein, frl, herr frau, frau herr, frau herrn, herrn frau,
  geehrter herr, geehrte frau, lieber herr, liebe frau, werter herr, werte frau, männlich,
  männlichen, weiblich, weiblichen, männl, weibl, mr, mrs, mx, male, female, non binary, hrn,
  madame, monsieur, mme, señor, señora, signora, sohn des, sohn der, tochter des, son of,
  daughter of`);

export const GENDER_LABELS = defineKeywords('geschlecht, geschl, anrede, gender, sex, sexe');

/** Before these words, `MS` is no salutation. */
export const MICROSOFT_PRODUCTS = defineKeywords(`
  office, word, excel, power point, power bi, outlook, project, teams, access, windows, sql,
  dynamics`);
