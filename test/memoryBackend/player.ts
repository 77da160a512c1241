import {
  addLocalDays,
  buildXpEvent,
  createDeletedError,
  createNotFoundError,
  getLocalDate,
  getTier,
  getTrustedDate,
  isProActive,
  RECORD_KINDS,
  rescoreMealsOnDate,
} from '@hoopfed/core';

/** One player's profile and records. A row whose `record` is null is a tombstone. */
export class MemoryPlayer {
  revision = 1;
  tables = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));

  constructor(storedProfile, clock) {
    this.storedProfile = storedProfile;
    this.clock = clock;
  }

  get profile() {
    return { ...this.storedProfile, isPro: isProActive(this.storedProfile.proUntil, this.clock.getNow()) };
  }

  updateProfile(changes) {
    this.revision += 1;
    this.storedProfile = { ...this.storedProfile, ...changes };
    return this.profile;
  }

  listRecords(kind) {
    return [...this.tables[kind].values()].map((row) => row.record).filter(Boolean);
  }

  isDeleted(kind, id) {
    return this.tables[kind].get(id)?.record === null;
  }

  findRecord(kind, id) {
    if (this.isDeleted(kind, id)) throw createDeletedError();
    return this.tables[kind].get(id)?.record;
  }

  getRecord(kind, id) {
    const record = this.findRecord(kind, id);
    if (!record) throw createNotFoundError();
    return record;
  }

  saveRecords(kind, records) {
    this.revision += 1;
    for (const record of records) this.tables[kind].set(record.id, { id: record.id, revision: this.revision, record });
  }

  deleteRecords(kind, ids) {
    this.revision += 1;
    for (const id of ids) this.tables[kind].set(id, { id, revision: this.revision, record: null });
  }

  addXp(points) {
    const xp = this.profile.xp + points;
    this.updateProfile({ xp, tier: getTier(xp) });
  }

  awardXp(source, sourceId) {
    if (this.tables.xpEvents.get(sourceId)?.record) return;
    const event = buildXpEvent(source, sourceId, this.profile.id, this.clock.getNow());
    this.saveRecords('xpEvents', [event]);
    this.addXp(event.points);
  }

  revokeXp(source, sourceId) {
    const event = this.tables.xpEvents.get(sourceId)?.record;
    if (event?.source !== source) return;
    this.deleteRecords('xpEvents', [sourceId]);
    this.addXp(-event.points);
  }

  getHistory() {
    return { profile: this.profile, ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, this.listRecords(kind)])) };
  }

  rescoreMeals(changedAt) {
    const now = this.clock.getNow();
    const today = getLocalDate(now, this.profile.timeZone);
    for (let date = getTrustedDate(changedAt, this.profile, now); date <= today; date = addLocalDays(date, 1)) {
      this.saveRecords('meals', rescoreMealsOnDate(date, this.getHistory()));
    }
  }
}
