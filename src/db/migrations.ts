/** Columns are named after the record fields, so that rows need no renaming. */
const SCHEMA_1 = `
CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE drafts (
  key TEXT PRIMARY KEY,
  form TEXT NOT NULL,
  recordId TEXT,
  formValues TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE photos (
  path TEXT PRIMARY KEY,
  size INTEGER NOT NULL,
  crc32 INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  draftKey TEXT REFERENCES drafts (key) ON DELETE SET NULL
) STRICT;
CREATE INDEX photosByDraft ON photos (draftKey) WHERE draftKey IS NOT NULL;

CREATE TABLE idols (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  genre TEXT,
  photoPath TEXT REFERENCES photos (path),
  color TEXT NOT NULL,
  fanSince TEXT,
  notes TEXT,
  isMain INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX idolsSingleMain ON idols (isMain) WHERE isMain = 1;
CREATE INDEX idolsByPhoto ON idols (photoPath);

CREATE TABLE anniversaries (
  id TEXT PRIMARY KEY,
  idolId TEXT REFERENCES idols (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  kind TEXT NOT NULL,
  month INTEGER NOT NULL,
  day INTEGER NOT NULL,
  year INTEGER,
  yearly INTEGER NOT NULL,
  reminders TEXT NOT NULL,
  notificationIds TEXT NOT NULL DEFAULT '[]',
  createdAt TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX anniversariesByIdol ON anniversaries (idolId);
CREATE INDEX anniversariesByMonth ON anniversaries (month, day);

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  icon TEXT NOT NULL,
  archived INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL,
  searchText TEXT NOT NULL
) STRICT;

CREATE TABLE merchItems (
  id TEXT PRIMARY KEY,
  idolId TEXT REFERENCES idols (id) ON DELETE SET NULL,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  status TEXT NOT NULL,
  photoPath TEXT REFERENCES photos (path),
  price INTEGER CHECK (price BETWEEN 1 AND 99999999),
  quantity INTEGER NOT NULL,
  purchaseDate TEXT,
  expectedDate TEXT,
  createdAt TEXT NOT NULL,
  searchName TEXT NOT NULL,
  sortName TEXT NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT
) STRICT;
CREATE INDEX merchItemsByCreation ON merchItems (createdAt);
CREATE INDEX merchItemsByIdol ON merchItems (idolId, createdAt);
CREATE INDEX merchItemsByPurchaseDate ON merchItems (purchaseDate);
CREATE INDEX merchItemsByPrice ON merchItems (price);
CREATE INDEX merchItemsByName ON merchItems (sortName);
CREATE INDEX merchItemsByPhoto ON merchItems (photoPath);
CREATE INDEX merchItemsByExpectedDate ON merchItems (expectedDate) WHERE expectedDate IS NOT NULL;

CREATE TABLE diaryEntries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  title TEXT NOT NULL,
  kind TEXT NOT NULL,
  idolId TEXT REFERENCES idols (id) ON DELETE SET NULL,
  venue TEXT,
  seat TEXT,
  reminders TEXT NOT NULL,
  ticketStatus TEXT,
  resultDate TEXT,
  paymentDeadline TEXT,
  createdAt TEXT NOT NULL,
  searchVenue TEXT NOT NULL,
  searchText TEXT NOT NULL,
  text TEXT
) STRICT;
CREATE INDEX diaryEntriesByDate ON diaryEntries (date);
CREATE INDEX diaryEntriesByIdol ON diaryEntries (idolId, date);
CREATE INDEX diaryEntriesByMonthDay ON diaryEntries (substr(date, 6), date);
CREATE INDEX diaryEntriesByTicket ON diaryEntries (ticketStatus) WHERE ticketStatus IS NOT NULL;
CREATE INDEX diaryEntriesByVenue ON diaryEntries (venue, searchVenue, date) WHERE venue IS NOT NULL;

CREATE TABLE diaryEntryPhotos (
  entryId TEXT NOT NULL REFERENCES diaryEntries (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  photoPath TEXT NOT NULL REFERENCES photos (path),
  PRIMARY KEY (entryId, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX diaryEntryPhotosByPhoto ON diaryEntryPhotos (photoPath);

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 99999999),
  idolId TEXT REFERENCES idols (id) ON DELETE SET NULL,
  categoryId TEXT NOT NULL REFERENCES categories (id),
  date TEXT NOT NULL,
  merchItemId TEXT REFERENCES merchItems (id) ON DELETE SET NULL,
  diaryEntryId TEXT REFERENCES diaryEntries (id) ON DELETE SET NULL,
  createdAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  notes TEXT
) STRICT;
CREATE INDEX expensesByDate ON expenses (date);
CREATE INDEX expensesByIdol ON expenses (idolId, date);
CREATE INDEX expenseAmountsByIdol ON expenses (idolId, amount);
CREATE UNIQUE INDEX expensesByMerchItem ON expenses (merchItemId) WHERE merchItemId IS NOT NULL;
CREATE INDEX expensesByDiaryEntry ON expenses (diaryEntryId) WHERE diaryEntryId IS NOT NULL
`;

/** The script at index n migrates `user_version` n to n + 1. A released script is never edited. */
export const MIGRATIONS: readonly string[] = [SCHEMA_1];

export const SCHEMA_VERSION = MIGRATIONS.length;
