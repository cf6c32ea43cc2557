import pLimit from "p-limit";

import { Refusal } from "@/domain/refusal";
import type { PageLink } from "@/editor/PageLink";

import type { AppDispatch, RootState } from "../root";
import type { Services } from "../services";
import { selectNextStep, stepRecorded, type Direction } from "../undo/slice";
import { travel } from "../undo/travel";
import type { NoteDraft } from "./NoteDraft";

/** The pause that ends a step of typing, as in the body's own history. */
const PAUSE_MS = 500;

export interface EditorContext {
  dispatch: AppDispatch;
  getState(): RootState;
  services: Services;
  page: PageLink;
}

/** Puts typing on the editor's undo timeline, among the changes that commits put there. */
export class TypingSteps {
  /** What undoing and redoing each title step gives. Any other typing step is in the page's history. */
  private readonly titles = new Map<string, Record<Direction, string> & { at: number }>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly context: EditorContext,
    private readonly draft: NoteDraft
  ) {}

  record(): string {
    const step = { id: this.context.services.newId(), changes: null };
    this.context.dispatch(stepRecorded({ timeline: "editor", step }));
    return step.id;
  }

  retitle(title: string): void {
    const { getState, services, page } = this.context;
    const at = services.now();
    const last = this.titles.get(selectNextStep(getState(), "editor", "undo")?.id ?? "");
    if (last?.redo === this.draft.title && at - last.at < PAUSE_MS && !selectNextStep(getState(), "editor", "redo")) {
      Object.assign(last, { redo: title, at });
    } else {
      this.titles.set(this.record(), { undo: this.draft.title, redo: title, at });
      page.send({ type: "endStep" });
    }
    this.draft.edit({ title });
  }

  /** Undoes or redoes one step of any kind. Each waits until the text of the one before is stored. */
  travel(direction: Direction): Promise<void> {
    const { dispatch, page } = this.context;
    return this.inTurn(async () => {
      await page.settled();
      await this.draft.flush();
      const step = await dispatch(travel("editor", direction));
      if (!step || step.changes) return;

      const title = this.titles.get(step.id);
      if (!title) return page.send({ type: "travel", direction });
      if (this.draft.title !== title[direction === "undo" ? "redo" : "undo"]) throw new Refusal("common.changedSince");
      this.draft.edit({ title: title[direction] });
    });
  }
}
