import type { Locale } from '@vault/domain';
import { application } from './translations/application';
import { auth } from './translations/auth';
import { common } from './translations/common';
import { errors } from './translations/errors';
import { fair } from './translations/fair';
import { links } from './translations/links';
import { lock } from './translations/lock';
import { navigation } from './translations/navigation';
import { plans } from './translations/plans';
import { redaction } from './translations/redaction';
import { reminders } from './translations/reminders';
import { review } from './translations/review';
import { scanner } from './translations/scanner';
import { settings } from './translations/settings';
import { start } from './translations/start';
import { sync } from './translations/sync';
import { timeline } from './translations/timeline';
import { validation } from './translations/validation';
import { vault } from './translations/vault';

export function getTranslations(locale: Locale) {
  return {
    application: application[locale],
    auth: auth[locale],
    common: common[locale],
    errors: errors[locale],
    fair: fair[locale],
    links: links[locale],
    lock: lock[locale],
    navigation: navigation[locale],
    plans: plans[locale],
    redaction: redaction[locale],
    reminders: reminders[locale],
    review: review[locale],
    scanner: scanner[locale],
    settings: settings[locale],
    start: start[locale],
    sync: sync[locale],
    timeline: timeline[locale],
    validation: validation[locale],
    vault: vault[locale],
  };
}
