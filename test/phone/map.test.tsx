import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';

import { MapNotices } from '@/components/map/MapNotices';
import { SheetMap } from '@/components/map/SheetMap';
import { createImageryFeeds } from '@/services/basemap/imageryFeeds';
import { toolChosen } from '@/store/editor/editorSlice';

import { layerOf, createMapSheet, places } from '../support/projects';
import { TOUCH_OPTIONS } from '../support/touches';
import { renderOnMapCanvas } from './support/mapCanvas';
import { nativeMap } from './support/nativeMap';

const LAWN = layerOf(places([51.5, -0.12], [51.5, -0.1197], [51.5002, -0.1197]));
const IMAGERY = {
  tileUrl: 'tiles/{z}/{x}/{y}',
  deepestLevel: 21,
  provider: 'Google Maps',
  credit: 'Imagery ©2027',
};

const natives = (name: string) => screen.UNSAFE_root.findAll(({ type }) => type === `MLRN${name}`);
const propsOf = (name: string) => natives(name).map(({ props }) => props);
const focusedFeatures = () =>
  JSON.parse(propsOf('GeoJSONSource').find(({ id }) => id === 'focused').data).features;

async function showMap(inLoupe = false) {
  const source = { describe: async () => IMAGERY, probe: jest.fn() };
  const canvas = await renderOnMapCanvas(
    createMapSheet([LAWN]),
    (view) => (
      <>
        <SheetMap live={view.live} settled={view.settled} inLoupe={inLoupe} />
        <MapNotices view={view} />
      </>
    ),
    ({ device }) => ({ imageryOf: createImageryFeeds(source, device.online) }),
  );
  fireEvent(screen.UNSAFE_root.findAll(({ props }) => props.onLayout)[0], 'layout');
  return { ...canvas, source };
}

beforeEach(() => jest.clearAllMocks());

test('the native map gets the imagery, the shape and its vertices, and takes no touches', async () => {
  await showMap();
  const [map] = propsOf('MapView');
  expect(map).toMatchObject({
    dragPan: false,
    touchZoom: false,
    touchRotate: false,
    touchPitch: false,
  });
  expect(propsOf('RasterSource')).toMatchObject([
    { tiles: [IMAGERY.tileUrl], tileSize: 256, maxzoom: 21 },
  ]);
  const [shape, ...dots] = focusedFeatures();
  expect(shape.geometry.coordinates).toEqual([
    [
      [-0.12, 51.5],
      [-0.1197, 51.5],
      [-0.1197, 51.5002],
      [-0.12, 51.5],
    ],
  ]);
  expect(dots.flatMap(({ geometry }) => geometry.coordinates)).toHaveLength(3);
  // A layer that waits to go under one that the style lacks is never shown.
  const inStyle = JSON.parse(map.mapStyle).layers.map(({ id }) => id);
  expect(inStyle).toEqual(expect.arrayContaining(propsOf('Layer').map(({ beforeId }) => beforeId)));
  expect(screen.getByText('Google Maps')).toBeTruthy();
  expect(screen.getByText('Imagery ©2027')).toBeTruthy();
});

test('the camera follows the stage, but only once the map is ready', async () => {
  const { view } = await showMap();
  const { setStop } = nativeMap.MLRNCameraModule;
  const jumpTo = (lat: number) =>
    act(() => view.jumpTo({ center: { lat, lng: 0 }, scale: 2 ** 15 }));
  const stopAt = (lat: number) =>
    expect.objectContaining({ center: [0, expect.closeTo(lat, 9)], zoom: 15, duration: 0 });

  jumpTo(10);
  expect(setStop).not.toHaveBeenCalled();
  fireEvent(natives('MapView')[0], 'didFinishLoadingStyle');
  jumpTo(20);
  expect(setStop.mock.calls.map(([, stop]) => stop)).toEqual([stopAt(10), stopAt(20)]);
});

test('a dragged shape leaves the map, which then does nothing until the finger lifts', async () => {
  const { view, startTouch, dispatch } = await showMap();
  act(() => void dispatch(toolChosen('select')));
  const start = view.live.get().toScreen(LAWN.vertices[0]);
  const touch = startTouch(start, TOUCH_OPTIONS);
  const dragBy = (deltaX) => act(() => void touch.move({ ...start, x: start.x + deltaX }, []));
  dragBy(10);
  expect(focusedFeatures()).toEqual([]);
  const [atFirstFrame] = propsOf('MapView');
  dragBy(20);
  expect(propsOf('MapView')[0]).toBe(atFirstFrame);
  act(touch.cancel);
  expect(focusedFeatures()[0].geometry.type).toBe('Polygon');
});

test('offline, the imagery goes and the shape stays', async () => {
  const { device } = await showMap();
  await act(async () => device.online.set(false));
  expect(screen.getByText('Map unavailable offline')).toBeTruthy();
  expect(natives('RasterSource')).toHaveLength(0);
  expect(focusedFeatures()[0].geometry.type).toBe('Polygon');
  await act(async () => device.online.set(true));
  expect(natives('RasterSource')).toHaveLength(1);
});

test('a build without a tile key shows the missing-key notice', async () => {
  await renderOnMapCanvas(createMapSheet([LAWN]), (view) => <MapNotices view={view} />);
  expect(screen.getByText('No imagery: this app has no map key')).toBeTruthy();
});

test("the loupe's map can be clipped, and fetches no deeper tiles than the stage", async () => {
  await showMap(true);
  expect(natives(Platform.OS === 'android' ? 'AndroidTextureMapView' : 'MapView')).toHaveLength(1);
  expect(propsOf('RasterSource')).toMatchObject([{ maxzoom: 19 }]);
});

test('a failed tile in the native log is looked into', async () => {
  const { source } = await showMap();
  const [log] = nativeMap.MLRNLogModule.onLog.mock.lastCall;
  log({
    level: 'error',
    tag: 'Mbgl',
    message: 'Failed to load tile 19/1/2 for source imagery: HTTP status code 429',
  });
  await waitFor(() => expect(source.probe).toHaveBeenCalled(), { timeout: 20_000 });
});

test('tile requests name the app', async () => {
  await showMap();
  const headers = nativeMap.MLRNTransformRequestModule.addHeader.mock.calls.map((call) =>
    call.slice(1),
  );
  expect(headers).toEqual(
    Platform.OS === 'ios'
      ? [['/v1/2dtiles/', 'X-Ios-Bundle-Identifier', 'app.ambit.measure']]
      : [
          ['/v1/2dtiles/', 'X-Android-Package', 'app.ambit.measure'],
          ['/v1/2dtiles/', 'X-Android-Cert', 'AB01CD'],
        ],
  );
});
