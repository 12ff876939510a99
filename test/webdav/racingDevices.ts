import { setTimeout } from 'node:timers/promises';

import { createRandom } from '../../dev/data/random';
import { SYNC_LOGIN } from '../../dev/syncLogin';
import { clock as systemClock } from '../../src/adapters/clock';
import { HOUR_MS } from '../../src/constants/time';
import { createSyncRepository } from '../../src/database/syncRepository';
import { createAccountStorage } from '../../src/services/sync/accountStorage';
import { createSyncRunner } from '../../src/services/sync/syncRunner';
import { createSyncDevice } from '../support/webdav/syncDevice';

const CLOCK_OFFSETS_MS = [-HOUR_MS, 0, HOUR_MS];
const INITIAL_PLACE_COUNT = 6;
const ROUND_COUNT = 8;
const MAX_PAUSE_MS = 40;
const SETTLING_ROUND_COUNT = 3;

/** A device without a scheduler, whose clock runs in real time. */
export async function connectDevice(url: string, { clockOffsetMs = 0, login = SYNC_LOGIN } = {}) {
  const clock = { ...systemClock, now: () => new Date(Date.now() + clockOffsetMs) };
  const device = createSyncDevice({ clock });
  await device.connect(url, login);
  const syncRepository = createSyncRepository(device.database, device.placeRepository);
  const accountStorage = createAccountStorage({ ...device, syncRepository });
  const runner = createSyncRunner({ ...device, syncRepository, accountStorage });

  return {
    ...device,
    syncNow: () => runner.enqueueSync('manual'),
    /** Unlike Sync now, this sync stops at an unchanged ETag. */
    syncAutomatically: () => runner.enqueueSync('automatic'),
  };
}

async function makeRandomChange(device, random) {
  const { placeService, addPhoto } = device;
  // Names of one length keep the file size constant, which provokes equal ETags on nginx.
  const name = `Place ${random.nextInteger(1000, 9999)}`;
  const places = (await device.getSnapshot()).filter(({ photoHash }) => photoHash !== 'missing');
  if (places.length === 0) return device.addPlaceWithPhoto(name);

  const { id } = random.pickItem(places);
  const makeChange = random.pickItem([
    () => device.addPlace(name),
    () => device.addPlaceWithPhoto(name, 200_000),
    () => placeService.updatePlace(id, { name }),
    () => placeService.setVisited(id, true),
    async () => placeService.updatePlace(id, { photoId: await addPhoto(20_000) }),
    () => placeService.updatePlace(id, { photoId: null }),
    () => placeService.deletePlaces([id]),
  ]);
  return makeChange();
}

async function runRandomRounds(device, random) {
  for (let round = 0; round < ROUND_COUNT; round++) {
    await makeRandomChange(device, random);
    await device.syncAutomatically();
    await setTimeout(random.nextInteger(0, MAX_PAUSE_MS));
  }
}

/**
 * Lets three devices change places and sync at the same time, then sync in turn. Returns them with
 * every record version that they wrote.
 */
export async function raceDevices(url: string, seed: number) {
  const devices = [];
  const writtenRecords = [];
  for (const clockOffsetMs of CLOCK_OFFSETS_MS) {
    const device = await connectDevice(url, { clockOffsetMs });
    device.placeRepository.subscribe(({ origin, records }) => {
      if (origin === 'local') writtenRecords.push(...records);
    });
    devices.push(device);
  }
  for (let index = 0; index < INITIAL_PLACE_COUNT; index++) {
    await devices[0].addPlaceWithPhoto('Place 0000');
  }
  for (const device of devices) await device.syncNow();

  await Promise.all(
    devices.map((device, index) => runRandomRounds(device, createRandom(seed * 10 + index))),
  );
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const device of devices) await device.syncAutomatically();
  }
  return { devices, writtenRecords };
}
