import { keywordOf } from './labels.js';

const LONGEST_NAME = 40;

// The likeliest name comes first: Matter's "Saved" is a yes or no, beside a column of dates.
const FIELD_NAMES = Object.entries({
  link: `url link href uri address webaddress articleurl originalurl givenurl resolvedurl itemurl
    pageurl sourceurl urls links`,
  title:
    'title articletitle resolvedtitle giventitle itemtitle pagetitle headline name description',
  date: `timeadded saveddate datesaved savedat savedon dateadded addeddate adddate addedat addedon
    created createdat createdon creationdate datecreated createddate timestamp lastinteractiondate
    added date time saved`,
  folder: 'folder foldername collection list category',
  status: 'status location state',
  read: 'read isread',
  archived: 'archived isarchived archive',
  finishedAt: 'archivedat readat',
  queued: 'inqueue toread',
  tags: 'tags documenttags tagnames labels tag keywords',
  author: 'author authors publishedby byline',
  text: 'contenthtml htmlcontent html content articletext fulltext body text',
  copyName: 'slug fileid filename',
}).map(([meaning, names]) => [meaning, names.split(/\s+/)]);

// The fields that tell which app wrote an export.
const APP_FIELDS = {
  instapaper: ['folder', 'selection'],
  pinboard: ['href', 'description', 'time'],
  raindrop: ['folder', 'excerpt'],
  wallabag: ['mimetype', 'creationdate'],
};

/**
 * What a table's headings or an object's keys mean, as `{ columns, app }`. `columns` gives the
 * index for each meaning that was found.
 */
export function describeFields(headings) {
  const names = headings.map((heading) =>
    heading.length > LONGEST_NAME ? '' : keywordOf(heading.replace(/\(.*\)/, '')),
  );
  const columns = {};
  for (const [meaning, knownNames] of FIELD_NAMES) {
    const name = knownNames.find((known) => names.includes(known));
    if (name) columns[meaning] = names.indexOf(name);
  }
  const app = Object.keys(APP_FIELDS).find((name) =>
    APP_FIELDS[name].every((field) => names.includes(field)),
  );
  return { columns, app };
}
