import { defineKeywords } from '../text/keywords';

export const LEGAL_FORMS = defineKeywords(`
  gmbh, ggmbh, mbh, ges m b h, m b h, ag, kg, kgaa, ohg, og, gbr, ug, se, eg, e v, e k, e.u,
  e. u, e kfm, partg, mbb, aör, kdör, & co, & söhne, & sohn, & partner, ltd, limited, plc, llp,
  llc, inc, incorporated, corp, cic, & sons, & partners, & associates, pty, b v, n v, aps, a/s,
  s.a, sarl, s.p.a, s.r.l, dac, oy, & kollegen, ab, asa, lp, pte, s.l, s.r.o, z o.o, d.o.o,
  l.l.c, s.a.s, kft, a.ş, lda, pvt, gag`);

/** Kinds of authorities, schools and associations. */
export const INSTITUTION_WORDS = defineKeywords(`
  *akademie, *schule, *schulen, *gymnasium, *kolleg, *universität, *institut, *anstalt, *zentrum,
  *centrum, *kammer, ihk, hwk, *innung, *handwerkerschaft, *verband, *verein, *gesellschaft,
  *genossenschaft, *stiftung, *bildungswerk, *bildungsstätte, *bund, *feuerwehr, unfallkasse,
  vhs, amt, *samt, *ramt, *eamt, *tamt, *lamt, *behörde, *ministerium*, *verwaltung, *präsidium,
  *regierung, *direktion, *hauptmannschaft, magistrat, *agentur, stadt, *hauptstadt, hansestadt,
  *gemeinde, landkreis, kreis, kanton, *klinik, *kliniken, *klinikum, *krankenhaus, *spital,
  academy, school, college, university, polytechnic, institute, institution, centre, center,
  association, federation, society, foundation, council, board, chamber, commission, authority,
  agency, administration, ministry, department of, department for, office, bureau, trust, guild,
  guilds, health department, ambulance, hospital, clinic, city of, county of, registry,
  *schulungsstätte, konservatorium, *bücherei, *bibliothek, museum, bezirk, senat, conservatoire,
  library, infirmary, hospice, fire service, rescue service, corporation, *rettung, *fonds,
  departement, finanzamt, *konferenz, zentralstelle, *krankenkasse, government of,
  *rentenversicherung, iv stelle`);

/** National bodies, whose names are complete without a place or a legal form. */
export const NAMED_INSTITUTIONS = defineKeywords(`
  rotes kreuz, johanniter*, malteser*, samariter*, drk, brk, asb, dlrg, slrg, wasserwacht, tüv,
  dekra, wifi, bfi, suva, slv, refa, bundeswehr, sozialministeriumservice, red cross, dvla, dvsa,
  hmpo, uscis, nhs, citb, nebosh, iosh, rlss, ipaf, irata, fisat, ecitb, cscs, hmrc, hm revenue`);

/** Words that suggest a business when its name has no legal form. */
export const BUSINESS_WORDS = defineKeywords(`
  *werk, *werke, *dienst, *dienste, *technik, *bau, *logistik, *gruppe, *praxis, *kanzlei, *büro,
  *haus, *erei, *betriebe, *werkstatt, spedition, apotheke, hotel, restaurant, cafe, caritas*,
  diakonie*, sparkasse, *bank, training, services, service, solutions, systems, group, company,
  consulting, consultancy, consultants, care, partners, engineering, logistics, industries,
  technologies, construction, manufacturing, healthcare, surgery, garage, salon, bakery, farm,
  kita, kindergarten, learning, safety, studio, stores, *seminare, *service, *salon, *handel,
  *handlung, *labor, *beratung, *station, *transporte, *reinigung, *pflege, *stift, *tagesstätte,
  gasthaus, gaststätte, elektro, ingenieure, architekten, *anwälte, ristorante, pizzeria,
  network, supply, supplies, compliance, foods, motors, transport, haulage, energy, media, labs,
  laboratories, software, recruitment, staffing, practice, pharmacy, nursery, inn, lodge,
  kitchen, catering, contractors, builders, joinery, roofing, plumbing, electrical, solicitors,
  accountants, architects, associates, holdings, enterprises, international, works, shop, store,
  partnership, rentals, hire, pflegeheim, altenheim, seniorenheim, kinderheim, wohnheim,
  tierheim, *gasthof, supermarkt, baumarkt, bildung, *schulungen, coaching`);

/** Everyday words that end like an entry of `INSTITUTION_WORDS`. */
export const FALSE_INSTITUTION_WORDS = defineKeywords(`
  *gesamt, eidgenossenschaft, board of trustees, board of regents, board of directors, ehrenamt,
  registered office, head office, ms office, microsoft office`);

/** A phrase with one of these words names a person's function or a part of an organisation. */
export const ROLE_WORDS = defineKeywords(`
  herr, herrn, frau, *leiter, *leiterin, *leitung, *führer, *führerin, vorsitz*, präsident*,
  *rektor, *rektorin, dekan*, inhaber*, inh, unterschrift, stempel, siegel, *abteilung, fakultät,
  fachbereich, mr, mrs, ms, miss, dear, manager, director, president, chair*, dean, owner,
  proprietor, founder, ceo, *meister, *meisterin, head of, headmaster, headteacher, head teacher,
  principal, registrar, chancellor, examiner, ausbilder, ausbilderin, prüfer, prüferin, officer,
  instructor, trainer, assessor, supervisor, coordinator, secretary, signature, stamp, seal,
  faculty, name, nr, no, number, seite, page, geschäftsführung, human resources, personalwesen,
  evaluator, tutor, dozent*, referent*, hr, level`);

export const STATE_NAMES = defineKeywords(`
  bundesrepublik, republik, eidgenossenschaft, land, freistaat, europäische union, republic,
  united kingdom, united states of america, european union, state of, württemberg, bayern,
  brandenburg, hessen, vorpommern, *sachsen, westfalen, rheinland pfalz, saarland, holstein,
  thüringen`);

/** Lower-case words that can be part of a name. */
export const NAME_CONNECTORS = defineKeywords(`
  für, von, und, der, des, am, an, im, zu, zur, zum, of, for, and, the, upon, med, dent,
  angewandte, berufliche`);

/** Capitalised words that precede a name without being part of it. */
export const LEADING_WORDS = defineKeywords(`
  die, der, das, den, dem, ihr, ihre, unser, unsere, firma, fa, bei, für, wir, zwischen, between,
  at, for, by, from, we, dein, team, vom, dies, diese, dieser, dieses, hiermit, es, this, it`);

/** A phrase that starts with one of these words only contains a name, as "Member of the …" does. */
export const PHRASE_START_WORDS = defineKeywords(`
  ein, eine, mitarbeiter*, mitglied, student*, überweisung, member, part, employee, akademisches,
  vertragspartner, partner`);

export const STREET_WORDS = defineKeywords(`
  *straße, *str, *weg, *platz, *gasse, *allee, street, road, lane, avenue, row, drive`);

/** A department, or the town that runs a school, is the issuer only where no other is named. */
export const SECONDARY_BODY_WORDS = defineKeywords(`
  department, school of, office of, lehrstuhl, landesverband, regionalverband, kreisverband,
  ortsverein, bezirksverband, freie, stadt, landkreis, kanton`);
