import { createSelector, createSlice, isAnyOf, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import type { NoteFace } from "@/domain/notes/face";

import { revealDone } from "../openBoard/reveal";
import { boardLoaded } from "../openBoard/slice";
import { rootReducer, type RootState } from "../root";
import { selectTagsById } from "./selectors";

/** The tag whose cards stand out on the canvas, until another board opens or the canvas is sent to a card. */
const slice = createSlice({
  name: "tagFocus",
  initialState: { tagId: null as string | null },
  reducers: {
    tagFocused: (_state, { payload }: PayloadAction<string | null>) => ({ tagId: payload }),
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(boardLoaded, revealDone), () => ({ tagId: null })),
  selectors: { selectTagId: (state) => state.tagId },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { tagFocused } = slice.actions;
const { selectTagId } = slice.injectInto(rootReducer).selectors;

export const selectFocusedTag = createSelector([selectTagsById, selectTagId], (tags, id) => tags.get(id ?? ""));

/** Tells which cards to dim. It is null while no tag is chosen, and keeps its identity while the choice does. */
export const selectIsDimmed = createSelector([selectFocusedTag], (tag) =>
  tag ? ({ tagIds }: Pick<NoteFace, "tagIds">): boolean => !tagIds.some((id) => tag.ids.includes(id)) : null
);

export const selectHasTaggedCards = createSelector([(state: RootState) => state.openBoard.faces], (faces) =>
  faces.some(({ tagIds }) => tagIds.length > 0)
);
