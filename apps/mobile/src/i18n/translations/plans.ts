import { defineTranslations } from '../define-translations';

export const plans = defineTranslations({
  en: {
    reasons: {
      none: 'Keep your whole career in one place with Pro.',
      documentLimit: 'The free plan holds {{maxDocumentCount}} documents. Pro has room for all.',
      linkLimit:
        'The free plan includes {{maxLinkCount}} link. With Pro, each recipient gets their own.',
      pin: 'PIN protection is part of Pro.',
      watermark: 'Watermarks are part of Pro.',
      fairMode: 'Fair mode is part of Pro.',
      accessLog: 'The access log is part of Pro.',
      reminders: 'Expiry reminders are part of Pro.',
    },
    expiredLink: {
      title: 'Continue for free',
      message: 'Your link “{{label}}” has expired, but still counts until you withdraw it.',
      extend: 'Extend',
      replace: 'Withdraw and create new',
    },
    seePlans: 'See plans',
    choosePlan: 'Choose a plan',
    loadingPrices: 'Loading prices…',
    names: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
    prices: {
      monthly: '{{price}} a month',
      yearly: '{{price}} a year',
      lifetime: '{{price}} once',
    },
    renewals: {
      monthly: 'Renews every month until cancelled',
      yearly: 'Renews every year until cancelled',
      lifetime: 'One payment, no renewal',
    },
    purchase: 'Get Pro for {{price}}',
    cancelAfterLifetime:
      'Buying Lifetime does not end your subscription. Cancel it under “Manage subscription”.',
    outcomes: {
      purchased: 'Thank you for your purchase.',
      unconfirmed:
        'Your payment went through, but our server has not confirmed it yet. Pro starts as soon as it does. You will not be charged again.',
      pending:
        'Your purchase is waiting for approval or payment. Pro starts once the store confirms it.',
      scheduled: 'Your new plan starts by the end of the current billing period.',
      cancelled: 'Purchase cancelled. You were not charged.',
      failed:
        'The store could not complete the purchase. Try again, or choose “Restore purchases” if you have already paid.',
      restored: 'Your purchase is restored.',
      nothingToRestore: 'This store account has no active purchase to restore.',
    },
    benefitsTitle: 'What Pro unlocks',
    benefits: {
      unlimited: {
        title: 'Unlimited documents and links',
        description: 'Every certificate, and a link for each application',
      },
      reminders: {
        title: 'Expiry reminders',
        description: 'By notification and e-mail, in time to renew',
      },
      pin: { title: 'PIN protection', description: 'Only people with the PIN can open a link' },
      watermark: { title: 'Watermark', description: 'The recipient’s name on every page' },
      accessLog: { title: 'Access log', description: 'See who opened what and when' },
      fairMode: { title: 'Fair mode', description: 'Share by QR code and collect contacts' },
    },
    currentPlan: 'Your plan',
    free: 'Free plan',
    freeLimits:
      'Unlimited timeline, {{maxDocumentCount}}\u00A0documents and {{maxLinkCount}}\u00A0link. Never expires.',
    pro: 'Pro · {{plan}}',
    periodEnd: 'Current period ends on {{date}}',
    restore: 'Restore purchases',
    manage: 'Manage subscription',
    manageHint: 'Change or cancel it in the store',
    termsTitle: 'Good to know',
    renewalTitle: 'Payment and renewal',
    renewalTerms:
      'Your store account is charged. A subscription renews automatically at the price shown, unless you cancel it in the store at least 24 hours before the period ends.',
    downgradeTitle: 'If Pro ends',
    downgradedTitle: 'You are on the free plan',
    downgrade:
      'Your documents and links are kept; only new ones above the free limits are blocked. Watermarks, fair mode, the access log and reminders are switched off. An existing PIN keeps protecting its link.',
    fallbackTitle: 'Pro is paused on this phone',
    fallback:
      'No contact with the server for over 72 hours. Pro returns with the connection, without a new purchase. Links, drafts and scheduled reminders are kept.',
    legalPages: { terms: 'Terms of use', privacy: 'Privacy notice', imprint: 'Imprint' },
  },
  de: {
    reasons: {
      none: 'Mit Pro haben Sie Ihren ganzen Werdegang an einem Ort.',
      documentLimit:
        'Der kostenlose Tarif fasst {{maxDocumentCount}}\u00A0Dokumente. Pro hat Platz für alle.',
      linkLimit:
        'Der kostenlose Tarif enthält {{maxLinkCount}}\u00A0Link. Mit Pro bekommt jeder Empfänger seinen eigenen.',
      pin: 'Den PIN-Schutz gibt es mit Pro.',
      watermark: 'Wasserzeichen gibt es mit Pro.',
      fairMode: 'Den Messemodus gibt es mit Pro.',
      accessLog: 'Das Zugriffsprotokoll gibt es mit Pro.',
      reminders: 'Erinnerungen an Fristen gibt es mit Pro.',
    },
    expiredLink: {
      title: 'Kostenlos weitermachen',
      message: 'Ihr Link „{{label}}“ ist abgelaufen, zählt aber mit, bis Sie ihn zurückziehen.',
      extend: 'Verlängern',
      replace: 'Zurückziehen und neu erstellen',
    },
    seePlans: 'Tarife ansehen',
    choosePlan: 'Tarif wählen',
    loadingPrices: 'Preise werden geladen …',
    names: { monthly: 'Monatlich', yearly: 'Jährlich', lifetime: 'Dauerhaft' },
    prices: {
      monthly: '{{price}} im Monat',
      yearly: '{{price}} im Jahr',
      lifetime: 'einmalig {{price}}',
    },
    renewals: {
      monthly: 'Verlängert sich monatlich bis zur Kündigung',
      yearly: 'Verlängert sich jährlich bis zur Kündigung',
      lifetime: 'Einmal zahlen, kein Abo',
    },
    purchase: 'Pro für {{price}} kaufen',
    cancelAfterLifetime:
      'Der Tarif „Dauerhaft“ beendet Ihr Abo nicht. Kündigen Sie es unter „Abo verwalten“.',
    outcomes: {
      purchased: 'Vielen Dank für Ihren Kauf.',
      unconfirmed:
        'Ihre Zahlung ist erfolgt, aber unser Server hat sie noch nicht bestätigt. Danach startet Pro sofort. Sie zahlen nicht erneut.',
      pending:
        'Ihr Kauf wartet auf Freigabe oder Zahlung. Pro startet, sobald der Store ihn bestätigt.',
      scheduled: 'Ihr neuer Tarif beginnt spätestens nach dem laufenden Abrechnungszeitraum.',
      cancelled: 'Kauf abgebrochen. Es wurde nichts berechnet.',
      failed:
        'Der Store konnte den Kauf nicht abschließen. Versuchen Sie es erneut oder wählen Sie „Käufe wiederherstellen“, falls Sie schon bezahlt haben.',
      restored: 'Ihr Kauf wurde wiederhergestellt.',
      nothingToRestore: 'Zu diesem Store-Konto gibt es keinen aktiven Kauf.',
    },
    benefitsTitle: 'Das bietet Pro',
    benefits: {
      unlimited: {
        title: 'Beliebig viele Dokumente und Links',
        description: 'Alle Zertifikate und ein Link je Bewerbung',
      },
      reminders: {
        title: 'Erinnerungen an Fristen',
        description: 'Rechtzeitig per E-Mail und Mitteilung',
      },
      pin: { title: 'PIN-Schutz', description: 'Nur wer die PIN kennt, kann den Link öffnen' },
      watermark: { title: 'Wasserzeichen', description: 'Der Name des Empfängers auf jeder Seite' },
      accessLog: {
        title: 'Zugriffs\u00ADprotokoll',
        description: 'Sehen Sie, wer wann was geöffnet hat',
      },
      fairMode: { title: 'Messemodus', description: 'Per QR-Code teilen und Kontakte sammeln' },
    },
    currentPlan: 'Ihr Tarif',
    free: 'Kostenloser Tarif',
    freeLimits:
      'Unbegrenzter Werdegang, {{maxDocumentCount}}\u00A0Dokumente und {{maxLinkCount}}\u00A0Link. Läuft nie ab.',
    pro: 'Pro · {{plan}}',
    periodEnd: 'Aktuelle Laufzeit endet am {{date}}',
    restore: 'Käufe wiederherstellen',
    manage: 'Abo verwalten',
    manageHint: 'Im Store ändern oder kündigen',
    termsTitle: 'Gut zu wissen',
    renewalTitle: 'Zahlung und Verlängerung',
    renewalTerms:
      'Die Zahlung läuft über Ihr Store-Konto. Ein Abo verlängert sich automatisch zum angezeigten Preis, wenn Sie es nicht spätestens 24 Stunden vor Ende der Laufzeit im Store kündigen.',
    downgradeTitle: 'Wenn Pro endet',
    downgradedTitle: 'Sie nutzen den kostenlosen Tarif',
    downgrade:
      'Ihre Dokumente und Links bleiben erhalten; nur neue über den kostenlosen Umfang hinaus sind gesperrt. Wasserzeichen, Messemodus, Zugriffsprotokoll und Erinnerungen sind abgeschaltet. Eine bestehende PIN schützt ihren Link weiterhin.',
    fallbackTitle: 'Pro pausiert auf diesem Telefon',
    fallback:
      'Seit über 72 Stunden kein Kontakt zum Server. Sobald die Verbindung steht, gilt Pro wieder, ohne neuen Kauf. Links, Entwürfe und geplante Erinnerungen bleiben erhalten.',
    legalPages: {
      terms: 'Nutzungs\u00ADbedingungen',
      privacy: 'Datenschutz\u00ADerklärung',
      imprint: 'Impressum',
    },
  },
});
