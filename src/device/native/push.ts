import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as newId } from 'uuid';
import { SECOND } from '../../../domain/dates';
import { languageFor, TEXT } from '../../../locales';
import type { PushGateway, PushMessage } from '../push';
import { untilOnScreen } from './foreground';
import { locale } from './locale';
import { channelOf, createTapRelay, notificationFor } from './notifications';
import { storage } from './storage';

const TOKEN_KEY = 'push-token';
const SOONEST_TRIGGER = 5 * SECOND;

const taps = createTapRelay();
let hasReadLaunchTap = false;

/** With no push vendor to issue a token, it only names this installation. */
async function installationToken() {
  const token = (await storage.getMany([TOKEN_KEY]))[TOKEN_KEY] ?? `${Platform.OS}:${newId()}`;
  await storage.setMany({ [TOKEN_KEY]: token });
  return token;
}

async function prepare(message: PushMessage) {
  const id = channelOf(message.silent);
  await notifee.createChannel({
    id,
    // Channels are listed in Android's settings, so they follow the system's language.
    ...TEXT[languageFor(locale)].channels[id],
    ...(message.silent
      ? { importance: AndroidImportance.LOW, vibration: false }
      : { importance: AndroidImportance.HIGH, sound: 'default' }),
  });
  taps.shown(message.id);
  return notificationFor(message);
}

export const push: PushGateway = {
  async register() {
    // A prompt needs a screen, and the answer is remembered for the whole session.
    await untilOnScreen();
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? installationToken() : null;
  },

  onMessage(handler) {
    // Not at start-up: Android reads it from the screen, and a background start has none.
    if (!hasReadLaunchTap) {
      hasReadLaunchTap = true;
      notifee.getInitialNotification().then(
        launch => taps.tapped(launch?.notification),
        () => undefined,
      );
    }
    return taps.subscribe(handler);
  },

  show: async message => void (await notifee.displayNotification(await prepare(message))),

  async schedule(messages) {
    await notifee.cancelTriggerNotifications();
    for (const message of messages) {
      await notifee.createTriggerNotification(await prepare(message), {
        type: TriggerType.TIMESTAMP,
        // notifee throws for a time that has passed, as one may have while we got here.
        timestamp: Math.max(message.at, Date.now() + SOONEST_TRIGGER),
      });
    }
  },

  clear: () => notifee.cancelAllNotifications(),
};

/** For the entry point: the system can start the app for a tap before it has any screen. */
export function listenForNotificationTaps(): void {
  const onEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) taps.tapped(detail.notification);
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
}
