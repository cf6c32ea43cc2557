import type { Note, Stamp } from "@/domain/records";
import type { BlockSplice } from "@/editor/messages";
import { coalesce } from "@/libs/async/coalesce";
import type { Library } from "@/libs/database";

import { saveText, type TypedNote } from "./saveText";

const SAVE_DELAY_MS = 220;
const RETRY_DELAY_MS = 2000;

/** A note's text as it is on screen. It saves itself, and keeps trying for as long as it cannot. */
export class NoteDraft {
  /** Counts every change made here. */
  edits = 0;
  /** Why the last save failed. */
  failure: unknown;
  private savedEdits = 0;
  private note: Note;
  private stamp: Stamp;
  /** The stamp of the save under way. Listeners hear of its commit before the save itself returns. */
  private writing: Stamp | undefined;
  /** Once the body is edited, the JSON of each of its top-level blocks. They are joined only to be saved. */
  private blocks: string[] | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly library: Library,
    { note, stamp }: TypedNote
  ) {
    this.note = note;
    this.stamp = stamp;
  }

  get title(): string {
    return this.note.title;
  }

  get unsaved(): boolean {
    return this.edits !== this.savedEdits;
  }

  typed(): TypedNote {
    const body = this.blocks ? `{"type":"doc","content":[${this.blocks.join(",")}]}` : this.note.body;
    return { note: { ...this.note, body }, stamp: this.stamp };
  }

  /** Whether the text with this stamp is what the draft started from or wrote itself. */
  knows(stamp: Stamp): boolean {
    return stamp === this.stamp || stamp === this.writing;
  }

  /** Hears of each edit, and of the end of each try at saving. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  edit(text: Partial<Pick<Note, "title" | "body">>): void {
    this.note = { ...this.note, ...text };
    if (text.body !== undefined) this.blocks = undefined;
    this.edits++;
    this.saveIn(SAVE_DELAY_MS);
    this.announce();
  }

  splice({ head, tail, blocks }: BlockSplice): void {
    const before = this.blocks ?? [];
    this.blocks = before.slice(0, head).concat(blocks, before.slice(before.length - tail));
    this.edit({});
  }

  /** Starts again from text that was stored by someone else. */
  restart({ note, stamp }: TypedNote): void {
    [this.note, this.stamp, this.blocks] = [note, stamp, undefined];
    this.announce();
  }

  /** Saves now. It never rejects: `failure` says how it went. */
  readonly flush = coalesce(async (): Promise<void> => {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.unsaved) return;
    try {
      const { result } = await this.library.write("user", async (tx) => {
        const { edits } = this;
        this.writing = await saveText(tx, this.typed());
        return { edits, stamp: this.writing };
      });
      [this.savedEdits, this.stamp, this.failure] = [result.edits, result.stamp, undefined];
    } catch (failure) {
      this.failure = failure;
      this.saveIn(RETRY_DELAY_MS);
    }
    this.writing = undefined;
    this.announce();
  });

  private saveIn(delay: number): void {
    this.timer ??= setTimeout(this.flush, delay);
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
