import { defineTranslations } from '../define-translations';

export const vault = defineTranslations({
  en: {
    quota: '{{documentCount}}/{{maxDocumentCount}} documents',
    emptyTitle: 'Your vault is empty',
    emptyMessage:
      'Scan a certificate or a reference, or import a PDF. Nobody sees it until you share it.',
    search: 'Search titles and text',
    filters: { private: 'Private', expiring: 'Expiring', unlinked: 'Unlinked' },
    noMatches: 'No matching documents',
    showAll: 'Show all documents',
    expired: 'Expired',
    validUntil: 'Valid until {{date}}',
    syncStates: {
      local: 'Waiting for backup',
      uploading: 'Backing up {{percent}}%',
      synced: 'Backed up',
      failed: 'Not backed up',
    },
    uploadProgress: 'Backup progress',
    backupFailed: '{{reason}} What you saved stays on this phone.',
    fileMissing: 'Waiting for its file',
    fileOnOtherPhone:
      'The file is still on the phone that added this document. Open the app there while it is online.',
    notDownloaded: 'The file is not on this phone yet',
    previewFailed: 'The pages cannot be shown',
    firstPage: 'Preview of the first page',
    sharedIn: 'Shared in',
    showAllLinks: 'Show all {{linkCount}} links',
    sharingNotes: {
      private: 'Private documents never appear in a link.',
      notShared: 'No link shows this document.',
      fileQueued: 'Recipients will see this document once its file is backed up.',
      redactionsOutdated: 'Recipients get the new file only after you confirm its black boxes.',
      replacementQueued: 'Recipients get the new file once it is backed up.',
    },
    quotedLabel: '“{{label}}”',
    truncatedLabels: '{{labels}} and {{remainingCount}} others',
    stillShared: '“{{title}}” is still shared',
    privacyQueued_one:
      'You made it private, but the link {{labels}} still shows it until this change reaches the server.',
    privacyQueued_other:
      'You made it private, but the links {{labels}} still show it until this change reaches the server.',
    deletionQueued_one: 'The link {{labels}} still shows it until the deletion reaches the server.',
    deletionQueued_other:
      'The links {{labels}} still show it until the deletion reaches the server.',
    signedTitle: 'Digitally signed',
    signedMessage:
      'Links show a cleaned copy without the digital signature. Use “Send PDF” to pass on the signed original.',
    replace: 'Replace',
    replaceHint: 'Use a new scan or PDF. Details and links are kept.',
    deleteTitle: 'Delete “{{title}}”?',
    deleteMessage: 'The document and its file will be deleted for good.',
    deleteShared_one: 'It will disappear from the link {{labels}}.',
    deleteShared_other: 'It will disappear from the links {{labels}}.',
  },
  de: {
    quota: '{{documentCount}}/{{maxDocumentCount}} Dokumente',
    emptyTitle: 'Ihr Tresor ist leer',
    emptyMessage:
      'Scannen Sie ein Zertifikat oder Zeugnis oder importieren Sie ein PDF. Niemand sieht es, bevor Sie es teilen.',
    search: 'Titel und Text durchsuchen',
    filters: { private: 'Privat', expiring: 'Läuft ab', unlinked: 'Ohne Station' },
    noMatches: 'Keine passenden Dokumente',
    showAll: 'Alle Dokumente anzeigen',
    expired: 'Abgelaufen',
    validUntil: 'Gültig bis {{date}}',
    syncStates: {
      local: 'Sicherung steht aus',
      uploading: 'Wird gesichert: {{percent}} %',
      synced: 'Gesichert',
      failed: 'Nicht gesichert',
    },
    uploadProgress: 'Fortschritt der Sicherung',
    backupFailed: '{{reason}} Was Sie gespeichert haben, bleibt auf diesem Telefon.',
    fileMissing: 'Datei fehlt noch',
    fileOnOtherPhone:
      'Die Datei liegt noch auf dem Telefon, mit dem das Dokument hinzugefügt wurde. Öffnen Sie dort die App, während es online ist.',
    notDownloaded: 'Die Datei ist noch nicht auf diesem Telefon',
    previewFailed: 'Die Seiten lassen sich nicht anzeigen',
    firstPage: 'Vorschau der ersten Seite',
    sharedIn: 'Geteilt über',
    showAllLinks: 'Alle {{linkCount}} Links anzeigen',
    sharingNotes: {
      private: 'Private Dokumente erscheinen nie in einem Link.',
      notShared: 'Kein Link zeigt dieses Dokument.',
      fileQueued: 'Empfänger sehen dieses Dokument, sobald die Datei gesichert ist.',
      redactionsOutdated:
        'Empfänger erhalten die neue Datei erst, wenn Sie die Schwärzungen bestätigt haben.',
      replacementQueued: 'Empfänger erhalten die neue Datei, sobald sie gesichert ist.',
    },
    quotedLabel: '„{{label}}“',
    truncatedLabels: '{{labels}} und {{remainingCount}} weitere',
    stillShared: '„{{title}}“ wird noch geteilt',
    privacyQueued_one:
      'Sie haben das Dokument als privat markiert. Der Link {{labels}} zeigt es aber noch, bis die Änderung den Server erreicht.',
    privacyQueued_other:
      'Sie haben das Dokument als privat markiert. Die Links {{labels}} zeigen es aber noch, bis die Änderung den Server erreicht.',
    deletionQueued_one:
      'Der Link {{labels}} zeigt das Dokument noch, bis die Löschung den Server erreicht.',
    deletionQueued_other:
      'Die Links {{labels}} zeigen das Dokument noch, bis die Löschung den Server erreicht.',
    signedTitle: 'Digital signiert',
    signedMessage:
      'Links zeigen eine bereinigte Kopie ohne die digitale Signatur. Das signierte Original geben Sie mit „PDF senden“ weiter.',
    replace: 'Ersetzen',
    replaceHint: 'Neuer Scan oder neues PDF. Angaben und Links bleiben erhalten.',
    deleteTitle: '„{{title}}“ löschen?',
    deleteMessage: 'Das Dokument wird samt Datei endgültig gelöscht.',
    deleteShared_one: 'Es verschwindet auch aus dem Link {{labels}}.',
    deleteShared_other: 'Es verschwindet auch aus den Links {{labels}}.',
  },
});
