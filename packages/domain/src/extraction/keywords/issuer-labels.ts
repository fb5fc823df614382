import { defineKeywords } from '../text/keywords';

export const ISSUER_LABELS = defineKeywords(`
  aussteller, ausgestellt von, ausgestellt durch, ausstellende stelle, *behörde,
  ermächtigte stelle, ermächtigten stelle, ausbildungsstelle, ausbildungsstätte, *bildungsträger,
  lehrgangsträger, schulungsträger, *veranstalter, organisator, *anbieter, prüfstelle,
  durchgeführt von, durchgeführt durch, issuer, issued by, issuing authority, autorite,
  ausstellende behörde, issuing body, issuing organi*, authority, awarded by, awarding body,
  certified by, certification body, examining body, provider, provided by, delivered by,
  conducted by, presented by, offered by, organised by, organized by, on behalf of, given at, 4c,
  *zertifizierungsstelle, property of, trained by, assessed by, ausgebildet durch,
  ausgebildet von, ausfertigende stelle, *einrichtung, awarding organi*, training organi*,
  certifying body, organiser, organizer, run by, hosted by, granted by, conferred by,
  verliehen von, verliehen durch, veranstaltet von, ausstellungsbehörde, prüfungsinstitut`);

/** They label the issuer when they stand alone, and are part of a name otherwise. */
export const TRAINING_CENTRE_LABELS = defineKeywords(`
  schulungszentrum, ausbildungszentrum, bildungsstätte, training centre, training center,
  examination centre`);

export const REGISTRY_LABELS = defineKeywords('standesamt, zivilstandsamt');

/** The subject of these verbs is the issuer. */
export const CERTIFYING_VERBS = defineKeywords(`
  bescheinigt, bestätigt, verleiht, erteilt, hereby, certifies, confirms, confers, awards,
  has conferred, has confirmed, is pleased, hat herrn, hat frau, erklärt, gratuliert, beurkundet,
  has awarded, congratulates, declares, recognises, recognizes, grants, presents, bescheinigen,
  bestätigen, zertifiziert`);

/** A reference introduces the employer with these verbs. */
export const DESCRIBING_VERBS = defineKeywords('ist ein, ist eine, is a, is an');

/** They introduce the issuer of a pay slip or a reference, but a third party on a certificate. */
export const EMPLOYER_LABELS = defineKeywords(`
  arbeitgeber*, dienstgeber*, firma, *betrieb, unternehmen, beschäftigt bei, mitarbeiter der,
  mitarbeiterin der, employer, employer name, company, company name, nominated by, entsandt*,
  employed by, employed at, employed with, employee of, tätig für, tätig bei, angestellt bei,
  beschäftigungsstelle, worked at, worked for, works at, works for, volunteered at, employment of,
  sponsor`);

export const THIRD_PARTY_LABELS = defineKeywords(`
  kostenträger, *versicherungsträger, auftraggeber, anerkannt*, akkreditiert*, zugelassen*,
  ermächtigt, gefördert, mitglied, *kasse, bank, bankverbindung, iban, finanzamt, amtsgericht,
  registergericht, *verlag, bestell nr, vordruck, steuerberat*, steuerkanzlei, erstellt durch,
  erstellt mit, haftend*, komplementär*, c/o, unternehmen der, tochter*, part of, subsidiary,
  customer, accrediting, previously, dienststelle, einsatzstelle, einsatzort, kunde,
  *veranstaltungsort, schulungsort, lehrgangsort, kursort, geburtsort, approved, accredited,
  regulated, recognised, recognized, endorsed, authorised by, authorized by, licensed by, funded,
  sponsored, member of, client, venue, location, held at, place of birth, tax office, pension,
  zertifiziert, *konto, vorlage, requested by, im auftrag der, auftrag von, kooperation,
  zusammenarbeit, association with, im hause, kunden, krankenversicherung, partnership with,
  student*, schüler*, kosten, obtained at, prüfungsort, prüfungszentrum, test centre, gehört zu*`);

/** A name that follows one of these words in its line is that of the holder or their employer. */
export const HOLDER_LABELS = defineKeywords(`
  teilnehmer*, geb, geboren, participant, candidate, delegate, awarded to, presented to,
  congratulations, certify that, born, certifies that, confirm that, confirms that, herr, herrn,
  frau`);

/** The subject of these verbs is the holder of a certificate. */
export const HOLDER_VERBS = defineKeywords(`
  hat am, hat an, hat vom, hat in, hat die, hat den, hat erfolgreich, wurde, nahm, besuchte,
  absolvierte, has successfully, has completed, has attended, has passed, has met, has been,
  has achieved, attended, completed, successfully, passed, who`);

export const ADDRESSEE_WORDS = defineKeywords('herr, herrn, frau, mr, mrs, ms, miss');

export const GREETINGS = defineKeywords('sehr geehrte*, guten tag, dear');

export const CLOSING_PHRASES = defineKeywords(`
  grüße*, gruß, hochachtungsvoll, sincerely, faithfully, regards`);
