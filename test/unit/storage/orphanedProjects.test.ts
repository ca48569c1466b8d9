import { findOwnerByProjectName } from '@/store/library/orphanedProjects';

import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';
import { room } from './drawings';

test.each([
  [['Back lawn', 'Untitled'], ' back  LAWN ', 'ann'],
  [['Back lawn', 'Untitled'], 'lawn', null],
  [['Back lawn', 'Untitled'], 'Untitled', null],
  [['Untitled', 'Untitled copy'], 'Untitled', 'ann'],
])('with the projects %j, the name %j finds the owner %s', async (names, typedName, ownerId) => {
  const app = await launch(createDisk(), 'ann');
  for (const name of names) await app.begin(room(), name);
  await app.signIn('bob');
  expect(await app.dispatch(findOwnerByProjectName(['ann'], typedName))).toBe(ownerId);
});
