import { defineKeywords } from '../text/keywords';
import type { CategoryKeywords } from './category-keywords';

/**
 * Records of identity, residence, civil status, social insurance and disability. Each table lists
 * German, then English, then other languages.
 */
export const IDENTITY_DOCUMENT: CategoryKeywords = {
  category: 'id',
  headings: defineKeywords(`
    personalausweis, *reisepass, reiseausweis, fremdenpass, identitätskarte, identitätsausweis,
    führerschein, führerausweis, lernfahrausweis, aufenthaltstitel, aufenthaltserlaubnis,
    *aufenthaltskarte, aufenthaltsbewilligung, aufenthaltsgestattung, aufenthaltsberechtigung*,
    aufenthaltsrecht, ankunftsnachweis, duldung, niederlassungserlaubnis, niederlassungsbewilligung,
    ausländerausweis, ausweis b, ausweis c, ausweis g, ausweis l, grenzgängerbewilligung,
    fiktionsbescheinigung, arbeitserlaubnis, blaue karte, rot weiß rot karte, visum,
    *behindertenausweis, behindertenpass, feststellungsbescheid, iv ausweis, geburtsurkunde,
    geburtsschein, geburtsbescheinigung, abstammungsurkunde, geburtenregister, geburtsregister,
    geburtseintrag, heiratsurkunde, eheurkunde, namensänderung, heimatschein, personenstandsausweis,
    einbürgerungsurkunde, staatsbürgerschaftsnachweis, staatsangehörigkeitsausweis,
    meldebescheinigung, meldebestätigung, meldezettel, melderegister, wohnsitzbestätigung,
    *versicherungsausweis, versicherungsnummernachweis, gesundheitskarte, *versicherungskarte,
    versichertenkarte, e card, aufenthaltsbescheinigung, daueraufenthalt*, arbeitsgenehmigung,
    arbeitsbewilligung, beschäftigungsbewilligung, vorabzustimmung, *partnerschaftsurkunde,
    sterbeurkunde, scheidungs*, familienausweis, familienbuch, familienregister,
    personenstandsregister, ledigkeits*, ehefähigkeits*, namensführung, wohnsitzbescheinigung,
    nachweis der fahrerlaubnis, ausweis f, ausweis n, ausweis s, parkausweis, vaterschaft,
    vaterschaftsanerkennung, abmeldebestätigung, lebensbescheinigung,

    passport, identity card, identification card, national id, driving licence, driver's license,
    driver's licence, driver license, driver licence, residence permit, residence card,
    resident card, residence document, work permit, employment authorization, blue card,
    immigration status, right to work, disability card, disability id, for disabled people,
    for disabled persons, disability certificate, certificate of disability, proof of disability,
    disabled person's, blue badge, birth certificate, certificate of birth, certification of birth,
    live birth, entry of birth, birth record, vital record, record of birth,
    certified copy of an entry, marriage certificate, certificate of marriage,
    certificate of naturali*, certificate of citizenship, social security card, insurance card,
    certificate of sponsorship, certificate of residence, residence certificate, travel document,
    notice of action, change of name, deed poll, certificate of adoption, adoption certificate,
    death certificate, decree absolute, no impediment, public services card, identity document,
    civil partnership, employment permit, marriage record,

    passeport, passaporto, pasaporte, passaporte, paszport, pașaport, paspoort, putovnica,
    carte d'identité, carte nationale d'identité, carta d'identità, carta di identità, de identidad,
    de identitate, cartão de cidadão, identiteitskaart, dowód osobisty, osobna iskaznica,
    lična karta, kimlik kartı, občanský průkaz, permis de conduire, patente di guida,
    permiso de conducción, permis de conducere, rijbewijs, prawo jazdy, vozačka dozvola,
    sürücü belgesi, titre de séjour, permesso di soggiorno, karta pobytu, acte de naissance,
    atto di nascita, certificato di nascita, acta de nacimiento, certificado de nacimiento,
    certidão de nascimento, certificat de naștere, aktu urodzenia, rodni list, személyazonosító,
    vezetői engedély, řidičský průkaz, körkort, verblijfsvergunning, geboorteakte, de residencia,
    permis de ședere, nüfus, tessera sanitaria, knjige rođenih, acte de mariage, de matrimonio,
    di matrimonio, aktu małżeństwa`),
  strongTerms: defineKeywords(`
    augenfarbe, künstlername, führerscheinnummer, art des titels, erwerbstätigkeit gestattet,
    erwerbstätigkeit erlaubt, aufenthg, niederlassungserlaubnis, einreisedatum, migrationsamt,
    begleitperson, nachteilsausgleich*, *schwerbehindert*, sgb ix, gleichgestellt, wertmarke,
    versorgungsamt*, für versorgung, sozialministeriumservice, iv stelle, abstammung, standesamt*,
    zivilstandsamt, urkundsperson, registernummer, bundeszentralamt, ausländer*, flüchtlings*,
    spätaussiedler*, unionsbürger*, ewr bürger*, freizügg*, staatsbürgerschaft, staatsangehörige,
    staatsangehöriger, konsula*, meldebehörde, personenstand*, familiengericht, pflegegrad,
    *versicherungsnummer, *versichertennummer, aufenthalt, aufenthaltstitel*, aufenthaltserlaubnis,
    aufenthaltsbewilligung, aufenthaltsgesetz*, ausreise*, einbürgerung, einwanderung, zemis,
    *meldegesetz*, asylverfahren, asylantrag, asylsuchende*, asylbewerber*, asylg, hauptwohnung,
    hauptwohnsitz, alleinige wohnung, einzugsdatum, personenkennziffer, einwohnermeldeamt,
    einwohnerkontrolle, ahv nummer,

    eyes, type of permit, residence permit, biometric, permission to stay, public funds,
    leave to remain, leave to enter, settled status, work permitted, uscis, resident since,
    passport office, dvla, sight impaired, disability benefit*, disabled person*, companion,
    equality act, a disability, register office, registration district, vital records,
    vital statistics, state registrar, maiden, place of registration, date of registration,
    deputy registrar, superintendent registrar, true copy, true extract,
    number has been established, immigration, settlement scheme, indefinite leave, asylum,
    refugee status, civil regist*, registrar general, pps number, social security number, consula*,
    permission to work, share code, duration of stay, number of entries, insurance number, hgt,
    permission to remain, employment permit, foreign national`),
  weakTerms: defineKeywords(`
    bundesrepublik deutschland, republik österreich, schweizerische eidgenossenschaft,
    staatsangehörigkeit, nationalität, geschlecht, weiblich*, männlich*, vornamen, geburtsname,
    geburtsort, heimatort, größe, mutter, vater, kind, eltern, *behinderung, *behörde, landratsamt,
    für soziales, geschäftszeichen, botschaft, bürgerbüro, bürgeramt,

    united kingdom, united states of america, republic of, government of, citizen, nationality, sex,
    male, female, given name*, place of birth, was born, height, mother*, father*, child, parents,
    informant, disabled, disability, impairment, authority, home office, county council,
    city council, borough council, embassy,

    république, repubblica, republica, republika, rzeczpospolita, cumhuriyeti, nationalité,
    nacionalidad*, cittadinanza, obywatelstwo, sexe, sexo, sesso, sexul, płeć, spol, državljanstvo,
    pesel, cnp, jmbg, mairie, assurance maladie, ciudadano, residente`),
};

/** Wording that is almost unique to a record of a birth, a disability or a personal number. */
export const CONCLUSIVE_IDENTITY_TERMS = defineKeywords(`
  grad der behinderung, gdb, merkzeichen, *behindertenausweis*, schwerbehinderte,
  schwerbehinderten menschen, schwerbehinderteneigenschaft, begünstigten behinderten,
  invaliditätsgrad, geburtenregister, geburtenbuch, standesbeamt*, ihre versicherungsnummer,
  ihre sozialversicherungsnummer, persönliche identifikationsnummer, 139b,
  steuerliche identifikationsnummer, flüchtlingseigenschaft, subsidiäre*, abschiebung*,
  staatsbürgerschaft verliehen, staatsangehörigkeit erworben, minderung der erwerbsfähigkeit,
  erwerbsminderung*,

  degree of disability, severely disabled, registered disabled, registered as disabled,
  disability status, permanent disability, your disability, is a disabled person, of births,
  births and deaths, births deaths, independence payment, your national insurance number,
  connected disability, births register, birth register, disability living allowance,
  disability allowance`);
