const LIVE = 'where deletedAt is null';
// The filters ride along, so that a rare one is answered from the index alone.
const ORDER_TAIL = 'capturedAt, id, mealType, wouldEatAgain';
const SHARED_COLUMNS = `id, photoRemoteKey, capturedAt, utcOffsetMin, mealType, title, note, rating,
  wouldEatAgain, calories, proteinG, carbsG, fatG, fiberG, sugarG, sodiumMg, lat, lng, placeName,
  locationSource, createdAt, updatedAt`;
const RELEASE_OLD_PHOTOS = `insert into loosePhotos
  select old.photoId union all select old.lostPhotoId where old.lostPhotoId is not null
  on conflict do nothing`;

export const diary = [
  `create table meals (
    id text primary key,
    ownerId text,
    deletedAt text,
    searchText text not null,
    photoId text not null,
    photoState text not null,
    photoLocalUri text not null,
    photoRemoteKey text,
    capturedAt text not null,
    utcOffsetMin integer not null,
    mealType text not null,
    title text,
    note text,
    rating integer,
    wouldEatAgain integer not null,
    calories integer,
    proteinG real,
    carbsG real,
    fatG real,
    fiberG real,
    sugarG real,
    sodiumMg integer,
    lat real,
    lng real,
    placeName text,
    locationSource text,
    awaiting text,
    createdAt text not null,
    updatedAt text not null,
    revision integer not null default 1,
    syncedRevision integer not null default 0,
    sharedRevision integer not null default 0,
    serverVersion integer not null default 0,
    syncFailure text,
    lostValues text,
    lostPhotoId text,
    syncState text as (case
      when ownerId is null then 'local'
      when lostValues is not null or lostPhotoId is not null then 'conflict'
      when revision > syncedRevision then 'pending'
      else 'synced' end),
    localDay text as (date(capturedAt, utcOffsetMin || ' minutes')) stored,
    caloriesHighRank integer as (coalesce(calories, -1000000)),
    caloriesLowRank integer as (coalesce(-calories, -1000000)),
    ratingHighRank integer as (coalesce(rating, -10)),
    ratingLowRank integer as (coalesce(-rating, -10))
  ) strict`,
  `create index mealsByDay on meals (localDay, ${ORDER_TAIL}) ${LIVE}`,
  `create index mealsByCaloriesHigh on meals (caloriesHighRank, ${ORDER_TAIL}) ${LIVE}`,
  `create index mealsByCaloriesLow on meals (caloriesLowRank, ${ORDER_TAIL}) ${LIVE}`,
  `create index mealsByRatingHigh on meals (ratingHighRank, ${ORDER_TAIL}) ${LIVE}`,
  `create index mealsByRatingLow on meals (ratingLowRank, ${ORDER_TAIL}) ${LIVE}`,
  `create index mealsByPlace on meals (lat, lng, mealType, wouldEatAgain, deletedAt) ${LIVE} and lat is not null`,
  `create index mealsByAge on meals (createdAt) ${LIVE}`,
  `create index guestMeals on meals (ownerId) ${LIVE} and ownerId is null`,
  `create index mealsToResize on meals (photoState, capturedAt) ${LIVE} and photoState = 'original'`,
  `create index mealsToName on meals (awaiting, capturedAt) ${LIVE} and awaiting = 'name'`,
  `create index mealsToFetch on meals (photoState, capturedAt, id) ${LIVE} and photoState = 'remote'`,
  `create index mealsToSend on meals (id) where ownerId is not null and revision > syncedRevision`,
  `create index mealsThatFailed on meals (syncFailure) where syncFailure is not null`,

  `create table loosePhotos (photoId text primary key) strict, without rowid`,
  `create trigger claimPhoto after insert on meals begin
    delete from loosePhotos where photoId = new.photoId;
  end`,
  `create trigger swapPhoto after update of photoId, lostPhotoId, deletedAt on meals
  when new.photoId != old.photoId or new.lostPhotoId is not old.lostPhotoId
    or new.deletedAt is not null begin
    ${RELEASE_OLD_PHOTOS};
    delete from loosePhotos where photoId in (new.photoId, new.lostPhotoId) and new.deletedAt is null;
  end`,
  `create trigger releasePhoto after delete on meals begin
    ${RELEASE_OLD_PHOTOS};
  end`,

  `create table account (
    userId text primary key,
    provider text not null,
    displayName text,
    email text,
    signedInAt text not null,
    checkpoint text,
    pulledVersion integer not null default 0
  ) strict`,
  `create table erasures (id integer primary key) strict`,
  `create table tombstones (id text primary key, deletedAt text not null) strict, without rowid`,
  `create table heldBack (id text primary key, change text not null) strict`,

  `create table sharedVersions as select ${SHARED_COLUMNS} from meals`,
  `create index sharedVersionsByMeal on sharedVersions (id, updatedAt)`,
  `create trigger keepSharedVersion before update of revision on meals
  when old.revision = old.sharedRevision and new.revision > old.revision begin
    insert into sharedVersions select ${SHARED_COLUMNS} from meals where id = old.id;
  end`,
  `create trigger dropSharedVersions after delete on meals begin
    delete from sharedVersions where id = old.id;
  end`,
];
