import { act, render, screen } from '@testing-library/react-native';
import React, { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { PING_TIMEOUT_MS } from '@/services/bridge/createCaller';
import { createFrameChannel } from '@/services/bridge/frameChannel';
import { serveJobs } from '@/services/bridge/serveJobs';
import { createWebViewCaller, RESTART_DELAY_MS } from '@/services/bridge/webViewCaller';

import { baseServices } from '../support/baseServices';

/** After "stuck.pdf" it receives nothing, like a thread in an endless loop. */
function createReceiver(onFrame) {
  let isBlocked = false;
  const channel = createFrameChannel(onFrame);
  const countPages = async (uri) =>
    uri === 'stuck.pdf' ? new Promise(() => (isBlocked = true)) : 3;
  serveJobs({ countPages }, channel);
  return (frame) => isBlocked || channel.receive(frame);
}

function Host({ ref, onReady, onFrame }) {
  const [receive] = useState(() => createReceiver(onFrame));
  useImperativeHandle(ref, () => ({ receive }));
  useEffect(() => void onReady(), [onReady]);
  return <View testID="web-view" />;
}

const advanceTime = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('after a stuck PDF is cancelled, every web view is unmounted and the next PDF opens', async () => {
  jest.useFakeTimers();
  const base = baseServices();
  const [call, callOtherHost] = [createWebViewCaller(base, Host), createWebViewCaller(base, Host)];
  render(
    <View>
      {base.hiddenViews.map((HiddenView, index) => (
        <HiddenView key={index} />
      ))}
    </View>,
  );
  const controller = new AbortController();
  await act(async () => {
    void callOtherHost('countPages', 'plan.pdf');
    call('countPages', 'stuck.pdf', { signal: controller.signal }).catch(() => null);
  });
  await advanceTime(1);
  expect(screen.getAllByTestId('web-view')).toHaveLength(2);

  controller.abort();
  const pageCount = call('countPages', 'plan.pdf');
  await advanceTime(PING_TIMEOUT_MS);
  expect(screen.queryByTestId('web-view')).toBeNull();
  await advanceTime(RESTART_DELAY_MS);
  expect(await pageCount).toBe(3);
});
