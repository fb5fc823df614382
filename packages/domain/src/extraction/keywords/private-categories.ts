import { defineKeywords } from '../text/keywords';
import type { CategoryKeywords } from './category-keywords';

export const PAYSLIP: CategoryKeywords = {
  category: 'payslip',
  headings: defineKeywords(`
    *gehaltsabrechnung, *lohnabrechnung, *entgeltabrechnung, verdienstabrechnung,
    bezügeabrechnung, bezugsabrechnung, salärabrechnung, vergütungsabrechnung, monatsabrechnung,
    heuerabrechnung, bezügemitteilung, gehaltsmitteilung, besoldungsmitteilung, entgeltnachweis,
    gehaltsnachweis, verdienstnachweis, lohnnachweis, bezugsnachweis, entgeltbescheinigung,
    verdienstbescheinigung, gehaltsbescheinigung, lohnsteuerbescheinigung, *lohnzettel,
    gehaltszettel, bezugszettel, lohnausweis, lohnblatt, abrechnung der brutto,
    brutto netto abrechnung, pay slip, pay stub, pay advice, pay statement, paycheck,
    payment advice, payroll advice, payroll statement, salary slip, salary statement,
    salary advice, salary certificate, wage slip, wage statement, wage and tax statement,
    earnings statement, statement of earnings, remuneration statement, direct deposit advice,
    end of year certificate, p60, p45`),
  strongTerms: defineKeywords(`
    *brutto*, nettolohn, nettoverdienst, nettoentgelt, nettobezug, nettobezüge, nettogehalt,
    auszahlung*, lohnsteuer, kirchensteuer, solidaritätszuschlag, steuerklasse, stkl, lohnart,
    ausbildungsvergütung, lehrlingseinkommen, sv nummer, steuer id, kinderfreibetr*,
    beitragsgruppe, jahreswerte, grundgehalt, grundlohn, monatslohn, monatsgehalt,
    tabellenentgelt, *abzüge, abrechnungsmonat, abrechnungszeitraum, ahv, alv, nbu, bvg,
    quellensteuer, gross, net pay, take home, taxable pay, total pay, net salary, net wages,
    net check, basic salary, base salary, income tax, ni number, ni no, basic pay, deductions,
    tax code, paye, ytd, year to date, pay period, pay date, tax period, fica, withholding`),
  weakTerms: defineKeywords(`
    netto*, *gehalt, *lohn, *entgelt, *vergütung, *bezüge, *besoldung, *geld, überstunden,
    krankenkasse, eintritt, *zuschlag, *zulage, personalnummer, personal nr, pers nr,
    *versicherung, lst, sv, kv, rv, entgeltgruppe, überweis*, pensionskasse, employee, payroll,
    pay, paid, bonus, allowance, holiday, net, earnings, salary, wages, overtime, hours, hourly,
    tips, federal, tax, national insurance, ni, pension, social security, medicare`),
};

export const IDENTITY_DOCUMENT: CategoryKeywords = {
  category: 'id',
  headings: defineKeywords(`
    personalausweis, *reisepass, reiseausweis, identitätskarte, identitätsausweis, führerschein,
    führerausweis, aufenthaltstitel, aufenthaltserlaubnis, aufenthaltskarte,
    aufenthaltsbewilligung, aufenthaltsgestattung, niederlassungserlaubnis,
    niederlassungsbewilligung, ausländerausweis, ausweis b, ausweis c, ausweis g, ausweis l,
    grenzgängerbewilligung, fiktionsbescheinigung, arbeitserlaubnis, blaue karte,
    rot weiß rot karte, visum, *behindertenausweis, behindertenpass, feststellungsbescheid,
    iv ausweis, geburtsurkunde, geburtsschein, abstammungsurkunde, geburtenregister,
    geburtsregister, geburtseintrag, heiratsurkunde, eheurkunde, einbürgerungsurkunde,
    staatsbürgerschaftsnachweis, meldebescheinigung, meldebestätigung,
    sozialversicherungsausweis, gesundheitskarte, passport, passeport, identity card,
    identification card, national id, carte d'identite, driving licence, driver's license,
    driver license, residence permit, residence card, resident card, residence document,
    work permit, employment authorization, blue card, immigration status, disability card,
    disability id, for disabled people, for disabled persons, disability certificate,
    certificate of disability, proof of disability, aufenthaltsrecht, duldung,
    disabled person's, blue badge, birth certificate, certificate of birth,
    certification of birth, live birth, entry of birth, birth record, vital record,
    record of birth, certified copy of an entry, marriage certificate, certificate of naturali*,
    certificate of citizenship, social security card`),
  strongTerms: defineKeywords(`
    augenfarbe, künstlername, art des titels, erwerbstätigkeit gestattet,
    erwerbstätigkeit erlaubt, aufenthg, aufenthaltstitel, aufenthaltserlaubnis,
    aufenthaltsbewilligung, niederlassungserlaubnis, einreisedatum, begleitperson,
    nachteilsausgleich*, abstammung, ausländerbehörde, migrationsamt, *schwerbehindert*,
    versorgungsamt, sozialministeriumservice, standesamt*, zivilstandsamt, colour of eyes, eyes,
    type of permit, residence permit, biometric, permission to stay, public funds, sight impaired,
    disability benefit*, independence payment, leave to remain, leave to enter, settled status,
    work permitted, uscis, resident since, passport office, dvla, register office,
    registration district, vital records, vital statistics, state registrar, maiden,
    urkundsperson, registernummer, sgb ix, gleichgestellt, wertmarke, place of registration,
    date of registration, deputy registrar, superintendent registrar, true copy, true extract,
    disabled person*, companion, für versorgung, equality act, a disability`),
  weakTerms: defineKeywords(`
    bundesrepublik deutschland, republik österreich, schweizerische eidgenossenschaft,
    staatsangehörigkeit, geschlecht, vornamen, geburtsname, geburtsort, größe, *behörde, mutter,
    vater, kind, eltern, heimatort, nationalität, was born, parents, *behinderung, disabled,
    disability, citizen, nationality, sex, given names, place of birth, height, authority,
    mother*, father*, child, informant, united kingdom, united states of america, home office, 4a,
    4b, 4c, weiblich*, männlich*, male, female, impairment, landratsamt, für soziales,
    county council, city council, borough council`),
};

/** Wording that only an official record of a birth or a disability has. */
export const CONCLUSIVE_IDENTITY_TERMS = defineKeywords(`
  grad der behinderung, gdb, merkzeichen, *behindertenausweis*, degree of disability,
  geburtenregister, geburtenbuch, standesbeamt*, of births, births and deaths, births deaths,
  schwerbehinderte, schwerbehinderten menschen, schwerbehinderteneigenschaft, severely disabled,
  registered disabled, registered as disabled, disability status, permanent disability,
  your disability, is a disabled person`);
