import { defineTranslations } from '../define-translations';

export const errors = defineTranslations({
  en: {
    account_limit_reached: 'Your account is full. Delete something that you no longer need.',
    changes_not_synced:
      'A selected item has a change that is not backed up yet. Open it and try again from there.',
    code_expired: 'This code has expired or was tried too often. Ask for a new one.',
    database_key_lost:
      'This phone no longer has the key to its copy of your vault. Everything that was backed up can be downloaded again.',
    disk_full: 'Your phone’s storage is full. Free some space and try again. Nothing was deleted.',
    document_changed: 'A document has changed in the meantime. Check it and try again.',
    document_limit_reached: 'Your free plan has no room for another document.',
    document_private: 'Private documents cannot be shared.',
    email_in_use: 'Another account already uses this e-mail address.',
    expiry_out_of_range: 'Choose a date between today and {{maxDayCount}} days from now.',
    file_not_stored: 'This document’s file has not been backed up yet.',
    file_too_large: 'This file is {{size}}\u00A0MB. The limit is {{maxSize}}\u00A0MB.',
    file_version_conflict:
      'This file was replaced on another phone. Yours is kept as a new document.',
    forbidden: 'This is not allowed.',
    internal_error: 'Something went wrong on our side. Please try again shortly.',
    invalid_code: 'This code is wrong. Check the newest e-mail and try again.',
    invalid_credentials: 'The e-mail address or the password is wrong.',
    invalid_pdf: 'This file is not a PDF, or it is damaged.',
    invalid_receipt: 'The store did not confirm this purchase.',
    invalid_request: 'These details were not accepted. Check them and try again.',
    invalid_upload_ticket: 'The backup took too long to start and will be repeated.',
    link_limit_reached: 'Your free plan has no room for another link.',
    link_withdrawn: 'This link was withdrawn and cannot be changed.',
    mail_unavailable: 'We could not send the e-mail. Check the address and try again.',
    merge_limit_exceeded:
      'This is too much for one PDF. Select fewer documents: at most {{maxMergeDocumentCount}}, with {{maxMergePageCount}} pages in all.',
    merge_too_large: 'These documents do not fit the size limit and stay legible.',
    network: 'The server cannot be reached. Check your connection and try again.',
    not_found: 'This item no longer exists.',
    paid_feature_required: 'This needs Pro.',
    password_too_common: 'This password is too common. Choose one that is harder to guess.',
    pdf_password_incorrect: 'This password does not open the PDF.',
    pdf_password_required: 'This PDF is protected by a password.',
    pdf_too_complex: 'This PDF is too complex to process. Print it to a new PDF or scan it.',
    purchase_in_use: 'This purchase belongs to another account. Sign in to that account to use it.',
    rate_limited: 'Too many attempts. Try again in {{minuteCount}} min.',
    recent_sign_in_required: 'Please confirm once more that it is you.',
    redactions_outdated: 'A replaced document needs its black boxes checked first.',
    request_too_large: 'This is too large to send.',
    secret_store_failed:
      'Your phone’s secure storage is not available. Unlock or restart the phone and try again. Nothing was deleted.',
    service_unavailable: 'The server is busy. Please try again shortly.',
    store_unavailable: 'The store cannot be reached. Please try again later.',
    too_many_pages: 'This PDF has {{pageCount}} pages. The limit is {{maxPageCount}}.',
    unauthorized: 'Please sign in again.',
    unknown: 'Something went wrong. Please try again.',
    unsupported_media_type: 'This file type is not supported.',
  },
  de: {
    account_limit_reached: 'Ihr Konto ist voll. Löschen Sie, was Sie nicht mehr benötigen.',
    changes_not_synced:
      'Ein ausgewählter Eintrag hat eine Änderung, die noch nicht gesichert ist. Öffnen Sie ihn und versuchen Sie es dort erneut.',
    code_expired:
      'Dieser Code ist abgelaufen oder wurde zu oft eingegeben. Fordern Sie einen neuen an.',
    database_key_lost:
      'Dieses Telefon hat den Schlüssel zu seiner Kopie Ihres Tresors nicht mehr. Alles Gesicherte lässt sich neu herunterladen.',
    disk_full:
      'Der Speicher Ihres Telefons ist voll. Schaffen Sie Platz und versuchen Sie es erneut. Es wurde nichts gelöscht.',
    document_changed:
      'Ein Dokument wurde inzwischen geändert. Prüfen Sie es und versuchen Sie es erneut.',
    document_limit_reached: 'Ihr kostenloser Tarif hat keinen Platz für ein weiteres Dokument.',
    document_private: 'Private Dokumente lassen sich nicht teilen.',
    email_in_use: 'Diese E-Mail-Adresse gehört bereits zu einem anderen Konto.',
    expiry_out_of_range: 'Wählen Sie ein Datum zwischen heute und in {{maxDayCount}} Tagen.',
    file_not_stored: 'Die Datei dieses Dokuments ist noch nicht gesichert.',
    file_too_large: 'Diese Datei ist {{size}}\u00A0MB groß. Erlaubt sind {{maxSize}}\u00A0MB.',
    file_version_conflict:
      'Diese Datei wurde auf einem anderen Telefon ersetzt. Ihre bleibt als neues Dokument erhalten.',
    forbidden: 'Das ist nicht erlaubt.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Bitte versuchen Sie es gleich noch einmal.',
    invalid_code:
      'Dieser Code ist falsch. Prüfen Sie die neueste E-Mail und versuchen Sie es erneut.',
    invalid_credentials: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
    invalid_pdf: 'Diese Datei ist kein PDF oder sie ist beschädigt.',
    invalid_receipt: 'Der Store hat diesen Kauf nicht bestätigt.',
    invalid_request:
      'Diese Angaben wurden nicht angenommen. Prüfen Sie sie und versuchen Sie es erneut.',
    invalid_upload_ticket: 'Die Sicherung hat zu spät begonnen und wird wiederholt.',
    link_limit_reached: 'Ihr kostenloser Tarif hat keinen Platz für einen weiteren Link.',
    link_withdrawn: 'Dieser Link wurde zurückgezogen und lässt sich nicht mehr ändern.',
    mail_unavailable:
      'Wir konnten die E-Mail nicht senden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
    merge_limit_exceeded:
      'Das ist zu viel für ein PDF. Wählen Sie weniger Dokumente: höchstens {{maxMergeDocumentCount}} mit insgesamt {{maxMergePageCount}} Seiten.',
    merge_too_large: 'Diese Dokumente passen nicht lesbar in die Größenbegrenzung.',
    network:
      'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    not_found: 'Diesen Eintrag gibt es nicht mehr.',
    paid_feature_required: 'Dafür benötigen Sie Pro.',
    password_too_common:
      'Dieses Passwort ist zu verbreitet. Wählen Sie eines, das schwerer zu erraten ist.',
    pdf_password_incorrect: 'Mit diesem Passwort lässt sich das PDF nicht öffnen.',
    pdf_password_required: 'Dieses PDF ist mit einem Passwort geschützt.',
    pdf_too_complex:
      'Dieses PDF ist zu komplex. Drucken Sie es in ein neues PDF oder scannen Sie es.',
    purchase_in_use:
      'Dieser Kauf gehört zu einem anderen Konto. Melden Sie sich dort an, um ihn zu nutzen.',
    rate_limited: 'Zu viele Versuche. Versuchen Sie es in {{minuteCount}} Min. erneut.',
    recent_sign_in_required: 'Bitte bestätigen Sie noch einmal, dass Sie es sind.',
    redactions_outdated: 'Bei einem ersetzten Dokument müssen Sie zuerst die Schwärzungen prüfen.',
    request_too_large: 'Das ist zu groß zum Senden.',
    secret_store_failed:
      'Der sichere Speicher Ihres Telefons ist nicht verfügbar. Entsperren Sie das Telefon oder starten Sie es neu. Es wurde nichts gelöscht.',
    service_unavailable: 'Der Server ist ausgelastet. Bitte versuchen Sie es gleich noch einmal.',
    store_unavailable: 'Der Store ist nicht erreichbar. Bitte versuchen Sie es später erneut.',
    too_many_pages: 'Dieses PDF hat {{pageCount}} Seiten. Erlaubt sind {{maxPageCount}}.',
    unauthorized: 'Bitte melden Sie sich erneut an.',
    unknown: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
    unsupported_media_type: 'Dieser Dateityp wird nicht unterstützt.',
  },
});
