import { defineKeywords } from '../text/keywords';
import type { CategoryKeywords } from './category-keywords';
import { IDENTITY_DOCUMENT } from './identity-documents';
import { PAYSLIP } from './payslips';

const CV: CategoryKeywords = {
  category: 'cv',
  headings: defineKeywords('*lebenslauf, kurzprofil, curriculum vitae, cv, resume'),
  strongTerms: defineKeywords(`
    berufserfahrung, berufliche erfahrung*, berufspraxis, praktische erfahrung*, berufstätigkeit,
    grundkenntnisse, verhandlungssicher, *werdegang, berufliche stationen, schulbildung,
    bildungsweg, persönliche daten, persönliche angaben, sprachkenntnisse, muttersprache, hobbys,
    hobbies, work experience, professional experience, employment history, work history,
    career history, career summary, professional summary, personal profile, angaben zur person,
    about me, über mich, personal statement, personal information, personal skills, mother tongue,
    education and training, key skills, references available, available on request, referees`),
  weakTerms: defineKeywords(`
    ausbildung, weiterbildung*, studium, *kenntnisse, sprachen, interessen, familienstand,
    verheiratet, ledig, profil, kontakt, heute, experience, education, skills, languages,
    interests, profile, summary, objective, certifications, qualifications, references, present,
    praktika, erfahrung, bildung, führerschein, edv, on request, driving licence, achievements`),
};

const REFERENCE: CategoryKeywords = {
  category: 'reference',
  headings: defineKeywords(`
    arbeitszeugnis, zwischenzeugnis, dienstzeugnis, praktikumszeugnis, praktikantenzeugnis,
    ausbildungszeugnis, lehrzeugnis, endzeugnis, schlusszeugnis, arbeitsbescheinigung,
    arbeitsbestätigung, arbeitgeberbescheinigung, arbeitgeberbestätigung, beschäftigungsnachweis,
    beschäftigungsbescheinigung, beschäftigungsbestätigung, tätigkeitsnachweis,
    tätigkeitsbescheinigung, dienstzeitbescheinigung, dienstzeitbestätigung,
    praktikumsbescheinigung, praktikumsbestätigung, empfehlung*, referenz, referenzschreiben,
    *beurteilung, reference, recommendation, testimonial, to whom it may concern,
    certificate of employment, employment certificate, certificate of service,
    confirmation of employment, proof of employment, employment confirmation,
    employment verification, verification of employment, experience letter, statement of service,
    internship certificate, service certificate, work certificate, experience certificate,
    letter of employment, employment letter, statement of employment,
    bescheinigung des arbeitgebers`),
  strongTerms: defineKeywords(`
    zufriedenheit, vorgesetzte*, eigenen wunsch, in unserem unternehmen, in unserem haus*,
    in unserem betrieb, in unser, bei uns, bei mir, aufgabengebiet, aufgabenbereich, arbeitsweise,
    seine leistungen, ihre leistungen, sein verhalten, ihr verhalten, in jeder hinsicht,
    arbeitsverhältnis endet, wir bedauern, alles gute, verlässt uns, lebensweg, berufsweg,
    für die zukunft, berufliche zukunft, weiterhin viel erfolg, unseres teams, ungekündigt*,
    ausscheiden, scheidet, einsatzbereitschaft, eigeninitiative, auffassungsgabe, einwandfrei,
    soziales jahr, *freiwilligendienst*, empfehle, recommend, was employed, been employed,
    is employed, worked, been working, our company, our team, was our, i found, my supervision,
    hesitation, reservation, his duties, her duties, an asset, i supervised, i taught, i managed,
    rehire, commend, reported to me, endorsement, in support of, with us, leaves us, own request,
    every success, future endeavo*, his conduct, her conduct, have known, in the employment,
    volunteered, für uns, empfehlen ihn, empfehlen sie, *arbeitsverhältnis*,
    *beschäftigungsverhältnis*, *dienstverhältnis*, anstellungsverhältnis*, ehrenamtlich*,
    *arbeitszeit beträgt, danken ihm, danken ihr, unseren diensten, for us, on our payroll,
    annual salary, joined us, left us, re employ, hire him, hire her, ist seit, des arbeitgebers,
    personalabteilung, in meinem betrieb, seinen leistungen, ihren leistungen, held the post,
    held the position, has served, served as`),
  weakTerms: defineKeywords(`
    stets, jederzeit, tätig, beschäftigt, angestellt, aufgaben, *praktikum*, verhalten, kollegen,
    zuverlässig*, pünktlich*, wir danken, wünsche*, eingesetzt, *mitarbeit, zusammenarbeit,
    engagement, engagiert*, freundlich, hilfsbereit, gewissenhaft*, sorgfältig*, selbstständig*,
    zufrieden, geschätzt, beliebt, erledigte, arbeitete, outstanding, excellent, honest, punctual,
    hard working, diligent, full time, part time, internship, employment, employee, colleague*,
    reliable, responsibilities, responsible for, joined, position, role, wish, gearbeitet,
    unterstützt*, permanent, staff, leitete, führte, übernahm, betreute, verfügt*, umsichtig,
    ehrlich, vollzeit, teilzeit, *tätigkeit, always, dependable, employed, job title, leaving`),
  neutralTerms: defineKeywords(`
    wir, unser*, er, ihm, ihn, seine*, war, zur vorlage, he, she, his, her, him, sincerely,
    faithfully, sir or madam, our records`),
};

const OTHER: CategoryKeywords = {
  category: 'other',
  headings: defineKeywords(`
    *vertrag, *vereinbarung, kündigung*, abmahnung, einladung, bewerbung, anschreiben, absage,
    angebot, rechnung, quittung, mahnung, kontoauszug, anmeldung, anmeldebestätigung,
    buchungsbestätigung, terminbestätigung, eingangsbestätigung, immatrikulationsbescheinigung,
    mitgliedsbescheinigung, arbeitsunfähigkeitsbescheinigung, führungszeugnis, *bescheid, merkblatt,
    *programm, stellenangebot, stellenanzeige, protokoll, contract, agreement, invitation,
    application for, cover letter, offer of employment, job offer, offer letter, resignation,
    termination, invoice, receipt, quotation, bank statement, booking confirmation,
    joining instructions, *kostenabrechnung, dienstplan, schichtplan, urlaubsantrag, checkliste,
    packliste, lieferschein, rota, checklist, agenda, reminder, minutes of, studienbescheinigung,
    vertragsangebot, main terms, terms of employment, employment particulars`),
  strongTerms: defineKeywords(`
    rechnungsnummer, rechnungs nr, rechnungsbetrag, rechnungsdatum, mwst, umsatzsteuer, zahlbar,
    probezeit, kündigungsfrist*, vertragsparteien, ihre bewerbung, bewerbe, vorstellungsgespräch*,
    ihre anmeldung, anmelden, anmeldeschluss, book now, invoice number, invoice no, invoice date,
    amount due, total due, subtotal, notice period, probationary, your application, to apply for,
    interview, to offer you, your first day, invite you, we regret, laden sie, bringen sie,
    reserviert, kündige, kündigen, your booking, please bring, your place, bitte überweisen,
    mieter*, tenant, ihr vertrag, ihre bestellung, ihr termin, your order, your appointment,
    your account, gehaltsvorstellung*, salary expectation*, vacancy, die stelle als,
    gleichwertig*`),
  weakTerms: defineKeywords('*urlaub*, vat, bring'),
  neutralTerms: defineKeywords(`
    sehr geehrte*, guten tag, hallo, bitte, ihnen, hiermit, freundliche*, grüße*, dear, you, your,
    please, regards, yours, wir bitten, erhalten sie`),
};

const CERTIFICATE: CategoryKeywords = {
  category: 'certificate',
  headings: defineKeywords(`
    *zertifikat, *urkunde, *bescheinigung, *bestätigung, *nachweis, *zeugnis, *ausweis, *schein,
    *diplom, *pass, *abzeichen, gesellenbrief, meisterbrief, facharbeiterbrief, lehrbrief, brevet,
    notenspiegel, leistungsübersicht, certificate, certification, diploma, licence, license, card,
    transcript, award, statement of attainment, bachelor of, master of, doctor of,
    statement of results, statement of completion, statement of participation, record of training,
    training record, record of achievement, school report, year report, report card, test report,
    *unterweisung, *belehrung, certified`),
  strongTerms: defineKeywords(`
    teilgenommen, bestanden*, erfolgreich absolviert, erfolgreich abgeschlossen,
    erfolgreichen abschluss, unterrichtseinheiten, prüfungskommission, verleiht, verliehen,
    akademischen grad, gesamtnote, durchschnittsnote, unterwiesen, successfully completed,
    has completed, completed the, completed our, completed a, has passed, has attended,
    has achieved, awarded, conferred, presented to, be it known, licensed to, was elected, gpa,
    ects, degree of, admitted to the degree, with honours, online course, head teacher, ausgebildet,
    belehrt, unterrichtsstunden, schuljahr, schulabschluss, participated, successfully attended,
    *prüfungsausschuss*, bachelorarbeit, masterarbeit, mit erfolg, successfully completing,
    in recognition of, berufsbezeichnung, staatlich geprüft*, is hereby, klassenlehrer*,
    jahreszeugnis, *hochschulreife, hochschulabschluss, approbation*, berufserlaubnis,
    qualifizierung, ehrenurkunde, to practise, to practice, good standing, cpd, arbeitsmedizin*,
    unterrichtung`),
  weakTerms: defineKeywords(`
    *lehrgang*, *ausbildung, *fortbildung, weiterbildung, *unterweisung, besucht, absolviert,
    punkte, note, befriedigend, dguv, qualification, assessed, assessment, exam, passed, attended,
    competent, candidate, results, awareness, *prüfung*, *schulung*, seminar*, *kurs, teilnahme,
    teilnehmer*, ausbilder*, schulleit*, *zertifikat, befähigung, inhalte, theorie, completed,
    learner, bachelor, diploma, chancellor, course, training, instructor, trainer, assessor,
    examination, grade, licence, license, earned, requirements, halbjahr, klasse, mathematik,
    ausreichend, mathematics, pupil, merit, distinction, abgelegt, completing, modul, module,
    *workshop, kolloquium, *akademie, *kammer, tutor, theory, unterweisende*, academy, credential,
    trained, semester, principal, *zeugnis, operator, bediener*, themen, topics, webinar,
    studiengang`),
  neutralTerms: defineKeywords(`
    *bescheinig*, gültig bis, berechtigt, certificate, certify, certifies, certified, certification,
    granted, valid until, expiry, expires, expiration`),
};

/** A heading belongs to the first entry that matches it, and the first entry wins a tie. */
export const CATEGORY_KEYWORDS = [PAYSLIP, IDENTITY_DOCUMENT, CV, REFERENCE, OTHER, CERTIFICATE];
