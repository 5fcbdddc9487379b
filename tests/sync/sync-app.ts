import { createHash, randomUUID } from 'node:crypto';
import { after, afterEach, before } from 'node:test';
import sharp from 'sharp';

import { startDevBackend } from '@/dev/backend/start';
import { DAY_MS } from '@/domain/local-time';
import { createAccountServices } from '@/services/account';
import { createApi } from '@/services/api-client';

import { createTestPhone } from '../support/test-phone';

export const SEONGSU = { lat: 37.5446, lng: 127.0559 };
export const NO_PLACE = { lat: null, lng: null, locationSource: null, placeName: null };
export const pinAt = (lat, lng) => ({ lat, lng, locationSource: 'manual', placeName: null });

let blankJpeg;

/** A real JPEG, as the server demands, whose comment says what it shows. */
export function photoOf(subject) {
  const comment = [0xff, 0xfe, 0, subject.length + 2, ...Buffer.from(subject)];
  return new Uint8Array([0xff, 0xd8, ...comment, ...blankJpeg.subarray(2)]);
}

export const subjectOf = (jpeg) => jpeg && Buffer.from(jpeg.subarray(6, 4 + jpeg[5])).toString();
export const keyOf = (subject) => createHash('sha256').update(photoOf(subject)).digest('hex');

const CAMERA_SIZE = ' at full size';
const SENSOR = { width: 4032, height: 3024 };
const codec = {
  size: async () => SENSOR,
  resize: async (jpeg) => photoOf(subjectOf(jpeg).replace(CAMERA_SIZE, '')),
};

export const newLogin = () => `${randomUUID()}@example.test`;
export const nextTurn = () => new Promise(setImmediate);

export async function until(condition) {
  const deadline = performance.now() + 20_000;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await nextTurn();
  }
}

/** The real client. A session's calls pass through `phone.network`, where a test can step in. */
function apiOf(phone, backend) {
  const api = createApi(backend.url);
  const watched = ([name, call]) => [
    name,
    (...args) => {
      phone.calls.push(name);
      return phone.network(name, () => call(...args), args);
    },
  ];
  return {
    ...api,
    signIn: (provider, proof) =>
      proof.login ? backend.signIn(proof.login, provider) : api.signIn(provider, proof),
    session: (caller) => Object.fromEntries(Object.entries(api.session(caller)).map(watched)),
  };
}

function launch(phone, backend, options) {
  const { core, killed } = phone.launch(options);
  const { meals } = core.stores;
  const services = createAccountServices(core, apiOf(phone, backend));
  const cameraFile = (subject) => phone.addTemporary(photoOf(subject + CAMERA_SIZE));

  const app = {
    ...services,
    ...core.stores,
    phone,
    core,
    killed,
    started: core.open().then(services.start),
    relaunch: (nextOptions) => launch(phone, backend, nextOptions),
    async restart() {
      const next = app.relaunch(options);
      await next.started;
      return next;
    },

    /** Skips the provider's pages. */
    signInAs(login) {
      phone.authorize = async () => ({ login });
      return app.account.signIn('google');
    },

    /** Saves as the shutter does, which leaves the photo still to be resized. */
    async shoot(subject = randomUUID()) {
      phone.now += 1;
      const moment = { capturedAt: new Date(phone.now).toISOString(), utcOffsetMin: 540 };
      const claim = (photo) => meals.add({ photo, moment, place: 'here' });
      return (await core.darkroom.keepOriginal(cameraFile(subject), claim))?.id;
    },
    async addMeal(subject, details = {}) {
      const id = await app.shoot(subject);
      await meals.edit(id, details);
      await core.tidy();
      return id;
    },
    async addMeals(count) {
      const ids = [];
      while (ids.length < count) ids.push(await app.addMeal());
      return ids;
    },
    replacePhoto: (id, subject) =>
      core.darkroom.develop({ uri: cameraFile(subject), ...SENSOR }, (photo) =>
        meals.replacePhoto(id, photo),
      ),

    rows: () => phone.sqlite.prepare('select * from meals order by id').all(),
    ids: () => app.rows().map(({ id }) => id),
    row: (id) => phone.sqlite.prepare('select * from meals where id = ?').get(id),
    photo: (id) => subjectOf(phone.files.get(app.row(id).photoLocalUri)),
  };
  return app;
}

/** Compiling SQL would otherwise be a sixth of the simulation's time. */
function reuseStatements(sqlite) {
  const [prepare, known] = [sqlite.prepare.bind(sqlite), new Map()];
  sqlite.prepare = (sql) => known.get(sql) ?? known.set(sql, prepare(sql)).get(sql);
}

/** Starts a backend for the enclosing file or suite, and makes phones that talk to it. */
export function withBackend(options = {}) {
  const phones = [];
  const world = {
    backend: null,

    async guest({ afterglowMs, ...extras } = {}) {
      const signInBrowser = { authorize: (url) => phone.authorize(url) };
      const phone = createTestPhone({ codec, signInBrowser, ...extras });
      reuseStatements(phone.sqlite);
      phone.calls = [];
      phone.mendNetwork = () => (phone.network = (_name, call) => call());
      phone.mendNetwork();
      phones.push(phone);
      const app = launch(phone, world.backend, { afterglowMs });
      await app.started;
      return app;
    },

    async signedIn(login = newLogin(), extras) {
      const app = await world.guest(extras);
      await app.signInAs(login);
      await app.sync.now();
      return app;
    },

    /** Two phones of one user, both with the same synced meal. */
    async pair(details) {
      const login = newLogin();
      const a = await world.signedIn(login);
      const id = await a.addMeal('rice', details);
      await a.sync.now();
      return { login, id, a, b: await world.signedIn(login) };
    },

    /** What the server holds for a user with no more than a page of meals. */
    async held(login) {
      const { token, userId } = await world.backend.signIn(login);
      const { batches } = await createApi(world.backend.url).session({ token }).pull(0, null);
      const entries = batches.flatMap((read) => read()).map(({ entry }) => entry);
      return { entries, photos: await world.backend.photoKeys(userId) };
    },

    sweepUploads: () => world.backend.sweep(new Date(Date.now() + 2 * DAY_MS)),

    discardPhones() {
      for (const phone of phones.splice(0)) {
        phone.kill();
        phone.sqlite.close();
      }
    },
  };

  before(async () => {
    const blank = { width: 8, height: 8, channels: 3, background: 'white' };
    blankJpeg = await sharp({ create: blank }).jpeg().toBuffer();
    world.backend = await startDevBackend({ store: 'memory', ...options });
  });
  afterEach(() => {
    world.backend.faults.clear();
    world.discardPhones();
  });
  after(() => world.backend.close());
  return world;
}

/** Syncs each phone in turn. */
export async function sync(...apps) {
  for (const app of apps) await app.sync.now();
}

/** Has `intercept` stand between the phone and the server, for the next call of that name. */
export function onNext(app, wanted, intercept) {
  app.phone.network = (name, call, args) => {
    if (name !== wanted) return call();
    app.phone.mendNetwork();
    return intercept(call, args);
  };
}

/** Runs `work` with a kill at its nth effect. Says whether it got that far. */
export async function killedAt(step, app, work) {
  let stepsLeft = step;
  app.phone.onStep = () => (stepsLeft -= 1) < 0 && app.phone.kill();
  await Promise.race([work(), app.killed]);
  app.phone.onStep = () => {};
  return stepsLeft < 0;
}

export const NOTHING_LEFT = { pending: 0, failed: 0, photosToFetch: 0 };
export const phaseOf = (app) => app.sync.state.getState().phase;
export const timesCalled = (app, name) => app.phone.calls.filter((call) => call === name).length;
