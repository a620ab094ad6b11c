export default {
  // What stands for the site of an added file
  'item.epubSite': 'Your books',
  'item.htmlSite': 'Your saved pages',
  'item.mdSite': 'Your texts',
  'item.txtSite': 'Your texts',

  // Why an added file can't be read aloud
  'reason.epubLocked': 'This book is locked with DRM.',
  'reason.epubLockedDetail': 'Only its seller’s app can open it. A DRM-free copy will work here.',
  'reason.epubDamaged': 'This book is damaged.',
  'reason.epubDamagedDetail': 'Its chapters can’t be opened. Another copy may work.',
  'reason.noText': 'This has no words to read aloud.',
  'reason.noTextDetail': 'It may be all pictures, tables or code.',

  // Why one row failed
  'import.noAddress': 'It has no web address.',
  'import.notAnAddress': 'Its link isn’t a web address.',
  'import.notUtf8':
    'A letter in its link couldn’t be read, because the file isn’t UTF-8. Save it as “CSV UTF-8” and import it again.',
  'import.unclosedQuote': 'It has a quotation mark that is never closed.',
  'import.extraCells': 'It has more cells than the table has columns.',
  'import.roundedDate':
    'A spreadsheet rounded its date to {date}. Import the file as the other app exported it.',
  'import.cutShort': 'The file stops before its end, so sites after this one may be missing.',

  // Why a file can't be imported
  'error.emptyImport': 'It is empty. Export it again from the other app.',
  'error.noSavedLinks': 'It is an export, but there are no saved links in it.',
  'error.noFeedsListed': 'It is an OPML file, but it lists no feeds.',
  'error.noLinkColumn':
    'It has no column of web addresses. Choose an OPML file, or an export in CSV, HTML or JSON.',
  'error.noLinksInJson': 'It is a JSON file with no saved links in it.',
  'error.damagedJson':
    'It isn’t valid JSON, so it may have been cut short or edited. Choose the file as it was exported.',
  'error.noUsableRows':
    'None of its rows could be used. The first is row {row}, “{value}”. {reason}',
  'error.tooManyRows': 'It has more than {most} rows. Split it and import each part.',
  'error.tooManyElements': 'It has more parts than Earleaf can read.',
  'error.tooManyFeeds': 'It lists more than {most} sites, which is more than Earleaf can follow.',
  'error.ambiguousDates':
    'The date “{value}” in row {row} could have the day or the month first, and the other dates don’t settle which.',
  'error.importIsPage': 'It is a web page, not an export. To listen to it, add it as a file.',
  'error.importIsFeed':
    'It is one site’s feed, not a list of sites. To follow the site, paste its address in Add.',
  'error.importIsDocument':
    'It is a PDF or a book, not an export. To listen to it, add it as a file.',
  'error.importIsWorkbook': 'It is a spreadsheet. Save it as CSV and choose that.',
  'error.importIsOfficeFile':
    'It is an Office file. Save a document as PDF, EPUB or plain text, or a spreadsheet as CSV, and choose that.',
  'error.unknownFileKind':
    'Earleaf can’t read this kind of file. You can add a PDF, an EPUB, or a text, Markdown or HTML file, an export from another app (OPML, CSV, HTML, JSON or ZIP), or an Earleaf backup.',
  'error.noExportInZip':
    'It is a ZIP file with no CSV, HTML, JSON or OPML export inside. To add a PDF, an EPUB, or a text, Markdown or HTML file, unzip it first.',
  'error.tooManyFiles': 'It has more than {most} files inside.',
  'error.tooManyLines': 'It has more than {most} lines.',
  'error.tooManyParagraphs': 'It has more than {most} paragraphs.',
  'error.bookTooLong': 'Its text is larger than the {megabytes} MB limit.',
  'error.damagedZip':
    'The ZIP file is damaged or needs a password. Download it again, or unzip it and choose the file inside.',
};
