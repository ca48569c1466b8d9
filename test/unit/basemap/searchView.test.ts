import { cameraOver, createSearchView, createMapSource } from '@/core/basemap/searchView';

const FOUND = { lat: 51.5, lng: -0.12, query: 'downing', formattedAddress: '10 Downing St' };

test('the place that was found stays in the middle when the keyboard closes', () => {
  const view = createSearchView();
  view.resize({ width: 390, height: 260 });
  view.jumpTo(cameraOver(FOUND));
  view.resize({ width: 390, height: 600 });
  expect(view.settled.get().toScreen(FOUND)).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(300),
  });
});

test('a project keeps the address only while the view is near it', () => {
  const addressAt = (lat: number) =>
    createMapSource(cameraOver({ lat, lng: -0.12 }), FOUND).map.formattedAddress;
  expect([addressAt(51.505), addressAt(51.6)]).toEqual(['10 Downing St', null]);
});
