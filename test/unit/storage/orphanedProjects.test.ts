import { findOwnerByText } from '@/store/library/orphanedProjects';

import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';
import {
  createImageSheet,
  createMapSheet,
  layerOf,
  places,
  rectangle,
} from '../../support/projects';
import { room } from './drawings';

const ADDRESSES = {
  '1 Mill Lane': [{ lat: 45.0005, lng: -93 }],
  Minneapolis: [{ lat: 45.01, lng: -93 }],
};

/** Returns the owner that Bob finds with `text`, once Ann has left one project. */
async function findOwner(sheet, name, text) {
  const app = await launch(createDisk(), 'ann');
  await app.begin(sheet, name);
  await app.signIn('bob');
  const geocode = async (query) => ADDRESSES[query] ?? [];
  return app.dispatch((dispatch, getState, services) =>
    findOwnerByText(['ann'], text)(dispatch, getState, { ...services, geocode }),
  );
}

test.each([
  ['Back lawn', ' back  LAWN ', 'ann'],
  ['Back lawn', 'lawn', null],
  ['Back lawn', '', null],
  ['Untitled', 'Untitled', null],
  ['Untitled copy', 'Untitled copy', null],
  ['Sample plan', 'Sample plan', null],
])('with a project named %j, the name %j finds the owner %s', async (name, text, ownerId) => {
  expect(await findOwner(room(), name, text)).toBe(ownerId);
});

test.each([
  ['2.412 m2', 'ann'],
  ['25.96 ft²', 'ann'],
  ['2.4 m²', null],
])('with a total of 2.412 m², %j finds the owner %s', async (text, ownerId) => {
  const sheet = createImageSheet([layerOf(rectangle(0, 0, 201, 120))]);
  expect(await findOwner(sheet, 'Untitled', text)).toBe(ownerId);
});

test.each(['2 m²', '21.53 ft²'])('the round total %j finds no owner', async (text) => {
  expect(await findOwner(room(), 'Untitled', text)).toBeNull();
});

test.each([
  ['1 Mill Lane', 'ann'],
  ['45.0005, -93', 'ann'],
  ['Minneapolis', null],
])('with a field on a map, the place %j finds the owner %s', async (text, ownerId) => {
  const sheet = createMapSheet([layerOf(places([45, -93], [45, -92.999], [44.999, -93]))]);
  expect(await findOwner(sheet, 'Untitled', text)).toBe(ownerId);
});
