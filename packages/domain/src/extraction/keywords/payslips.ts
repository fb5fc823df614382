import { defineKeywords } from '../text/keywords';
import type { CategoryKeywords } from './category-keywords';

/**
 * Pay slips and other records of income: wage tax statements, social insurance notices and tax
 * assessments. Each table lists German, then English, then other languages.
 */
export const PAYSLIP: CategoryKeywords = {
  category: 'payslip',
  headings: defineKeywords(`
    *gehaltsabrechnung, *lohnabrechnung, *entgeltabrechnung, verdienstabrechnung,
    bezügeabrechnung, bezugsabrechnung, salärabrechnung, vergütungsabrechnung, monatsabrechnung,
    heuerabrechnung, bezügemitteilung, gehaltsmitteilung, besoldungsmitteilung, entgeltnachweis,
    gehaltsnachweis, verdienstnachweis, lohnnachweis, bezugsnachweis, einkommensnachweis,
    entgeltbescheinigung, verdienstbescheinigung, gehaltsbescheinigung, einkommensbescheinigung,
    lohnsteuerbescheinigung, lohnsteuerkarte, gehaltsbestätigung, lohnbestätigung,
    entgeltbestätigung, *lohnzettel, gehaltszettel, bezugszettel, lohnausweis, lohnblatt,
    *lohnkonto, vorsorgeausweis, abrechnung der brutto, brutto netto abrechnung,
    meldebescheinigung zur sozialversicherung, meldung zur sozialversicherung,
    meldebescheinigung für den arbeitnehmer, versicherungsverlauf, versicherungsdatenauszug,
    anmeldung für den dienstnehmer, *steuerbescheid, renteninformation, rentenbescheid,

    pay slip, pay stub, pay advice, pay statement, paycheck, payment advice, payment summary,
    payroll advice, payroll statement, salary slip, salary statement, salary advice,
    salary certificate, wage slip, wage statement, wage and tax statement, earnings statement,
    income statement, statement of earnings, remuneration statement, statement of remuneration,
    direct deposit advice, end of year certificate, p60, p45, p11d, form w 2,

    bulletin de paie, bulletin de salaire, fiche de paie, fiche de salaire, decompte de salaire,
    certificat de salaire, busta paga, cedolino, libro unico, nomina, recibo de salario*,
    recibo de vencimento*, loonstrook, salarisspecificatie, jaaropgave, pasek wynagrodze*,
    odcinek wypłaty, obračun plaće, platna lista, fluturaș, výplatní páska, *bordrosu,
    bérjegyzék, lönespecifikation`),
  strongTerms: defineKeywords(`
    *brutto*, *gehalt, *lohn, *entgelt, nettoverdienst, nettobezug, nettobezüge, geldbezug,
    auszahlung*, ausbezahlt*, lohnsteuer, einkommensteuer, kirchensteuer, solidaritätszuschlag,
    steuerklasse, stkl, lohnart, ausbildungsvergütung, lehrlingseinkommen, sv nummer, steuer id,
    kinderfreibetr*, beitragsgruppe*, beitragsgrundlage*, deüv, jahreswerte, *abzüge,
    personengruppe, einzugsstelle, abrechnungsmonat, abrechnungszeitraum,
    ahv, alv, nbu, bvg, quellensteuer,

    gross, salary, wages, remuneration, net pay, take home, taxable pay, total pay, net check,
    income tax, ni number, ni no, basic pay, deductions, tax code, paye, payg, prsi, ytd,
    year to date, pay period, pay date, tax period, fica, withholding, superannuation,

    bruto, salaire*, net a payer, retribuzione, irpef, irpf, salari, salario*, salariu*, salaris,
    loonheffing, wynagrodzeni*, do wypłaty, mzda, ücret*`),
  weakTerms: defineKeywords(`
    netto*, *vergütung, *bezüge, *besoldung, *geld, *einkommen,
    überstunden, krankenkasse, eintritt, *zuschlag, *zulage, personalnummer, personal nr, pers nr,
    *versicherung, lst, sv, kv, rv, entgeltgruppe, überweis*, pensionskasse, abrechnung,

    employee, payroll, pay, paid, bonus, allowance, holiday, net, earnings, overtime, hours,
    hourly, tips, federal, tax, national insurance, ni, pension, social security, medicare`),
};

/** `VAT` and `USt` are missing because the footer of a pay slip can have them too. */
export const INVOICE_TERMS = defineKeywords(`
  rechnung, rechnungsnummer, rechnungsbetrag, *kostenabrechnung, invoice`);
