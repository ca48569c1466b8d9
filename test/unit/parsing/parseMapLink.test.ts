import { parseMapLink } from '@/core/parsing/parseMapLink';

test.each([
  'https://www.google.com/maps/@51.5,-0.12,17z',
  'https://www.google.com/maps/place/Oak+Farm/@51.6,-0.3,17z/data=!4m6!3m5!8m2!3d51.5!4d-0.12!16s',
  `https://www.google.com/maps/place/51%C2%B030'00.0%22N+0%C2%B007'12.0%22W/@51.6,-0.3,17z`,
  'https://www.google.com/maps/search/?api=1&query=51.5%2C-0.12',
  'https://www.google.com/maps/search/51.5,+-0.12?entry=tts',
  'maps.google.com/?q=loc:51.5,-0.12',
  'Oak Farm https://maps.apple.com/?address=1%20High%20St&ll=51.5,-0.12&q=Oak%20Farm',
  'https://maps.apple.com/place?coordinate=51.5,-0.12&name=Pin',
  'https://www.openstreetmap.org/#map=17/51.5/-0.12',
  'https://www.openstreetmap.org/?mlat=51.5&mlon=-0.12#map=12/51.6/-0.3',
  'https://www.bing.com/maps?cp=51.5%7E-0.12&lvl=16',
  'https://waze.com/ul?ll=51.5%2C-0.12&navigate=yes',
  'https://yandex.com/maps/?ll=-0.12%2C51.5&z=16',
  'geo:51.5,-0.12',
  'GEO:51.5,-0.12,30;u=35',
  'geo:51.5,-0.12?z=17',
  'geo:0,0?q=51.5,-0.12(Oak Farm)',
])('%s gives its position', (link) => {
  expect(parseMapLink(link)).toEqual({ kind: 'position', position: { lat: 51.5, lng: -0.12 } });
});

test.each(['geo:0,0?q=10+Downing+St', 'https://www.google.com/maps/place/10%20Downing%20St/'])(
  '%s gives its address',
  (link) => expect(parseMapLink(link)).toEqual({ kind: 'address', address: '10 Downing St' }),
);

test.each(['https://maps.app.goo.gl/Ab12Cd', 'https://maps.google.com/?q=%E0%A4%A', 'geo:95,10'])(
  '%s holds no position',
  (link) => expect(parseMapLink(link)).toEqual({ kind: 'opaque' }),
);

test.each(['10 Downing St', '51.5, -0.12', 'Flat 2/1, St. Mary Rd'])('%s is not a link', (text) => {
  expect(parseMapLink(text)).toBeNull();
});
