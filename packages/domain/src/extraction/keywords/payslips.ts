import { defineKeywords } from '../text/keywords';
import type { CategoryKeywords } from './category-keywords';

/**
 * Pay slips and other records of income: earnings certificates, and notices of tax, social
 * insurance, benefits and pensions. Each table lists German, then English, then other languages.
 */
export const PAYSLIP: CategoryKeywords = {
  category: 'payslip',
  headings: defineKeywords(`
    *gehaltsabrechnung, *lohnabrechnung, *entgeltabrechnung, verdienstabrechnung, bezügeabrechnung,
    bezugsabrechnung, salärabrechnung, vergütungsabrechnung, monatsabrechnung, heuerabrechnung,
    bezügemitteilung, gehaltsmitteilung, besoldungsmitteilung, entgeltnachweis, gehaltsnachweis,
    verdienstnachweis, lohnnachweis, bezugsnachweis, einkommensnachweis, entgeltbescheinigung,
    verdienstbescheinigung, gehaltsbescheinigung, einkommensbescheinigung, lohnsteuerkarte,
    gehaltsbestätigung, lohnbestätigung, entgeltbestätigung, *lohnzettel, gehaltszettel,
    bezugszettel, lohnausweis, lohnblatt, *lohnkonto, vorsorgeausweis, abrechnung der brutto,
    brutto netto abrechnung, meldebescheinigung zur sozialversicherung,
    meldung zur sozialversicherung, meldebescheinigung für den arbeitnehmer, versicherungsverlauf,
    versicherungsdatenauszug, anmeldung für den dienstnehmer, *steuerbescheid, renteninformation,
    rentenbescheid, *steuerbescheinigung, *bezugsbescheinigung, bezugsbestätigung,
    einkommensbestätigung, *geldbescheid, *geldbescheinigung, *geldabrechnung, bewilligungsbescheid,
    leistungsbescheid, pensionsbescheid, rentenauskunft, rentenanpassung*, gehaltsanpassung,
    gehaltserhöhung, lohnerhöhung, pensionskonto, individuellen konto, in steuersachen,
    über den bezug, *steuerabzug, standmitteilung, arbeitsverdienst, arbeitseinkommen,
    nebeneinkommen, stipendienbescheid, beitragsbescheid, stipendienbescheinigung,
    versicherungsnachweis,

    pay slip, pay stub, pay advice, pay statement, paycheck, payment advice, payment summary,
    payroll advice, payroll statement, salary slip, salary statement, salary advice,
    salary certificate, wage slip, wage statement, wage and tax statement, earnings statement,
    income statement, statement of earnings, remuneration statement, statement of remuneration,
    direct deposit advice, end of year certificate, p60, p45, p11d, form w 2, certificate of income,
    income certificate, proof of income, certificate of earnings, certificate of pay,
    salary confirmation, salary review, pay review, compensation statement, tax certificate,
    tax credit certificate, withholding certificate, tax calculation, tax code notice, tax return,
    tax summary, notice of assessment, statement of liability, details summary, pension statement,
    benefit statement, proof of benefit, benefit verification, form 1099, deduction statement,
    reward statement, rewards statement, confirmation of earnings, confirmation of income,
    income verification, employment and compensation, employment with compensation,

    bulletin de paie, bulletin de salaire, fiche de paie, fiche de salaire, decompte de salaire,
    certificat de salaire, busta paga, cedolino, libro unico, nomina, recibo de salario*,
    recibo de vencimento*, loonstrook, salarisspecificatie, jaaropgave, pasek wynagrodze*,
    odcinek wypłaty, obračun plaće, platna lista, fluturaș, výplatní páska, *bordrosu, bérjegyzék,
    lönespecifikation, avis d'impôt, avis d'imposition, certificazione unica, zarobkach`),
  strongTerms: defineKeywords(`
    *brutto*, *gehalt, *lohn, *entgelt, nettobezug, nettobezüge, geldbezug, auszahlung*,
    ausbezahlt*, einkommensteuer, solidaritätszuschlag, steuerklasse, stkl, lohnart,
    ausbildungsvergütung, lehrlingseinkommen, sv nummer, steuer id, kinderfreibetr*,
    beitragsgruppe*, beitragsgrundlage*, deüv, jahreswerte, *abzüge, personengruppe, einzugsstelle,
    abrechnungsmonat, abrechnungszeitraum, ahv, alv, nbu, bvg, *verdienst, *einkommen, einkünfte,
    *pfändung*, lohnsteuer*, kirchensteuer*, quellensteuer*, *steuerabzug, *ertragsteuer, idnr,
    bemessungs*, arbeitslosenentschädigung, notstandshilfe, sozialhilfe, grundsicherung, bafög,
    *ersatzleistung*, leistungsbezug, leistungsbetrag, leistungsanspruch, bedarfsgemeinschaft,
    sgb ii, bewilligungszeitraum, rente, *srente, invalidenrente, entgeltpunkte, *geld, *beihilfe,
    ergänzungsleistung*, freizügigkeitsleistung, *steuererklärung*, steuerrückst*, einnahmen,
    gewinn,

    gross, salary, wages, remuneration, net pay, take home, taxable pay, total pay, net check,
    income tax, ni number, ni no, basic pay, deductions, tax code, paye, payg, prsi, ytd,
    year to date, pay period, pay date, tax period, fica, withholding, superannuation, income,
    earnings, compensation, taxpayer, tax year, tax deducted, tax credit*, universal credit,
    jobseeker*, state pension, maternity pay, base pay, weekly pay, benefit amount, weekly rate,
    in receipt of, unemployment, your claim, sick pay,

    bruto, salaire*, net a payer, retribuzione, irpef, irpf, salari, salario*, salariu*, salaris,
    loonheffing, wynagrodzeni*, do wypłaty, mzda, ücret*, revenu, revenus, ingresos, venit*, dochód,
    inkomen, reddito, redditi`),
  weakTerms: defineKeywords(`
    netto*, *vergütung, *bezüge, *besoldung, überstunden, krankenkasse, eintritt, *zuschlag,
    *zulage, personalnummer, personal nr, pers nr, *versicherung, lst, sv, kv, rv, entgeltgruppe,
    überweis*, pensionskasse, abrechnung, finanzamt, monatlich*, *betrag, bewilligt, bezogen, svnr,
    vsnr,

    employee, payroll, pay, paid, bonus, allowance, holiday, net, overtime, hours, hourly, tips,
    federal, tax, national insurance, ni, pension, social security, medicare, benefit*, irs, hmrc`),
};

/** With an amount, these terms show what was paid. Contracts and references state gross pay. */
export const CONCLUSIVE_PAY_TERMS = defineKeywords(`
  nettogehalt, nettolohn, nettoeinkommen, nettoverdienst, nettobezüge, monatsnetto*,
  beitragspflichtiges brutto*, net salary, net monthly salary, net pay, take home pay`);

/** `VAT` and `USt` are missing because the footer of a pay slip can have them too. */
export const INVOICE_TERMS = defineKeywords(`
  rechnung, rechnungsnummer, rechnungsbetrag, *kostenabrechnung, invoice`);
