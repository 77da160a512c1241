import { RECORD_KINDS, type RecordKind, type RecordLists, type RecordOf, type SyncPage } from '@hoopfed/core';

import { RecordCollection } from './recordCollection';

/** Records by kind. It is immutable, so a kind's collection keeps its identity until that kind changes. */
export type RecordSet = { readonly [Kind in RecordKind]: Omit<RecordCollection<Kind>, 'set' | 'delete'> };
export type AnyRecord = RecordOf<RecordKind>;

export const EMPTY_RECORD_SET = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, new RecordCollection(kind)]),
) as Record<RecordKind, RecordCollection<never>>;

/** Builds a changed copy of a `RecordSet`, copying only the kinds that are written to. */
export class RecordSetBuilder {
  private readonly base: RecordSet;
  private readonly copies: Partial<Record<RecordKind, RecordCollection<RecordKind>>> = {};

  constructor(base: RecordSet) {
    this.base = base;
  }

  findRecord(kind: RecordKind, id: string): AnyRecord | undefined {
    return (this.copies[kind] ?? this.base[kind]).get(id);
  }

  setRecord(kind: RecordKind, record: AnyRecord): void {
    this.getCopy(kind).set(record);
  }

  deleteRecord(kind: RecordKind, id: string): void {
    this.getCopy(kind).delete(id);
  }

  build(): RecordSet {
    return { ...this.base, ...this.copies } as RecordSet;
  }

  private getCopy(kind: RecordKind): RecordCollection<RecordKind> {
    const copy = this.copies[kind] ?? new RecordCollection(kind, this.base[kind] as RecordCollection<RecordKind>);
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
