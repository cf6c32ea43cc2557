import { pick } from "es-toolkit/object";
import { isEqual } from "es-toolkit/predicate";

import { NOTE_TEXT_SIZE } from "@/constants/textStyles";
import { darkestPaper } from "@/domain/body/paper";
import { changesOf, type Note } from "@/domain/records";
import { NO_FORMATS, type Formats, type PageLook, type PageMessage } from "@/editor/messages";
import type { Commit } from "@/libs/database";
import { t } from "@/libs/i18n";

import type { NoteDraft } from "./NoteDraft";
import { contentStamp, type TypedNote } from "./saveText";
import { TypingSteps, type EditorContext } from "./TypingSteps";

const SHOWN_FIELDS = ["id", "bgType", "bgValue", "pinned", "locked", "textZoom", "deletedAt", "conflictVersionId"] as const;

export type OpenNote = Pick<Note, (typeof SHOWN_FIELDS)[number]>;

/** What the screen shows around the page. Typing leaves it as it is, so React has nothing to do. */
export interface SessionView {
  note: OpenNote;
  formats: Formats;
  saveFailure: unknown;
  /** Deleted forever on another device, with nothing typed here to bring it back. */
  gone: boolean;
}

/** One visit to a note: it keeps the page, the draft and the stored note in step. */
export class EditorSession {
  readonly steps: TypingSteps;
  view: SessionView;
  /** The edits that the page has sent since it was given the note. */
  private pageEdits = 0;
  /** Text from elsewhere that the page was offered, and the draft's count of edits at the time. */
  private offered: (TypedNote & { edits: number }) | undefined;
  private ended = false;
  private readonly stops: (() => void)[];

  constructor(
    private readonly context: EditorContext,
    readonly draft: NoteDraft,
    private stored: TypedNote,
    private readonly onView: (view: SessionView) => void
  ) {
    const note = pick(stored.note, SHOWN_FIELDS);
    this.view = { note, formats: NO_FORMATS, saveFailure: draft.failure, gone: false };
    this.steps = new TypingSteps(context, draft);
    this.stops = [
      draft.subscribe(() => this.show({ saveFailure: draft.failure })),
      context.page.listen((message) => this.hear(message)),
      context.services.library.subscribe((commit) => this.follow(commit)),
    ];
    this.fillPage();
  }

  /** Resolves once every key so far has been stored, or has failed to be. */
  async save(): Promise<void> {
    await this.context.page.settled();
    await this.draft.flush();
  }

  /** Empties the page, and stops listening once its last edit has arrived. */
  async end(): Promise<void> {
    this.ended = true;
    void this.draft.flush();
    this.context.page.send({ type: "close" });
    await this.context.page.settled();
    for (const stop of this.stops) stop();
  }

  private show(change: Partial<SessionView>): void {
    const view = { ...this.view, ...change };
    if (!isEqual(view, this.view)) this.onView((this.view = view));
  }

  private get look(): PageLook {
    const { note } = this.view;
    return { paper: darkestPaper(note), fontSize: (NOTE_TEXT_SIZE * this.context.page.fontScale * note.textZoom) / 100 };
  }

  private get isBehind(): boolean {
    return !this.draft.unsaved && !this.draft.knows(this.stored.stamp);
  }

  private fillPage(): void {
    if (this.isBehind) this.draft.restart(this.stored);
    this.pageEdits = 0;
    const words = { label: t("editor.text"), placeholder: t("editor.placeholder"), emptyTask: t("editor.emptyTask") };
    this.context.page.send({
      type: "open",
      noteId: this.view.note.id,
      body: this.draft.typed().note.body,
      look: this.look,
      words,
    });
  }

  private hear(message: PageMessage): void {
    if (message.type === "ready" && !this.ended) this.fillPage();
    if (message.type === "formats") this.show({ formats: message.formats });
    if (message.type === "edited") {
      this.pageEdits++;
      this.draft.splice(message.splice);
      if (message.newStep) this.steps.record();
    }
    if (message.type === "taken" && message.stamp === this.offered?.stamp) {
      if (this.offered.edits === this.draft.edits) this.draft.restart(this.offered);
      else this.draft.edit({ body: this.offered.note.body });
    }
  }

  /** New text is only offered: a key may be on its way from the page, and then the next save settles the conflict. */
  private follow({ origin, changes }: Commit): void {
    if (this.ended) return;
    const { page } = this.context;
    const change = changesOf("notes", changes).find(({ id }) => id === this.view.note.id);
    const isTyping = change && contentStamp(change) !== this.stored.stamp && this.draft.knows(contentStamp(change));
    if (origin === "user" && changes.length > 0 && !isTyping) page.send({ type: "endStep" });
    if (!change) return;
    if (!change.after) return this.show({ gone: !this.draft.unsaved });

    this.stored = { note: change.after, stamp: contentStamp(change) };
    this.show({ note: pick(change.after, SHOWN_FIELDS), gone: false });
    if (isTyping) return;
    page.send({ type: "look", look: this.look });
    if (!this.isBehind) return;
    this.offered = { ...this.stored, edits: this.draft.edits };
    page.send({ type: "offer", body: change.after.body, stamp: this.stored.stamp, seen: this.pageEdits });
  }
}
