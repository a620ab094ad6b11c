export default {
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
    'It has no column of web addresses. Choose an OPML file, or an export in CSV or HTML.',
  'error.noUsableRows':
    'None of its rows could be used. The first is row {row}, “{value}”. {reason}',
  'error.tooManyRows': 'It has more than {most} rows. Split it and import each part.',
  'error.ambiguousDates':
    'The date “{value}” in row {row} could have the day or the month first, and the other dates don’t settle which.',
  'error.importIsPage':
    'It is a web page, not an export. To save a page, paste its address in Add.',
  'error.importIsFeed':
    'It is one site’s feed, not a list of sites. To follow the site, paste its address in Add.',
  'error.importIsPdf': 'It is a PDF. To listen to it, choose Add PDF.',
  'error.importIsWorkbook': 'It is a spreadsheet or Office file. Save it as CSV and choose that.',
  'error.importIsJson':
    'It is a JSON file. Export from the other app as CSV, HTML or OPML instead.',
  'error.notAnExport': 'It isn’t an OPML file, or an export in CSV or HTML.',
  'error.noExportInZip': 'It is a ZIP file with no CSV, HTML or OPML export inside.',
  'error.damagedZip':
    'The ZIP file is damaged or needs a password. Download it again, or unzip it and choose the file inside.',
};
