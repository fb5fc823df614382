import { defineKeywords } from '../text/keywords';

/** Words that show that a line mentions a document instead of naming its own. */
export const MENTION_WORDS = defineKeywords(`
  nur, verbindung, mit, durch, per, oder, vorlage, vorgelegt, ausgewiesen, geprüft, identität,
  legitimation, kopie, anlage*, klasse, bitte, diese*, ist, wird, hat, only, with, by, or,
  checked, verified, enclosed, full, clean, please, this, is, has, your, our`);

/** After a heading keyword, these words make it the label of a number. */
export const NUMBER_LABELS = defineKeywords('nr, nummer, no, number, id, code, date, holder');

/** Headings that do not say what the document certifies. */
export const GENERIC_HEADING_WORDS = defineKeywords(`
  zertifikat, urkunde, bescheinigung, bestätigung, nachweis, zeugnis, teilnahmebescheinigung,
  teilnahmebestätigung, teilnahmezertifikat, kursbestätigung, schulungsnachweis,
  qualifikationsnachweis, befähigungsnachweis, certificate, of, attendance, completion,
  training, achievement, participation, competence`);

/** The heading keywords of public categories that private documents use as often. */
export const NEUTRAL_HEADINGS = defineKeywords(`
  bescheinigung, bestätigung, urkunde, nachweis, ausweis, schein, pass, bescheid, certificate,
  certification, certified, card, to whom it may concern, mitgliedsbescheinigung`);

/** At a line break, these words join a heading and the line below it. */
export const HEADING_CONNECTORS = defineKeywords('über, für, zum, zur, of, in, for');

/** In a heading, these words and `GENDER_WORDS` start the holder's salutation or birth date. */
export const HOLDER_DETAIL_WORDS = defineKeywords('geb, geboren, born, d o b, hr., fr., ms., miss');

/** Labels of the field in which a certificate records how its holder was identified. */
export const ID_CHECK_LABELS = defineKeywords(`
  legitimation, identität, identitätsnachweis, ausweisart, ausweisdokument, ausgewiesen,
  identification, identity, id`);

/** Beside "Führerschein" or "passport", these words show a training record. */
export const TRAINING_CARD_WORDS = defineKeywords(`
  *stapler*, flurförder*, *kran, *krane, *bühne*, *maschine*, computer*, safety, training, skills`);

/** Headings that no private document has, so that private wording below them is their subject. */
export const DECISIVE_HEADINGS = defineKeywords(`
  *zertifikat, teilnahme*, schulungs*, fortbildungs*, weiterbildungs*, kursbe*, prüfungszeugnis,
  abschlusszeugnis, arbeitszeugnis, dienstzeugnis, zwischenzeugnis, ausbildungszeugnis,
  praktikumszeugnis, *lebenslauf, of attendance, of completion, of participation, of achievement,
  of proficiency, of competence, of training, training certificate, curriculum vitae, *vertrag,
  employment contract, contract of employment, employment agreement, offer of employment, job offer,
  offer letter`);
