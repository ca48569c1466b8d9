import assert from 'node:assert/strict';
import type { IncomingMessage, RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, test, type TestContext } from 'node:test';

import { createNominatim } from '../../server/src/geocoding/nominatim';
import { listen, shutDown } from '../browser/support/hosts';
import { bearing, call, setUpServer } from './support/visitor';

const LICENCE = 'Data © OpenStreetMap contributors, ODbL 1.0. http://osm.org/copyright';
const ITEM = {
  display_name: '10, Downing Street',
  lat: '51.5034',
  lon: '-0.1276',
  licence: LICENCE,
};

async function startNominatim(context: TestContext, handler: RequestListener) {
  const server = await listen(handler);
  context.after(() => shutDown(server));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/osm/`;
}

describe('GET /geocode', () => {
  const site = setUpServer();

  async function searchOver(context: TestContext, handler: RequestListener) {
    const settings = { NOMINATIM_URL: await startNominatim(context, handler) };
    const { url } = await site.backend.start(settings, {});
    return (q: string, init = {}) => call(`${url}/geocode?${new URLSearchParams({ q })}`, init);
  }

  test('passes the search on as text, and gives up to 5 places with their credit', async (context) => {
    const asked: IncomingMessage[] = [];
    const search = await searchOver(context, (request, response) => {
      asked.push(request);
      response.end(JSON.stringify(Array(7).fill(ITEM)));
    });
    const { json } = await search(' Rue\né &limit=40#x ', { headers: { 'accept-language': 'fr' } });
    const place = { formattedAddress: ITEM.display_name, lat: 51.5034, lng: -0.1276 };
    assert.deepEqual(json, Array(5).fill({ ...place, credit: LICENCE }));
    assert.equal(asked[0].url, '/osm/search?q=Rue+%C3%A9+%26limit%3D40%23x&format=jsonv2&limit=5');
    assert.equal(asked[0].headers['accept-language'], 'fr');
  });

  test('gives an empty list only when nothing matches', async (context) => {
    let answer: RequestListener = (_, response) => response.end('[]');
    const search = await searchOver(context, (request, response) => answer(request, response));
    assert.deepEqual((await search('Downing')).json, []);

    const failures: RequestListener[] = [
      (_, response) => response.writeHead(503).end('Query took too long to process.'),
      (_, response) => response.writeHead(400).end('{"error":{"message":""Downing""}}'),
      (_, response) => response.end('<p>Downing'),
      (_, response) => response.end(JSON.stringify([{ ...ITEM, lat: 'north' }])),
      (_, response) => response.destroy(),
    ];
    for (answer of failures) {
      const { status, json } = await search('Downing');
      assert.deepEqual([status, json.error], [503, 'geocoder_failed']);
    }
    assert.match(site.backend.logLines.join(''), /Nominatim answered 503/);
    assert.doesNotMatch(site.backend.logLines.join(''), /Downing/);
  });

  test('gives up on a geocoder that never answers', async (context) => {
    const geocode = createNominatim(await startNominatim(context, () => {}), 50);
    await assert.rejects(geocode('Downing'), /could not be reached in time/);
  });

  test('says so when no geocoder is set up', async () => {
    const { url } = await site.backend.start({}, {});
    const { status, json } = await call(`${url}/geocode?q=Downing`);
    assert.deepEqual([status, json.error], [503, 'geocoder_not_set_up']);
  });

  test('refuses an empty or overlong search, and a token that has ended', async () => {
    for (const query of ['', 'q=', 'q=+%00', 'q=a&q=b', `q=${'a'.repeat(201)}`]) {
      assert.equal((await call(`${site.url}/geocode?${query}`)).json.error, 'invalid_query');
    }
    assert.equal((await call(`${site.url}/geocode?q=${'a'.repeat(200)}`)).status, 200);
    assert.equal((await call(`${site.url}/geocode?q=London`, bearing('ended'))).status, 401);
  });
});
