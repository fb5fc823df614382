import type { Locale } from '../profile/locale';

interface DefaultCertType {
  code: string;
  names: Record<Locale, string>;
  validityMonths: number;
}

/** Typical periods, not legal advice: rules differ by country, issuer and employer. */
export const DEFAULT_CERT_TYPES = [
  { code: 'first_aid', names: { en: 'First aid', de: 'Erste Hilfe' }, validityMonths: 24 },
  { code: 'forklift', names: { en: 'Forklift licence', de: 'Staplerschein' }, validityMonths: 60 },
  {
    code: 'safety_scc',
    names: { en: 'Safety certificate (SCC)', de: 'SCC-Zertifikat (SGU)' },
    validityMonths: 60,
  },
  {
    code: 'safety_vca',
    names: { en: 'Safety diploma (VCA)', de: 'VCA-Diplom' },
    validityMonths: 120,
  },
  {
    code: 'rescue_lifeguard',
    names: { en: 'Lifeguard', de: 'Rettungsschwimmabzeichen' },
    validityMonths: 24,
  },
  {
    code: 'height_rescue',
    names: {
      en: 'Fall protection and rescue from height',
      de: 'PSA gegen Absturz und Höhenrettung',
    },
    validityMonths: 12,
  },
  {
    code: 'company_paramedic',
    names: { en: 'Company paramedic', de: 'Betriebssanitäter' },
    validityMonths: 36,
  },
  { code: 'adr', names: { en: 'ADR driver certificate', de: 'ADR-Schein' }, validityMonths: 60 },
  {
    code: 'driver_cpc',
    names: { en: 'Driver CPC (code 95)', de: 'Berufskraftfahrer-Qualifikation (Schlüsselzahl 95)' },
    validityMonths: 60,
  },
  {
    code: 'welder',
    names: { en: 'Welder qualification (ISO 9606)', de: 'Schweißerprüfung (ISO 9606)' },
    validityMonths: 36,
  },
  {
    code: 'mewp',
    names: { en: 'Powered access (IPAF)', de: 'Hubarbeitsbühnen (IPAF)' },
    validityMonths: 60,
  },
  {
    code: 'fire_warden',
    names: { en: 'Fire warden', de: 'Brandschutzhelfer' },
    validityMonths: 36,
  },
  {
    code: 'food_hygiene',
    names: { en: 'Food hygiene', de: 'Hygienebelehrung (Infektionsschutzgesetz)' },
    validityMonths: 24,
  },
  {
    code: 'gwo',
    names: { en: 'GWO Basic Safety Training', de: 'GWO-Sicherheitstraining' },
    validityMonths: 24,
  },
  { code: 'crane', names: { en: 'Crane licence', de: 'Kranschein' }, validityMonths: 12 },
  {
    code: 'rope_access',
    names: { en: 'Rope access', de: 'Seilzugangstechnik' },
    validityMonths: 12,
  },
  {
    code: 'asbestos',
    names: { en: 'Asbestos competence (TRGS 519)', de: 'Asbest-Sachkunde (TRGS 519)' },
    validityMonths: 72,
  },
  {
    code: 'live_working',
    names: { en: 'Live electrical working', de: 'Arbeiten unter Spannung' },
    validityMonths: 48,
  },
  {
    code: 'radiation_protection',
    names: { en: 'Radiation protection', de: 'Fachkunde im Strahlenschutz' },
    validityMonths: 60,
  },
  {
    code: 'stcw',
    names: { en: 'STCW basic safety training', de: 'STCW-Sicherheitsgrundausbildung' },
    validityMonths: 60,
  },
  {
    code: 'offshore_bosiet',
    names: { en: 'Offshore safety (BOSIET)', de: 'Offshore-Sicherheitstraining (BOSIET)' },
    validityMonths: 48,
  },
  {
    code: 'dangerous_goods_adviser',
    names: { en: 'Dangerous goods safety adviser', de: 'Gefahrgutbeauftragter' },
    validityMonths: 60,
  },
  {
    code: 'dangerous_goods_air',
    names: { en: 'Dangerous goods by air (IATA)', de: 'Gefahrgut im Luftverkehr (IATA)' },
    validityMonths: 24,
  },
  {
    code: 'load_securing',
    names: { en: 'Load securing', de: 'Ladungssicherung' },
    validityMonths: 36,
  },
  {
    code: 'respiratory_protection',
    names: { en: 'Breathing apparatus medical (G 26)', de: 'Atemschutztauglichkeit (G 26)' },
    validityMonths: 36,
  },
] as const satisfies readonly DefaultCertType[];

export type DefaultCertTypeCode = (typeof DEFAULT_CERT_TYPES)[number]['code'];
