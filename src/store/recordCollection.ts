import { getRecordDate, type LocalDate, type RecordKind, type RecordOf } from '@hoopfed/core';

type RecordsById<Kind extends RecordKind> = Map<string, RecordOf<Kind>>;

/** Returns `YYYY-MM`. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

/** The records of one kind, indexed by id and by month so that reading a date range does not scan the history. */
export class RecordCollection<Kind extends RecordKind> {
  private readonly kind: Kind;
  private readonly recordsById: RecordsById<Kind>;
  private readonly recordsByMonth: Map<string, RecordsById<Kind>>;
  private readonly copiedMonths = new Set<string>();

  /** Starts as a copy of `source`, which must not change afterwards. A month is copied on its first write. */
  constructor(kind: Kind, source?: RecordCollection<Kind>) {
    this.kind = kind;
    this.recordsById = new Map(source?.recordsById);
    this.recordsByMonth = new Map(source?.recordsByMonth);
  }

  get size(): number {
    return this.recordsById.size;
  }

  get(id: string): RecordOf<Kind> | undefined {
    return this.recordsById.get(id);
  }

  has(id: string): boolean {
    return this.recordsById.has(id);
  }

  values(): Iterable<RecordOf<Kind>> {
    return this.recordsById.values();
  }

  listMonth(month: string): RecordOf<Kind>[] {
    return [...(this.recordsByMonth.get(month)?.values() ?? [])];
  }

  /** Lists the records of every month from `startMonth` through `endMonth`. */
  listMonths(startMonth: string, endMonth: string): RecordOf<Kind>[] {
    return [...this.recordsByMonth.keys()]
      .filter((month) => month >= startMonth && month <= endMonth)
      .flatMap((month) => this.listMonth(month));
  }

  set(record: RecordOf<Kind>): void {
    const monthRecords = this.getWritableMonth(record);
    const previousRecord = this.get(record.id);
    if (previousRecord && !monthRecords.has(record.id)) this.getWritableMonth(previousRecord).delete(record.id);
    monthRecords.set(record.id, record);
    this.recordsById.set(record.id, record);
  }

  delete(id: string): void {
    const record = this.get(id);
    if (record) this.getWritableMonth(record).delete(id);
    this.recordsById.delete(id);
  }

  private getWritableMonth(record: RecordOf<Kind>): RecordsById<Kind> {
    const month = getMonth(getRecordDate(this.kind, record));
    const monthRecords = this.recordsByMonth.get(month);
    if (monthRecords && this.copiedMonths.has(month)) return monthRecords;
    const copy: RecordsById<Kind> = new Map(monthRecords);
    this.recordsByMonth.set(month, copy);
    this.copiedMonths.add(month);
    return copy;
  }
}
