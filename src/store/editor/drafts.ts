import { weakMapMemoize } from "@reduxjs/toolkit";
import { pick } from "es-toolkit/object";

import type { Note } from "@/domain/records";
import { isInFront, onLeaveFront } from "@/libs/foreground";

import type { Watcher } from "../root";
import type { Services } from "../services";
import { NoteDraft } from "./NoteDraft";
import { contentStamp, dropIfEmpty, type TypedNote } from "./saveText";

const JOURNAL_KEY = "unsaved-notes";

interface Held {
  draft: NoteDraft;
  /** How many editors have it open. For a moment, one may be closing while the next has opened. */
  users: number;
  isNew: boolean;
}

interface JournalEntry extends TypedNote {
  unsaved: boolean;
  isNew: boolean;
}

/**
 * The drafts that are open or not yet stored. A closing tab does not wait for the database's worker, so whatever is
 * at risk when the app leaves the front also goes into a journal, which a browser writes at once. The next launch
 * takes it from there.
 */
class Drafts {
  private readonly held = new Map<string, Held>();
  private readonly recovered: Promise<void>;
  private journalExists = false;

  constructor(private readonly services: Services) {
    this.recovered = this.recover().catch(console.error);
  }

  /** The draft of a note, with the note as it is stored. Undefined if there is no such note. */
  async open(noteId: string, isNew: boolean): Promise<{ draft: NoteDraft; stored: TypedNote } | undefined> {
    await this.recovered;
    const entry = await this.services.library.read((reader) => reader.entry("notes", noteId));
    if (!entry?.value) return undefined;
    const stored = { note: entry.value, stamp: contentStamp(entry) };
    const held = this.held.get(noteId) ?? this.hold(stored, isNew);
    held.users++;
    return { draft: held.draft, stored };
  }

  /** Saves a draft for the last time, and drops a new note that was left empty. A draft that cannot be saved lives on. */
  async close(noteId: string): Promise<void> {
    const held = this.held.get(noteId);
    if (!held) return;
    await held.draft.flush();
    try {
      const abandoned = held.isNew && held.users === 1 && !held.draft.unsaved;
      if (abandoned) await this.services.library.write("user", (tx) => dropIfEmpty(tx, noteId));
    } finally {
      held.users--;
      this.review();
    }
  }

  getUnsavedText(noteId: string): Pick<Note, "title" | "body"> | undefined {
    const draft = this.held.get(noteId)?.draft;
    return draft?.unsaved ? pick(draft.typed().note, ["title", "body"]) : undefined;
  }

  readonly secure = (): void => {
    this.writeJournal();
    for (const { draft } of this.held.values()) void draft.flush();
  };

  private hold(typed: TypedNote, isNew: boolean): Held {
    const held = { draft: new NoteDraft(this.services.library, typed), users: 0, isNew };
    held.draft.subscribe(() => this.review());
    this.held.set(typed.note.id, held);
    return held;
  }

  private review(): void {
    for (const [noteId, { draft, users }] of this.held) if (users === 0 && !draft.unsaved) this.held.delete(noteId);
    const failing = [...this.held.values()].some(({ draft }) => draft.failure);
    if (this.journalExists || failing || !isInFront()) this.writeJournal();
  }

  private writeJournal(): void {
    const { keyValues } = this.services;
    const entries = [...this.held.values()]
      .filter(({ draft, isNew }) => draft.unsaved || (isNew && !isInFront()))
      .map(({ draft, isNew }): JournalEntry => ({ ...draft.typed(), unsaved: draft.unsaved, isNew }));
    if (entries.length === 0 && !this.journalExists) return;
    this.journalExists = entries.length > 0;
    const written = this.journalExists
      ? keyValues.setItem(JOURNAL_KEY, JSON.stringify(entries))
      : keyValues.removeItem(JOURNAL_KEY);
    // A journal that does not fit changes nothing: the draft is still saved, or its failure shown.
    (written as Promise<void>).catch(() => undefined);
  }

  private async recover(): Promise<void> {
    const entries = JSON.parse(
      ((await this.services.keyValues.getItem(JOURNAL_KEY)) as string | null) ?? "[]"
    ) as JournalEntry[];
    for (const entry of entries) {
      const held = this.hold(entry, entry.isNew);
      held.users++;
      if (entry.unsaved) held.draft.edit({});
    }
    this.journalExists = entries.length > 0;
    await Promise.all(entries.map(({ note }) => this.close(note.id)));
  }
}

export const getDrafts = weakMapMemoize((services: Services): Drafts => new Drafts(services));

/** Stores what the last run left unsaved, and secures what is typed whenever the app leaves the front. */
export const watchDrafts: Watcher = (_dispatch, _getState, services) => onLeaveFront(getDrafts(services).secure);
