import { createSelector } from "@reduxjs/toolkit";

import { groupTags, type TagGroup } from "@/domain/tags/tags";

import type { RootState } from "../root";

export const selectTags = createSelector([(state: RootState) => state.resident.tags], groupTags);

/** Each tag under the id of every record of it. */
export const selectTagsById = createSelector(
  [selectTags],
  (tags): ReadonlyMap<string, TagGroup> => new Map(tags.flatMap((tag) => tag.ids.map((id) => [id, tag])))
);
