import { RECORD_KINDS, type RecordKind, type RecordLists, type RecordOf, type SyncPage } from '@hoopfed/core';

/** Records by kind and id. It is immutable, so a kind's map keeps its identity until that kind changes. */
export type RecordSet = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordOf<Kind>> };
export type AnyRecord = RecordOf<RecordKind>;

export const EMPTY_RECORD_SET = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as Record<
  RecordKind,
  Map<string, never>
>;

/** Builds a changed copy of a `RecordSet`, copying only the kinds that are written to. */
export class RecordSetBuilder {
  private readonly base: RecordSet;
  private readonly copies: Partial<Record<RecordKind, Map<string, AnyRecord>>> = {};

  constructor(base: RecordSet) {
    this.base = base;
  }

  findRecord(kind: RecordKind, id: string): AnyRecord | undefined {
    return (this.copies[kind] ?? this.base[kind]).get(id);
  }

  setRecord(kind: RecordKind, record: AnyRecord): void {
    this.getCopy(kind).set(record.id, record);
  }

  deleteRecord(kind: RecordKind, id: string): void {
    this.getCopy(kind).delete(id);
  }

  build(): RecordSet {
    return { ...this.base, ...this.copies } as RecordSet;
  }

  private getCopy(kind: RecordKind): Map<string, AnyRecord> {
    const copy = this.copies[kind] ?? new Map<string, AnyRecord>(this.base[kind]);
    this.copies[kind] = copy;
    return copy;
  }
}

export function mergeRecords(base: RecordSet, lists: RecordLists, deletions: SyncPage['deletions'] = []): RecordSet {
  const builder = new RecordSetBuilder(base);
  for (const kind of RECORD_KINDS) {
    for (const record of lists[kind] ?? []) builder.setRecord(kind, record);
  }
  for (const { kind, id } of deletions) builder.deleteRecord(kind, id);
  return builder.build();
}
