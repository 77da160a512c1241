import { randomUUID } from 'node:crypto';

import { getEventDetails } from '@hoopfed/core';
import { memoize } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createReminderReconciler, reminderStatusStore } from '@/components/schedule/reminderReconciler';
import { ApiError } from '@/services/api';
import { updateProfile } from '@/store/actions/profile';
import { createEvents, deleteEvents, updateEvents } from '@/store/actions/schedule';

import { TEST_TIME_ZONE } from '../support/fakes';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/phone';
import { createPlayer } from '../support/player';
import { EVENING_GAME_FORM } from '../support/schedule';
import { setUpBackend } from '../support/suites';

const backend = setUpBackend();
let player, phone, store, sessionStore;

const listRecords = (kind) => [...store.getRecords()[kind].values()];
const addGame = (fields, getId = () => randomUUID()) => createEvents(store, { ...EVENING_GAME_FORM, ...fields }, getId);
const editEvent = (event, fields) =>
  updateEvents(store, [event], { ...getEventDetails(event, TEST_TIME_ZONE), ...fields });

beforeEach(async () => {
  player = await createPlayer(backend);
  phone = createPhone(backend, player.session);
  ({ store, sessionStore } = await launchApp(phone));
});

afterEach(async () => {
  await store.sync();
  store.stopSync();
});

describe('schedule writes', () => {
  test('an offline game re-scores today’s meal as the server does later', async () => {
    await player.logMeal();
    await store.sync();
    phone.isOnline = false;
    await addGame({ time: '15:30' });
    const offlineMeals = listRecords('meals');
    expect(offlineMeals[0].context.hoursUntilGame).toBe(3);

    phone.isOnline = true;
    await store.sync();
    expect((await player.pullAll()).meals).toEqual(offlineMeals);
  });

  test('deleting the game offline restores the meal’s rest-day score', async () => {
    const { body: restDayMeal } = await player.logMeal();
    await addGame({ time: '15:30' });
    await store.sync();
    phone.isOnline = false;
    await deleteEvents(store, listRecords('scheduleEvents'));
    expect(listRecords('meals')).toEqual([restDayMeal]);
  });

  test('a series that is submitted three times is stored once', async () => {
    const getId = memoize(() => randomUUID());
    await Promise.all([1, 2, 3].map(() => addGame({ isWeekly: true }, getId)));
    await store.sync();
    expect((await player.pullAll()).scheduleEvents).toHaveLength(3);
  });

  test('an edit of one occurrence is not sent before its series is created', async () => {
    const sentMethods = [];
    phone.interceptRequest = (request, deliverRequest) => {
      if (request.method === 'POST') throw new ApiError(503, { code: 'unavailable', message: 'Try again.' });
      sentMethods.push(request.method);
      return deliverRequest();
    };
    await addGame({ isWeekly: true });
    await editEvent(listRecords('scheduleEvents')[1], { opponent: 'Lakeview' });
    await store.sync();
    expect(sentMethods).not.toContain('PUT');
  });
});

describe('reminders', () => {
  let notifier, reconcileReminders;

  beforeEach(() => {
    notifier = phone.services.notifier;
    const isSignedIn = () => sessionStore.state.getState().playerStore === store;
    reconcileReminders = createReminderReconciler(store, notifier, isSignedIn);
  });

  async function addGameWithReminder() {
    await addGame();
    await reconcileReminders();
    return listRecords('scheduleEvents')[0];
  }

  test('a reminder moves with its event', async () => {
    await editEvent(await addGameWithReminder(), { time: '20:30' });
    await reconcileReminders();
    expect(await notifier.listScheduled()).toMatchObject([{ remindAt: '2027-01-13T22:30:00.000Z' }]);
  });

  test('deleting an event cancels its reminder', async () => {
    await deleteEvents(store, [await addGameWithReminder()]);
    await reconcileReminders();
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('turning reminders off cancels them', async () => {
    await addGameWithReminder();
    await updateProfile(store, { remindersEnabled: false });
    await reconcileReminders();
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const scheduleSpy = vi.spyOn(notifier, 'schedule');
    await addGameWithReminder();
    await reconcileReminders();
    expect(scheduleSpy).toHaveBeenCalledOnce();
  });

  test('permission is requested once, after the first event is saved', async () => {
    const permissionSpy = vi.spyOn(notifier, 'requestPermission');
    await reconcileReminders();
    expect(permissionSpy).not.toHaveBeenCalled();

    await addGameWithReminder();
    await addGameWithReminder();
    expect(permissionSpy).toHaveBeenCalledOnce();
  });

  test('a denied permission is reported', async () => {
    vi.spyOn(notifier, 'requestPermission').mockResolvedValue(false);
    await addGameWithReminder();
    expect(reminderStatusStore.getState().isBlocked).toBe(true);
  });

  test('reminders are scheduled once permission is granted in the system settings', async () => {
    vi.spyOn(notifier, 'requestPermission').mockResolvedValue(false);
    await addGameWithReminder();
    vi.spyOn(notifier, 'hasPermission').mockResolvedValue(true);
    await reconcileReminders();
    expect(await notifier.listScheduled()).toHaveLength(1);
  });

  test('a sign-out during a run leaves nothing scheduled', async () => {
    const scheduleReminder = notifier.schedule;
    notifier.schedule = async (reminder) => {
      await sessionStore.signOut();
      await scheduleReminder(reminder);
    };
    await addGame({ isWeekly: true });
    await reconcileReminders();
    expect(await notifier.listScheduled()).toEqual([]);
  });
});
