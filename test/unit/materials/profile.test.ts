import { unzipSync } from 'fflate';

import { EMPTY_PROFILE, upsertSavedMaterial } from '@/core/profile/profileEdits';
import { listOwnerIds } from '@/core/storage/listProjects';
import { mergeProjects } from '@/store/library/mergeProjects';
import { deleteProjectsOf } from '@/store/library/projectActions';
import {
  addSavedMaterial,
  changeCurrency,
  editQuote,
  saveBusiness,
} from '@/store/profile/pricingActions';
import { editProfile } from '@/store/profile/profileActions';

import { createDisk, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';
import { createMaterial } from '../../support/materials';
import { createImageSheet } from '../../support/projects';

const PROFILE_KEY = 'ambit:profile:ann:current';
const BUSINESS = {
  name: 'Ann’s Gardens',
  contact: '1 Farm Road',
  logo: { jpegBase64: '/9j/2Q==', widthPx: 1, heightPx: 1 },
  tax: { name: 'VAT', percent: 20 },
};

function createSaved(name, price, currency = 'USD') {
  const { id, ...material } = createMaterial({ name, price: String(price) });
  return { material, currency };
}

const savePrice = (app, name, price) =>
  app.dispatch(editProfile(upsertSavedMaterial(createSaved(name, price))));

const listPrices = (app) =>
  app.state().profile.savedMaterials.map(({ material }) => [material.name, material.price]);

async function launchWithProfile(disk = createDisk()) {
  const app = await launch(disk);
  app.dispatch(saveBusiness(BUSINESS));
  await savePrice(app, 'Turf', 5);
  return app;
}

test('materials and business details survive a restart', async () => {
  const disk = createDisk();
  await launchWithProfile(disk);
  expect((await launch(leftBehindOn(disk))).state().profile).toEqual({
    savedMaterials: [createSaved('Turf', 5)],
    business: BUSINESS,
    currency: null,
  });
});

test('a material replaces the saved one of the same name in any letter case', async () => {
  const app = await launchWithProfile();
  await savePrice(app, 'TURF', 6);
  expect(listPrices(app)).toEqual([['TURF', 6]]);
});

test('two tabs keep each other’s materials', async () => {
  const disk = createDisk();
  const [firstTab, secondTab] = [await launch(disk), await launch(disk)];
  await savePrice(firstTab, 'Turf', 5);
  await savePrice(secondTab, 'Mulch', 40);
  expect(listPrices(secondTab)).toEqual([
    ['Mulch', 40],
    ['Turf', 5],
  ]);
});

test.each(['bob', null])('the next user, %s, sees nothing of the profile', async (userId) => {
  const app = await launchWithProfile();
  await app.signIn(userId);
  await app.settle();
  expect(app.state().profile).toEqual(EMPTY_PROFILE);
});

test('an account that has only a profile is still listed as an owner', async () => {
  const disk = createDisk();
  await launchWithProfile(disk);
  expect(await listOwnerIds(disk.storage)).toEqual(['ann']);
});

test('removing an account’s projects removes its profile', async () => {
  const disk = createDisk();
  const app = await launchWithProfile(disk);
  await app.dispatch(deleteProjectsOf('ann'));
  expect([...disk.values.keys()].filter((key) => key.includes(':ann:'))).toEqual([]);
});

test('a profile from a newer version is not written over', async () => {
  const disk = createDisk(new Map([[PROFILE_KEY, '{"version":99}']]));
  await launchWithProfile(disk);
  expect(disk.values.get(PROFILE_KEY)).toBe('{"version":99}');
});

test('a damaged profile is set aside, and saving continues', async () => {
  const disk = createDisk(new Map([[PROFILE_KEY, '{"vers']]));
  await launchWithProfile(disk);
  expect(disk.values.get('ambit:profile:ann:damaged')).toBe('{"vers');
  expect(listPrices(await launch(leftBehindOn(disk)))).toEqual([['Turf', 5]]);
});

describe('an old project', () => {
  async function saveQuotedProject() {
    const app = await launchWithProfile();
    const id = await app.begin(createImageSheet());
    app.dispatch(addSavedMaterial(createSaved('Turf', 5), new Set()));
    app.dispatch(editQuote((quote) => quote));
    await app.close();
    return { app, id };
  }

  test('keeps its price after the saved one changes', async () => {
    const { app, id } = await saveQuotedProject();
    await savePrice(app, 'Turf', 9);
    expect((await app.open(id)).project.materials).toMatchObject([{ price: 5 }]);
  });

  test('keeps its tax after the business’s changes', async () => {
    const { app, id } = await saveQuotedProject();
    app.dispatch(saveBusiness({ ...BUSINESS, tax: null }));
    expect((await app.open(id)).project.quote?.tax).toEqual(BUSINESS.tax);
  });

  test('is not merged with a project in another currency', async () => {
    const { app, id } = await saveQuotedProject();
    const otherId = await app.begin(createImageSheet());
    app.dispatch(changeCurrency('EUR'));
    await app.close();
    expect(await app.dispatch(mergeProjects([id, otherId].map(app.place), 'Both'))).toMatchObject({
      reason: expect.stringContaining('USD and EUR'),
    });
  });
});

test('a saved price in another currency is not copied into a project', async () => {
  const app = await launchWithProfile();
  await app.begin(createImageSheet());
  app.dispatch(addSavedMaterial(createSaved('Tatami', 9000, 'JPY'), new Set()));
  expect(app.snapshot().project).toMatchObject({ currency: 'USD', materials: [{ price: null }] });
});

test('correcting a project’s currency corrects that of its saved prices', async () => {
  const app = await launchWithProfile();
  await app.begin(createImageSheet());
  app.dispatch(addSavedMaterial(createSaved('Turf', 5), new Set()));
  app.dispatch(changeCurrency('GBP'));
  expect(app.state().profile.savedMaterials).toEqual([createSaved('Turf', 5, 'GBP')]);
});

describe('a trial’s materials', () => {
  async function startTrial(disk) {
    const app = await launch(disk, null);
    await app.begin(createImageSheet());
    await savePrice(app, 'Mulch', 40);
    return app;
  }

  test('are not stored', async () => {
    const disk = createDisk();
    await startTrial(disk);
    expect([...disk.values.keys()].filter((key) => key.includes('profile'))).toEqual([]);
  });

  test('are dropped when it closes', async () => {
    const app = await startTrial(createDisk());
    await app.close();
    expect(app.state().profile).toEqual(EMPTY_PROFILE);
  });

  test('join the account that signs in', async () => {
    const disk = createDisk();
    await launchWithProfile(disk);
    const app = await startTrial(leftBehindOn(disk));
    await app.signIn('ann');
    await app.settle();
    expect(listPrices(app)).toEqual([
      ['Turf', 5],
      ['Mulch', 40],
    ]);
  });
});

describe('a backup', () => {
  async function createAccountBackup() {
    const app = await launchWithProfile();
    await app.exportBackup('all');
    return app.shared[0].bytes;
  }

  test('of the account restores its profile on another device', async () => {
    const app = await launch(createDisk());
    await app.restoreBackup(await createAccountBackup());
    expect(app.state().profile).toMatchObject({
      savedMaterials: [createSaved('Turf', 5)],
      business: BUSINESS,
    });
  });

  test('replaces no saved price', async () => {
    const app = await launch(createDisk());
    await savePrice(app, 'Turf', 9);
    await app.restoreBackup(await createAccountBackup());
    expect(listPrices(app)).toEqual([['Turf', 9]]);
  });

  test('of one project has no profile', async () => {
    const app = await launchWithProfile();
    await app.begin(createImageSheet());
    await app.exportBackup('open');
    expect(Object.keys(unzipSync(app.shared[0].bytes))).not.toContain('profile.json');
  });
});
