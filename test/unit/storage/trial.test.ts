import { holdTrial, releaseTrial } from '@/store/persistence/heldTrial';

import { createDisk, cutOffAfter, leftBehindOn } from '../../support/disk';
import { launch, PICTURE } from '../../support/launch';
import { draw, room, swapPicture } from './drawings';

async function trial() {
  const disk = createDisk();
  const app = await launch(disk, null);
  await app.begin(room());
  draw(app, 3);
  const traces = () => [...disk.keys(), ...disk.files.keys(), ...app.files.scratch.keys()];
  return { disk, app, traces };
}

async function heldTrial() {
  const started = await trial();
  started.app.dispatch(holdTrial());
  await started.app.settle();
  return started;
}

const ownedByAnn = ({ project, history }) => ({ project: { ...project, ownerId: 'ann' }, history });

test('a trial writes nothing, and its files go when it closes', async () => {
  const { disk, app, traces } = await trial();
  await swapPicture(app, 'straight.png');
  await app.setForeground(false);
  expect([...disk.keys(), ...disk.files.keys()]).toEqual([]);
  await app.close();
  expect(traces()).toEqual([]);
});

test('signing in makes the trial a saved project, with its undo stack', async () => {
  const { disk, app } = await heldTrial();
  const drawn = app.snapshot();
  await app.signIn('ann');
  app.dispatch(releaseTrial());
  await app.save();
  expect(app.status()).toBe('saved');
  expect(disk.keys().filter((key) => key.includes(':trial:'))).toEqual([]);

  const next = await launch(disk);
  expect(await next.open(drawn.project.id)).toEqual(ownedByAnn(drawn));
  expect(await next.files.read('plan.png')).toEqual(PICTURE);
});

test('a trial comes back after the app is killed during sign-in', async () => {
  const { disk, app } = await heldTrial();
  const next = await launch(disk, null);
  expect(next.snapshot()).toEqual(app.snapshot());
  expect(next.status()).toBe('trial');

  await next.signIn('ann');
  await next.close();
  expect((await launch(disk, null)).snapshot()).toBeNull();
  expect((await launch(disk)).names()).toEqual(['Untitled']);
  expect(disk.files.get('plan.png')).toEqual(PICTURE);
});

test('a damaged stored trial does not hide a later one', async () => {
  const { disk, app } = await trial();
  disk.values.set('ambit:project:trial:damaged', '{');
  app.dispatch(holdTrial());
  await app.settle();
  expect((await launch(disk, null)).snapshot()).toEqual(app.snapshot());
});

test('a damaged stored trial is reported at one launch only', async () => {
  const disk = createDisk(new Map([['ambit:project:trial:damaged', '{']]));
  expect((await launch(disk, null)).state().saving.news).toMatch(/trial drawing. It was damaged/);
  expect((await launch(disk, null)).state().saving.news).toBeNull();
});

test('killed at any step of being taken over, a trial ends as exactly one project', async () => {
  for (let steps = 0, wasCut = true; wasCut; steps++) {
    const { disk, app } = await heldTrial();
    const drawn = app.snapshot();
    const cut = cutOffAfter(disk, steps);
    await app.signIn('ann');
    await app.save();
    wasCut = cut.wasReached;

    const next = await launch(leftBehindOn(disk));
    await next.close();
    expect(next.names()).toEqual(['Untitled']);
    expect(await next.open(drawn.project.id)).toEqual(ownedByAnn(drawn));
    expect(await next.files.read('plan.png')).toEqual(PICTURE);
  }
});

test('a cancelled sign-in takes the trial off the disk and leaves it on screen', async () => {
  const { disk, app, traces } = await heldTrial();
  app.dispatch(releaseTrial());
  draw(app, 2);
  await app.save();
  expect(await app.files.read('plan.png')).toEqual(PICTURE);

  const afterKill = leftBehindOn(disk);
  expect((await launch(afterKill, null)).snapshot()).toBeNull();
  expect([...afterKill.keys(), ...afterKill.files.keys()]).toEqual([]);
  await app.close();
  expect(traces()).toEqual([]);
});

test('discarding a held trial leaves nothing', async () => {
  const { app, traces } = await heldTrial();
  await app.close();
  expect(traces()).toEqual([]);
});
