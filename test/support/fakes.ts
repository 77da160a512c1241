import { createFakePlateReader } from '../../dev/server/fakePlateReader';

export const TEST_TIME_ZONE = 'America/New_York';
/** Wednesday 13 January 2027, 12:30 in TEST_TIME_ZONE. */
export const TEST_START_TIME = '2027-01-13T17:30:00.000Z';

/** A clock that moves only when a test moves it. */
function createFakeClock() {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    getNow: () => new Date(timeMs),
    setTime(instant) {
      timeMs = new Date(instant).getTime();
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}

function createRecordingMailer() {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
  };
}

/** The fakes that both backends share. A test may replace their methods, and `resetFakes` restores them. */
export function createBackendFakes() {
  const clock = createFakeClock();
  const mailer = createRecordingMailer();
  const plateReader = createFakePlateReader();
  return {
    clock,
    mailer,
    plateReader,
    resetFakes() {
      Object.assign(clock, createFakeClock());
      Object.assign(mailer, createRecordingMailer());
      Object.assign(plateReader, createFakePlateReader());
    },
  };
}
