import { defineKeywords } from '../text/keywords';

export const BIRTH_LABELS = defineKeywords(`
  geboren, geb, gebdatum, geb datum, geb dat, geb tag, geburtsdatum, geburtsdat, geburtstag,
  geburtsdaten, geburtsjahr, geburt, geburtsdatum und ort, geburtsdatum ort,
  geburtsort und datum, geburtstag und ort, born, birth, birthdate, birth date, birthday, d o b,
  date of birth, date de naissance, jahrgang, jg, year of birth, né le, née le, nascita, nato il,
  nata il, nacimiento, nascimento, geboortedatum, data urodzenia, data nașterii, datum rođenja,
  doğum tarihi`);

export const AGE_LABELS = defineKeywords('alter, lebensalter, age, aged');

/** What a label says about the date next to it. The first matching entry takes precedence. */
export const DATE_LABELS = [
  { role: 'birth', labels: BIRTH_LABELS },
  {
    role: 'expiry',
    labels: defineKeywords(`
      *gültig bis, gilt bis, gültigkeit bis, gültigkeit endet, gültigkeitsende, gültigkeitsdatum,
      ende der gültigkeit, ablauf der gültigkeit, ablauf, ablaufdatum, läuft ab, verfällt,
      verfallsdatum, erlischt, befristet bis, verlängert bis, auffrischung, auffrischung bis,
      fortbildung bis, wiederholung bis, rezertifizierung, rezertifizierung bis, fällig,
      fällig bis, nächste, nächster, nächste wiederholung, nächste untersuchung, nachuntersuchung,
      nächste prüfung, nächste unterweisung, nächste schulung, nächste fortbildung,
      nächste belehrung, nächste vorsorge, valid until, valid till, valid to, valid up to,
      valid through, valid thru, good through, current until, certified until, certified through,
      in force until, expiry, expiry date, expires, expire, expiring, expiration, expiration date,
      exp, exp date, renewal, renewal date, recertification, revalidation, due, retest,
      re evaluation, next, next examination, active through, active until, requalify, ends,
      laufzeit bis, renew, recertify, renew by, renew before, recertify by, requalify by`),
  },
  {
    role: 'validFrom',
    labels: defineKeywords(`
      gültig ab, gültig vom, gültig von, gültig seit, gilt ab, gilt vom, gültigkeitsbeginn,
      valid from, effective, effective date, effective from`),
  },
  {
    role: 'expiry',
    labels: defineKeywords(`
      gültig, gültigkeit, gültigkeitsdauer, gültigkeitszeitraum, geltungsdauer, valid, validity,
      validity period, certification period`),
  },
  {
    role: 'unrelated',
    labels: defineKeywords(`
      *eintritt*, beurkund*, ersterteilung, austritt*, *beginn, fassung, version, revision, rev,
      revised, formular, vordruck, erstausstellung, erstzertifizierung, erstmals ausgestellt,
      ihr schreiben, ihre nachricht, antrag, abrechnungszeitraum, start date, starting date,
      date started, end date, hire, hire date, hired, joined, joining, leaving, leaving date,
      commenced, admission, enrolment, enrollment, entry, registration, registration date,
      registered, filed, pay period, period ending, period end, period beginning, week ending,
      first issued, originally issued, initial certification, since, seit, admitted, enrolled,
      received, eingang, eingegangen, immatrikul*`),
  },
  {
    role: 'issue',
    labels: defineKeywords(`
      ausgestellt, ausgest, ausstellung, ausstellungsdatum, ausstelldatum, ausstellungstag,
      ausst datum, ausgabedatum, ausgabetag, der ausgabe, ausgegeben, ausgefertigt, ausfertigung,
      erteilt, erteilungsdatum, erstellt, erstelldatum, erstellungsdatum, abrechnungsdatum,
      zertifikatsdatum, zeugnisdatum, bescheiddatum, belegdatum, rechnungsdatum, briefdatum,
      issue, issued, issue date, issued date, issuing date, issuance, iss, date of certificate,
      certificate date, report date, statement date, advice date, generated, created, erzeugt,
      given, produced, prepared, abgerechnet, urkundendatum, bescheinigungsdatum`),
  },
  {
    role: 'completion',
    labels: defineKeywords(`
      *prüfung, prüfungsdatum, prüfungstag, prüfdatum, geprüft, bestanden, abgeschlossen,
      absolviert, abschlussdatum, verliehen, teilgenommen, teilnahme, *kurs, kursdatum, kursdaten,
      kurstag, *lehrgang, lehrgangsdatum, *schulung, schulungsdatum, seminar, seminardatum,
      *unterweisung, *belehrung, *untersuchung, untersuchungsdatum, veranstaltungsdatum, *termin,
      *zeitraum, *dauer, completed, completion, completion date, passed, achieved, attended,
      earned, awarded, award, award date, conferred, granted, graduated, graduation,
      graduation date, certified, certification, certification date, qualified, assessed,
      assessment, assessment date, exam, exam date, examination, examination date, test,
      test date, tested, course, course date, course dates, training, training date,
      training dates, held, datum der, datum des, date of, trained, unterwiesen, geschult,
      kursende, lehrgangsende`),
  },
  {
    role: 'dateField',
    labels: defineKeywords(`
      datum, tagesdatum, druckdatum, gedruckt, zahltag, auszahlungsdatum, date, dated, signed,
      printed, paid, pay day, last updated, überwiesen, ausgezahlt`),
  },
] as const;

export type LabelRole = (typeof DATE_LABELS)[number]['role'];

/** Words that can stand between a label and its date. */
export const FILLER_WORDS = defineKeywords(`
  am, den, dem, zum, ende, einschließlich, einschl, spätestens, ist, on, the, this, is, end of,
  at the end of, and including, tt mm jjjj, dd mm yyyy, mm dd yyyy, yyyy mm dd, montag, dienstag,
  mittwoch, donnerstag, freitag, samstag, sonntag, monday, tuesday, wednesday, thursday, friday,
  saturday, sunday`);

export const RANGE_END_WORDS = defineKeywords('bis, to, until, till, through, thru');
export const DEADLINE_WORDS = defineKeywords(`
  bis, vor, until, till, through, by, before, later than`);

/** Words that make a nearby date or period the end of the document's validity. */
export const VALIDITY_WORDS = defineKeywords(`
  *gültig*, gilt, geltungsdauer, befristet, läuft, verfällt, erlischt, auffrisch*, aufzufrischen,
  erneuer*, nächste, wiederholen, valid, validity, expires, expire, renew*, refresher, revalidat*,
  recertif*, requalif*, in effect, in force, current, laufzeit, aktualisier*, good for, lapse*,
  retrain*, fällig`);

export const POINT_IN_TIME_WORDS = defineKeywords('am, im, den, on, in, the, this');

export const PREPOSITIONS = defineKeywords(`
  vom, bis, zum, seit, dem, ab, from, to, until, since, of, and`);

export const EXPIRY_VERBS = defineKeywords(`
  läuft, verliert, erlischt, verfällt, lapse, lapses, ceases`);

export const ATTESTATION_WORDS = defineKeywords(`
  ausgestellt, ausgefertigt, erstellt, given, witness, dated, sealed, issued, beglaubigt,
  unterzeichnet, certified, signed`);

/** An unlabelled date in a line with one of these words is about the form or the organisation. */
export const IMPRINT_WORDS = defineKeywords(`
  vordruck, formular, formblatt, auflage, version, rev, gegründet, form, doc, edition, founded,
  established, charter, anerkennung, akkreditierung, ermächtigung, accreditation`);
