import { stampAfter } from './meal';
import { mealDetailsSchema, type MealDetails } from './meal-schema';
import { isAutomaticStep, isCoveredBy, mergePlace, PLACE_FIELDS, placeOf } from './sync-place';
import { wireEntrySchema, type WireEntry } from './wire';

/** All that devices share of a meal. A photo has no key until it is uploaded. */
export type MealVersion = Omit<WireEntry, 'photoRemoteKey'> & { photoRemoteKey: string | null };
export type LostValues = Partial<MealDetails>;

export const VERSION_FIELDS = Object.keys(wireEntrySchema.shape) as (keyof MealVersion)[];

const SINGLE_FIELDS = (Object.keys(mealDetailsSchema.shape) as (keyof MealDetails)[]).filter(
  (field) => !PLACE_FIELDS.some((placeField) => placeField === field),
);

export const isSameVersion = (a: MealVersion, b: MealVersion) =>
  VERSION_FIELDS.every((field) => a[field] === b[field]);

/** One device's version, and a test of whether that device changed what it started from. */
type Side = { version: MealVersion; changed(differs: (start: MealVersion) => boolean): boolean };

const changedField = ({ version, changed }: Side, field: keyof MealVersion) =>
  changed((start) => start[field] !== version[field]);

const pick = (values: LostValues, fields: (keyof MealDetails)[]): LostValues =>
  Object.fromEntries(fields.map((field) => [field, values[field]]));

// A pin's first name looks the same whether typed or looked up, so beside an edit it counts.
const mayHaveTypedName = (from: MealVersion, to: MealVersion) =>
  to.locationSource === 'manual' &&
  to.placeName !== from.placeName &&
  to.updatedAt > from.updatedAt;

const editedPlace = (from: MealVersion, to: MealVersion) =>
  !isAutomaticStep(from, to) || mayHaveTypedName(from, to);

function editsOf(side: Side): LostValues {
  const fields = SINGLE_FIELDS.filter((field) => changedField(side, field));
  const moved = side.changed((start) => editedPlace(start, side.version));
  return { ...pick(side.version, fields), ...(moved && placeOf(side.version)) };
}

/** Those of the values that the meal doesn't hold, or null if it holds them all. */
export function missingFrom(meal: MealDetails, values: LostValues): LostValues | null {
  const fields = SINGLE_FIELDS.filter((field) => field in values && values[field] !== meal[field]);
  const place = placeOf({ ...meal, ...values });
  const missing = { ...pick(values, fields), ...(!isCoveredBy(place, meal) && place) };
  return Object.keys(missing).length > 0 ? missing : null;
}

/** With nothing shared, the two are copies of one meal, as after a phone is restored. */
const wasEdited = (
  { createdAt, updatedAt }: MealVersion,
  other: MealVersion,
  base?: MealVersion,
) =>
  base ? updatedAt !== base.updatedAt : updatedAt !== createdAt && updatedAt !== other.updatedAt;

/**
 * Settles this phone's version with the server's: the later stamp wins, and the server's wins a
 * tie. `shared` is the last version that both agreed on, then each that was sent with no answer.
 * Null means that the server has gone back to before all of those, and has nothing to add.
 */
export function merge(
  mine: MealVersion,
  theirs: WireEntry,
  shared: MealVersion[],
): { merged: MealVersion; lost: LostValues | null; myPhotoLost: boolean } | null {
  if (shared[0] && theirs.updatedAt < shared[0].updatedAt) return null;

  // The server's version may build on any shared one, so a value from any of them is not its own.
  const server: Side = { version: theirs, changed: (differs) => shared.every(differs) };
  const phone: Side = { version: mine, changed: (differs) => !shared[0] || shared.some(differs) };
  const [winner, loser] = mine.updatedAt > theirs.updatedAt ? [phone, server] : [server, phone];

  const earlier = shared.filter(({ updatedAt }) => updatedAt < winner.version.updatedAt);
  const merged = { ...winner.version, ...mergePlace(winner.version, loser.version, earlier) };

  // A replaced photo's files are removed, so going back to it could leave the meal with none.
  if (changedField(loser, 'photoRemoteKey') && !changedField(winner, 'photoRemoteKey')) {
    merged.photoRemoteKey = loser.version.photoRemoteKey;
    if (winner === server && merged.photoRemoteKey !== theirs.photoRemoteKey) {
      merged.updatedAt = stampAfter(theirs.updatedAt, 0);
    }
  }

  const loserWasEdited = wasEdited(loser.version, winner.version, shared[0]);
  // After a push with no answer, nobody can tell if the winner removed the fix or never saw it.
  const fixInDoubt =
    shared[0]?.lat === null && mine.locationSource === 'auto' && merged.lat === null;
  const lost = { ...(loserWasEdited && editsOf(loser)), ...(fixInDoubt && placeOf(mine)) };
  const myPhotoLost =
    loserWasEdited &&
    merged.photoRemoteKey !== mine.photoRemoteKey &&
    changedField(phone, 'photoRemoteKey');
  return { merged, lost: missingFrom(merged, lost), myPhotoLost };
}
