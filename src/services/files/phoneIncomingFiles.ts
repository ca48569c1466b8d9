import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

import { getFileNameFromUrl } from '@/core/incoming/getFileNameFromUrl';
import type { IncomingFile, IncomingFiles } from '@/types/files.types';

import { pickedOnPhone } from './phoneFileServices';
import { freshCacheFolder } from './phoneFileStore';

/** Any other URL, such as the sign-in redirect or a path into the app's own data, is ignored. */
const FILE_URL_PATTERN = Platform.OS === 'android' ? /^content:\/\// : /^file:\/\//;
/** Where iOS puts the copy that it makes for the app. */
const INBOX_URL_PATTERN = /^file:.*Inbox\/[^/]+$/;
const LAUNCH_URL_KEY = 'incoming.launchUrl';

/** Stores `url`, and resolves to whether the previous launch with a file had the same one. */
async function recordLaunchUrl(url: string): Promise<boolean> {
  const previousUrl = await AsyncStorage.getItem(LAUNCH_URL_KEY);
  await AsyncStorage.setItem(LAUNCH_URL_KEY, url);
  return url === previousUrl;
}

export function createIncomingFiles(): IncomingFiles {
  const folder = freshCacheFolder('incoming');
  const queue: IncomingFile[] = [];
  let subscriber: ((incoming: IncomingFile) => void) | null = null;
  let receivedCount = 0;

  function deliverFile(incoming: IncomingFile): void {
    if (subscriber) subscriber(incoming);
    else queue.push(incoming);
  }

  addEventListener('url', ({ url }) => {
    if (FILE_URL_PATTERN.test(url)) deliverFile({ url, mayBeRedelivered: false });
  });
  void getInitialURL().then(async (url) => {
    if (!url || !FILE_URL_PATTERN.test(url)) return;
    const mayBeRedelivered =
      Platform.OS === 'android' && (await recordLaunchUrl(url).catch(() => true));
    deliverFile({ url, mayBeRedelivered });
  });

  return {
    subscribe(listener) {
      subscriber = listener;
      queue.splice(0).forEach(deliverFile);
      return () => {
        if (subscriber === listener) subscriber = null;
      };
    },
    async receive(url) {
      // Android would use the sender's display name unchecked, if the target were the folder.
      const name = getFileNameFromUrl(url);
      const copy = new File(folder, `${++receivedCount}${/\.\w+$/.exec(name)?.[0] ?? ''}`);
      const source = new File(url);
      await (INBOX_URL_PATTERN.test(url) ? source.move(copy) : source.copy(copy));
      return pickedOnPhone(copy.uri, name);
    },
  };
}
