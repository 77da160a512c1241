import { getRecordDate, type LocalDate, type RecordKind, type RecordOf } from '@hoopfed/core';

/** Returns `YYYY-MM`. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Spreads UUIDs over 256 buckets. */
function getIdSuffix(id: string): string {
  return id.slice(-2);
}

/** Values by bucket key and id. A copy shares each bucket with its source until its first write to that bucket. */
class BucketIndex<Value> {
  readonly buckets: Map<string, Map<string, Value>>;
  private readonly copiedKeys = new Set<string>();

  constructor(source?: BucketIndex<Value>) {
    this.buckets = new Map(source?.buckets);
  }

  getWritableBucket(key: string): Map<string, Value> {
    const bucket = this.buckets.get(key);
    if (bucket && this.copiedKeys.has(key)) return bucket;
    const copy = new Map(bucket);
    this.buckets.set(key, copy);
    this.copiedKeys.add(key);
    return copy;
  }
}

/** The records of one kind, indexed so that neither a write nor a date range reads the whole history. */
export class RecordCollection<Kind extends RecordKind> {
  private readonly kind: Kind;
  private readonly idIndex: BucketIndex<RecordOf<Kind>>;
  private readonly monthIndex: BucketIndex<RecordOf<Kind>>;

  /** Starts as a copy of `source`, which must not change afterwards. */
  constructor(kind: Kind, source?: RecordCollection<Kind>) {
    this.kind = kind;
    this.idIndex = new BucketIndex(source?.idIndex);
    this.monthIndex = new BucketIndex(source?.monthIndex);
  }

  get size(): number {
    return this.values().length;
  }

  get(id: string): RecordOf<Kind> | undefined {
    return this.idIndex.buckets.get(getIdSuffix(id))?.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  values(): RecordOf<Kind>[] {
    return [...this.monthIndex.buckets.keys()].flatMap((month) => this.listMonth(month));
  }

  listMonth(month: string): RecordOf<Kind>[] {
    return [...(this.monthIndex.buckets.get(month)?.values() ?? [])];
  }

  /** Lists the records of every month from `startMonth` through `endMonth`. */
  listMonths(startMonth: string, endMonth: string): RecordOf<Kind>[] {
    return [...this.monthIndex.buckets.keys()]
      .filter((month) => month >= startMonth && month <= endMonth)
      .flatMap((month) => this.listMonth(month));
  }

  set(record: RecordOf<Kind>): void {
    const monthRecords = this.getWritableMonth(record);
    const previousRecord = this.get(record.id);
    if (previousRecord && !monthRecords.has(record.id)) this.getWritableMonth(previousRecord).delete(record.id);
    monthRecords.set(record.id, record);
    this.idIndex.getWritableBucket(getIdSuffix(record.id)).set(record.id, record);
  }

  delete(id: string): void {
    const record = this.get(id);
    if (!record) return;
    this.getWritableMonth(record).delete(id);
    this.idIndex.getWritableBucket(getIdSuffix(id)).delete(id);
  }

  private getWritableMonth(record: RecordOf<Kind>): Map<string, RecordOf<Kind>> {
    return this.monthIndex.getWritableBucket(getMonth(getRecordDate(this.kind, record)));
  }
}
