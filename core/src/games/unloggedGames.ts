import { maxBy } from 'es-toolkit';

import { getEventEndMs, type ScheduleEvent } from '../schedule';
import type { GameLog } from './schema';

/** A log without an `eventId` matches every game on its date. */
function isLogOfGame(log: GameLog, game: ScheduleEvent): boolean {
  return log.eventId ? log.eventId === game.id : log.playedOn === game.localDate;
}

/** Returns the latest game in `events` that has ended by `now` and has no log. */
export function findUnloggedGame(
  events: readonly ScheduleEvent[],
  gameLogs: readonly GameLog[],
  now: Date,
): ScheduleEvent | undefined {
  const finishedGames = events.filter((event) => event.type === 'game' && getEventEndMs(event) <= now.getTime());
  const unloggedGames = finishedGames.filter((game) => !gameLogs.some((log) => isLogOfGame(log, game)));
  return maxBy(unloggedGames, getEventEndMs);
}
