import type { DocumentCategory } from '../../documents/document';
import { defineKeywords, type Keywords } from '../text/keywords';

export interface CategoryKeywords {
  category: DocumentCategory;
  /** What such a document calls itself. They count in headings only. */
  headings: Keywords;
  /** Wording that is rare in other categories. */
  strongTerms: Keywords;
  /** Wording that is typical, but also occurs in other categories. */
  weakTerms: Keywords;
}

const PAYSLIP: CategoryKeywords = {
  category: 'payslip',
  headings: defineKeywords(`
    *gehaltsabrechnung, *lohnabrechnung, *entgeltabrechnung, verdienstabrechnung, bezügeabrechnung,
    bezugsabrechnung, salärabrechnung, vergütungsabrechnung, monatsabrechnung, heuerabrechnung,
    bezügemitteilung, gehaltsmitteilung, besoldungsmitteilung, entgeltnachweis, gehaltsnachweis,
    verdienstnachweis, lohnnachweis, bezugsnachweis, entgeltbescheinigung, verdienstbescheinigung,
    gehaltsbescheinigung, lohnsteuerbescheinigung, *lohnzettel, gehaltszettel, bezugszettel,
    lohnausweis, lohnblatt, abrechnung der brutto, brutto netto abrechnung, pay slip, pay stub,
    pay advice, pay statement, paycheck, payment advice, payroll advice, payroll statement,
    salary slip, salary statement, salary advice, salary certificate, wage slip, wage statement,
    wage and tax statement, earnings statement, statement of earnings, remuneration statement,
    direct deposit advice, end of year certificate, p60, p45`),
  strongTerms: defineKeywords(`
    *brutto*, nettolohn, nettoverdienst, nettoentgelt, nettobezug, nettobezüge, nettogehalt,
    auszahlung*, lohnsteuer, kirchensteuer, solidaritätszuschlag, steuerklasse, stkl, lohnart,
    ausbildungsvergütung, lehrlingseinkommen, sv nummer, steuer id, kinderfreibetr*, beitragsgruppe, jahreswerte, grundgehalt, grundlohn, monatslohn, monatsgehalt, tabellenentgelt, *abzüge, abrechnungsmonat,
    abrechnungszeitraum, ahv, alv, nbu, bvg, quellensteuer, gross, net pay, take home, taxable pay, total pay, net salary, net wages, net check, basic salary, base salary, income tax, ni number, ni no, basic pay,
    deductions, tax code, paye, ytd, year to date, pay period, pay date, tax period, fica,
    withholding`),
  weakTerms: defineKeywords(`
    netto*, *gehalt, *lohn, *entgelt, *vergütung, *bezüge, *besoldung, *geld, überstunden, krankenkasse, eintritt, *zuschlag, *zulage, personalnummer, personal nr, pers nr,
    *versicherung, lst, sv, kv, rv, entgeltgruppe, überweis*, pensionskasse, employee, payroll, pay, paid, bonus, allowance, holiday, net, earnings,
    salary, wages, overtime, hours, hourly, tips, federal, tax, national insurance, ni, pension, social security, medicare`),
};

const IDENTITY_DOCUMENT: CategoryKeywords = {
  category: 'id',
  headings: defineKeywords(`
    personalausweis, *reisepass, reiseausweis, identitätskarte, identitätsausweis, führerschein,
    führerausweis, aufenthaltstitel, aufenthaltserlaubnis, aufenthaltskarte, aufenthaltsbewilligung,
    aufenthaltsgestattung, niederlassungserlaubnis, niederlassungsbewilligung, ausländerausweis,
    fiktionsbescheinigung, arbeitserlaubnis, blaue karte, rot weiß rot karte, visum,
    *behindertenausweis, behindertenpass, feststellungsbescheid, iv ausweis, geburtsurkunde,
    geburtsschein, abstammungsurkunde, geburtenregister, geburtsregister, geburtseintrag,
    heiratsurkunde, eheurkunde, einbürgerungsurkunde, staatsbürgerschaftsnachweis,
    meldebescheinigung, meldebestätigung, sozialversicherungsausweis, gesundheitskarte,
    passport, passeport, identity card, identification card, national id, carte d'identite,
    driving licence, driver's license, driver license, residence permit, residence card,
    resident card, residence document, work permit, employment authorization, blue card,
    immigration status, disability card, disability id, for disabled people, for disabled persons, disability certificate, certificate of disability, aufenthaltsrecht, duldung, disabled person's, blue badge,
    birth certificate, certificate of birth, certification of birth, live birth, entry of birth,
    birth record, vital record, record of birth, certified copy of an entry, marriage certificate,
    certificate of naturali*, certificate of citizenship, social security card`),
  strongTerms: defineKeywords(`
    augenfarbe, künstlername, art des titels, erwerbstätigkeit gestattet, erwerbstätigkeit erlaubt,
    aufenthg, aufenthaltstitel, aufenthaltserlaubnis, aufenthaltsbewilligung, niederlassungserlaubnis, begleitperson, nachteilsausgleich*, abstammung, geburtenbuch, ausländerbehörde, migrationsamt, grad der behinderung, gdb, merkzeichen,
    *schwerbehindert*, versorgungsamt, sozialministeriumservice, standesamt*, standesbeamt*,
    zivilstandsamt, geburtenregister, colour of eyes, eyes, type of permit, residence permit, biometric, permission to stay, public funds, sight impaired, registered disabled, degree of disability, leave to remain,
    leave to enter, settled status, work permitted, uscis, resident since, passport office, dvla,
    severely disabled, register office, registrar of births, births and deaths,
    registration district, vital records, vital statistics, state registrar, maiden`),
  weakTerms: defineKeywords(`
    bundesrepublik deutschland, republik österreich, schweizerische eidgenossenschaft,
    staatsangehörigkeit, geschlecht, vornamen, geburtsname, geburtsort, größe, *behörde, mutter,
    vater, kind, eltern, heimatort, *behinderung, disabled, disability, citizen, nationality, sex, given names, place of birth, height, authority, mother*, father*,
    child, informant, united kingdom, united states of america, home office, 4a, 4b, 4c`),
};

const CV: CategoryKeywords = {
  category: 'cv',
  headings: defineKeywords('*lebenslauf, kurzprofil, curriculum vitae, cv, resume'),
  strongTerms: defineKeywords(`
    berufserfahrung, berufliche erfahrung*, berufspraxis, praktische erfahrung*, berufstätigkeit, grundkenntnisse, verhandlungssicher, *werdegang, berufliche stationen,
    schulbildung, bildungsweg, persönliche daten, persönliche angaben, sprachkenntnisse,
    muttersprache, hobbys, hobbies, work experience, professional experience, employment history,
    work history, career history, career summary, professional summary, personal profile,
    angaben zur person, about me, über mich, personal statement, personal information, personal skills, mother tongue, education and training, key skills, references available, available on request`),
  weakTerms: defineKeywords(`
    ausbildung, weiterbildung*, studium, *kenntnisse, sprachen, interessen, familienstand, verheiratet, ledig, profil,
    kontakt, heute, experience, education, skills, languages, interests, profile, summary, objective,
    certifications, qualifications, references, present`),
};

const REFERENCE: CategoryKeywords = {
  category: 'reference',
  headings: defineKeywords(`
    arbeitszeugnis, zwischenzeugnis, dienstzeugnis, praktikumszeugnis, praktikantenzeugnis,
    ausbildungszeugnis, lehrzeugnis, endzeugnis, schlusszeugnis, arbeitsbescheinigung,
    arbeitsbestätigung, arbeitgeberbescheinigung, arbeitgeberbestätigung, beschäftigungsnachweis,
    beschäftigungsbescheinigung, beschäftigungsbestätigung, tätigkeitsnachweis,
    tätigkeitsbescheinigung, dienstzeitbescheinigung, dienstzeitbestätigung, praktikumsbescheinigung,
    praktikumsbestätigung, empfehlung*, referenz, referenzschreiben, *beurteilung, reference,
    recommendation, testimonial, to whom it may concern, certificate of employment,
    employment certificate, certificate of service, confirmation of employment, proof of employment,
    employment confirmation, employment verification, verification of employment, experience letter,
    statement of service, internship certificate`),
  strongTerms: defineKeywords(`
    zufriedenheit, vorgesetzte*, eigenen wunsch, in unserem unternehmen, in unserem haus*,
    in unserem betrieb, in unser, bei uns, bei mir, aufgabengebiet, aufgabenbereich, arbeitsweise,
    seine leistungen, ihre leistungen, sein verhalten, ihr verhalten, in jeder hinsicht, arbeitsverhältnis endet, wir bedauern, alles gute, verlässt uns, lebensweg, berufsweg, für die zukunft, berufliche zukunft, weiterhin viel erfolg, unseres teams, ungekündigt*, ausscheiden, scheidet, einsatzbereitschaft, eigeninitiative, auffassungsgabe, einwandfrei, soziales jahr, *freiwilligendienst*, empfehle, recommend, was employed,
    been employed, is employed, worked, been working, our company, our team, was our, i found, my supervision, hesitation, reservation, his duties,
    her duties, an asset, i supervised, i taught, i managed, rehire, commend, reported to me, endorsement, in support of, with us, leaves us, own request, every success, future endeavo*, his conduct, her conduct, have known`),
  weakTerms: defineKeywords(`
    stets, jederzeit, tätig, beschäftigt, angestellt, aufgaben, *arbeitsverhältnis*,
    dienstverhältnis*, *praktikum*, verhalten, kollegen, zuverlässig*, pünktlich*, wir danken,
    wünsche*, wir, unser*, er, ihm, ihn, seine*, war, eingesetzt, *mitarbeit, zusammenarbeit, engagement, engagiert*, freundlich, hilfsbereit, gewissenhaft*, sorgfältig*, selbstständig*, zufrieden, geschätzt, beliebt, erledigte, arbeitete, he, she, his, her, him, outstanding, excellent, honest, punctual, hard working, diligent, full time, part time, internship, employment, employee, colleague*, reliable, responsibilities, responsible for, joined,
    position, role, wish, sincerely, faithfully`),
};

const OTHER: CategoryKeywords = {
  category: 'other',
  headings: defineKeywords(`
    *vertrag, *vereinbarung, kündigung*, abmahnung, einladung, bewerbung, anschreiben, absage,
    angebot, rechnung, quittung, mahnung, kontoauszug, anmeldung, anmeldebestätigung,
    buchungsbestätigung, terminbestätigung, eingangsbestätigung, immatrikulationsbescheinigung,
    mitgliedsbescheinigung, arbeitsunfähigkeitsbescheinigung, führungszeugnis, *bescheid,
    renteninformation, merkblatt, *programm, stellenangebot, stellenanzeige, protokoll, contract, agreement, invitation, application for,
    cover letter, offer of employment, job offer, offer letter, resignation, termination, invoice,
    receipt, quotation, bank statement, booking confirmation, joining instructions`),
  strongTerms: defineKeywords(`
    rechnungsnummer, rechnungs nr, rechnungsbetrag, rechnungsdatum, mwst, umsatzsteuer, zahlbar,
    probezeit, kündigungsfrist*, vertragsparteien, ihre bewerbung, bewerbe, vorstellungsgespräch*,
    ihre anmeldung, anmelden, anmeldeschluss, book now, wir bitten, invoice number, invoice no, invoice date, amount due, total due, subtotal,
    notice period, probationary, your application, to apply for, interview, to offer you, your first day, invite you, we regret, laden sie, bringen sie, reserviert, erhalten sie, kündige, kündigen,
    your booking`),
  weakTerms: defineKeywords(
    'sehr geehrte*, guten tag, bitte, ihnen, *urlaub*, you, your, freundliche*, hiermit, dear, please, regards, yours, vat, bring',
  ),
};

const CERTIFICATE: CategoryKeywords = {
  category: 'certificate',
  headings: defineKeywords(`
    *zertifikat, *urkunde, *bescheinigung, *bestätigung, *nachweis, *zeugnis, *ausweis, *schein,
    *diplom, *pass, *abzeichen, gesellenbrief, meisterbrief, facharbeiterbrief, lehrbrief, brevet,
    notenspiegel, leistungsübersicht, certificate, certification, diploma, licence, license, card,
    transcript, award, statement of attainment, bachelor of, master of, doctor of, statement of results, statement of completion, statement of participation, record of training,
    training record, record of achievement, school report, year report, report card`),
  strongTerms: defineKeywords(`
    teilgenommen, bestanden*, erfolgreich absolviert, erfolgreich abgeschlossen,
    erfolgreichen abschluss, unterrichtseinheiten, prüfungsausschuss*, prüfungskommission, verleiht,
    verliehen, akademischen grad, gesamtnote, durchschnittsnote, unterwiesen, successfully completed,
    has completed, has passed, has attended, has achieved, awarded, conferred, presented to,
    be it known, licensed to, was elected, gpa, ects, degree of, admitted to the degree, with honours, online course, head teacher, ausgebildet, belehrt, unterrichtsstunden, schuljahr, schulabschluss, participated, successfully attended`),
  weakTerms: defineKeywords(`
    *lehrgang*, *ausbildung, *fortbildung, weiterbildung, *unterweisung, besucht, absolviert, punkte, note, befriedigend, dguv, qualification, assessed, assessment, exam, passed, attended, competent, candidate, results, *prüfung*, *schulung*, seminar*, *kurs, teilnahme, teilnehmer*, gültig bis,
    ausbilder*, schulleit*, *bescheinig*, *zertifikat, befähigung, berechtigt, inhalte, theorie, certificate, certify, certifies, completed, learner, bachelor, diploma, chancellor, course, training, instructor, trainer, assessor,
    examination, grade, valid until, expiry, expires, expiration, licence, license`),
};

/** A heading belongs to the first entry that matches it, and the first entry wins a tie. */
export const CATEGORY_KEYWORDS = [PAYSLIP, IDENTITY_DOCUMENT, CV, REFERENCE, OTHER, CERTIFICATE];

/** Words that show that a line mentions a document instead of naming its own. */
export const MENTION_WORDS = defineKeywords(`
  nur, verbindung, mit, durch, per, oder, vorlage, vorgelegt, ausgewiesen, geprüft, identität, kopie,
  anlage*, klasse, bitte, diese*, ist, wird, hat, only, with, by, or, checked, verified, enclosed,
  full, clean, please, this, is, has, your, our, safety passport, training passport`);

/** After a heading keyword, these words make it the label of a number. */
export const NUMBER_LABELS = defineKeywords('nr, nummer, no, number, id, code, date, holder');

/** Headings that do not say what the document certifies. */
export const GENERIC_HEADING_WORDS = defineKeywords(`
  zertifikat, urkunde, bescheinigung, bestätigung, nachweis, zeugnis, teilnahmebescheinigung,
  teilnahmebestätigung, teilnahmezertifikat, kursbestätigung, schulungsnachweis,
  qualifikationsnachweis, befähigungsnachweis, certificate, of, attendance, completion, training,
  achievement, participation, competence`);
