import type { DefaultCertTypeCode } from '../../documents/default-cert-types';
import { defineKeywords, type Keywords } from '../text/keywords';

interface CertTypeKeywords {
  /** Schemes, standards and titles that only this type of certificate names. */
  schemes: Keywords;
  /** Subjects, which another type's syllabus can list too. */
  subjects: Keywords;
}

function defineCertType(schemes: string, subjects: string): CertTypeKeywords {
  return { schemes: defineKeywords(schemes), subjects: defineKeywords(subjects) };
}

export const CERT_TYPE_KEYWORDS: Record<DefaultCertTypeCode, CertTypeKeywords> = {
  first_aid: defineCertType(
    '*ersthelfe*, nothelfer*, nothilfekurs, 304 001, first aid at work, first aider, heartsaver',
    `erste hilfe*, erster hilfe, ersten hilfe, lebensrettende sofortmaßnahmen, first aid,
    basic life support`,
  ),
  forklift: defineCertType(
    'staplerschein, staplerausweis, staplerführer*, 308 001, vorschrift 68, bgg 925, 1910 178',
    `*stapler*, flurförder*, fork lift*, lift truck*, reach truck*, counterbalance,
    industrial truck*`,
  ),
  safety_scc: defineCertType(
    'scc, sgu, safety certificate contractors, sicherheits certifikat contraktoren',
    'operativ tätige*',
  ),
  safety_vca: defineCertType('vca, basisveiligheid', 'veiligheid, b vca, vol vca'),
  rescue_lifeguard: defineCertType(
    '*rettungsschwimm*, lifeguard*, nplq, brevet basis pool, brevet plus pool, retterschein',
    'wasserrettung*, rettungsfähigkeit, water rescue, pool rescue, bronze medallion',
  ),
  height_rescue: defineCertType(
    'psaga, psa gegen absturz, 112 198, 112 199, höhenrett*',
    `gegen absturz, absturzsicherung*, absturzschutz*, aus höhen, fall protection, fall arrest,
    at height*, from height*, height rescue, height safety, tower rescue, safety harness`,
  ),
  company_paramedic: defineCertType(
    `betriebssanit*, betrieblichen sanitätsdienst, 304 002, company paramedic,
    industrial paramedic, occupational paramedic`,
    'sanitätsdienst*',
  ),
  adr: defineCertType(
    `adr schulungsbescheinigung, adr bescheinigung, adr schein, adr card, adr driver*,
    gefahrgutfahrer*, gefahrgutlenker*, un nummern, dangerous goods driver*`,
    'adr, in tanks, aufbaukurs tank, dangerous goods by road',
  ),
  driver_cpc: defineCertType(
    `bkrfq*, schlüsselzahl 95, code 95, fahrerqualifizierung*, driver cpc,
    driver qualification card, berufskraftfahrer qualifikation*, czv`,
    'berufskraftfahrer*, grundqualifikation, cpc, periodic training',
  ),
  welder: defineCertType(
    `9606, en 287, schweißerprüf*, schweißer prüf*, schweißerzert*, welder qualification,
    welder's qualification, welder approval, welder performance, certified welder`,
    'schweißer*, schweißprozess*, welder*, welding process*',
  ),
  mewp: defineCertType(
    'ipaf, pal card, powered access, 308 008, mewp*',
    '*arbeitsbühne*, hebebühne*, work platform*, aerial lift*, scissor lift*, boom lift*',
  ),
  fire_warden: defineCertType(
    `brandschutzhelfe*, evakuierungshelfe*, räumungshelfe*, brandschutzwart*, 205 023,
    fire warden*, fire marshal*`,
    'asr a2 2, brandschutzunterweisung, löschübung*, fire safety training',
  ),
  food_hygiene: defineCertType(
    'infektionsschutzgesetz*, ifsg, lmhv, 852 2004, food handler*, servsafe',
    `lebensmittelhygiene*, hygienebelehrung, hygieneschulung, gesundheitszeugnis, haccp,
    food hygiene, food safety, food protection`,
  ),
  gwo: defineCertType('gwo, global wind organi*, winda', 'gwo basic, gwo bst, bst'),
  crane: defineCertType(
    'kranschein, *kranführer*, kranausweis, 309 003, vorschrift 52, crane operator*, nccco',
    '*kran, *krane, *kranen, *kräne*, crane, cranes',
  ),
  rope_access: defineCertType(
    'seilzugang*, irata, fisat, sprat, rope access',
    'höhenarbeiter*, industriekletter*, seilunterstützt*, positionierungstechnik*',
  ),
  asbestos: defineCertType('trgs 519', 'asbest*'),
  live_working: defineCertType(
    'arbeiten unter spannung, 103 011, live working, live electrical work*',
    'unter spannung, live line, energized electrical work',
  ),
  radiation_protection: defineCertType(
    'strlschv, strahlenschutzverordnung, röntgenverordnung, irr17',
    'strahlenschutz*, radiation protection, radiation safety',
  ),
  stcw: defineCertType(
    'stcw*, watchkeeping',
    'sicherheitsgrundausbildung, seeleute*, seafarer*, personal survival techniques',
  ),
  offshore_bosiet: defineCertType(
    '*bosiet, foet, offshore safety induction, further offshore emergency',
    'opito, huet, helicopter underwater escape, offshore sicherheit*, offshore survival',
  ),
  dangerous_goods_adviser: defineCertType(
    `gefahrgutbeauftragte*, gbv, dgsa, dangerous goods safety advis*,
    safety adviser for the transport`,
    'gefahrgutbeauftragte*, sicherheitsberater*, safety adviser, safety advisor',
  ),
  dangerous_goods_air: defineCertType(
    'iata dgr, iata dangerous goods, icao ti, dangerous goods by air, gefahrgut im luftverkehr',
    'dgr, dangerous goods regulations, güter im luftverkehr, iata gefahrgut*',
  ),
  load_securing: defineCertType(
    'vdi 2700*, en 12195',
    'ladungssicherung*, load securing, load security, load restraint, cargo secur*',
  ),
  respiratory_protection: defineCertType(
    'g 26, atemschutztauglich*, atemschutzgeräteträger*',
    'atemschutz*, breathing apparatus, respirator, respiratory protecti*',
  ),
};

/** Qualifications that do not expire, although they can list a subject such as first aid. */
export const PERMANENT_QUALIFICATIONS = defineKeywords(`
  gesellenbrief, gesellenprüfung, meisterbrief, meisterprüfung, facharbeiterbrief,
  ausbildungsberuf, lehrabschlussprüfung*, fähigkeitszeugnis, abschlusszeugnis, jahreszeugnis,
  *hochschulreife, reifeprüfung*, maturität*, akademischen grad, berufsbezeichnung, bachelor*,
  master of, degree of, transcript, high school diploma, secondary education`);

/** Schemes whose modules have the names of other types, such as "GWO First Aid". */
export const COMPOSITE_CERT_TYPES: readonly DefaultCertTypeCode[] = [
  'gwo',
  'stcw',
  'offshore_bosiet',
  'driver_cpc',
  'company_paramedic',
  'rescue_lifeguard',
];

/** These words precede a certificate that this one requires or does not replace. */
export const DISCLAIMER_WORDS = defineKeywords(`
  voraussetzung, vorausgesetzt, ersetzt, kein, prerequisite*, replace, not a, not an`);
