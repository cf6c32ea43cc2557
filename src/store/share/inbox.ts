import { createSlice, type PayloadAction, type WithSlice } from "@reduxjs/toolkit";

import type { SharedItem } from "@/domain/share/item";
import type { Reader, Transaction } from "@/libs/database";

import { rootReducer, type AppThunk } from "../root";

/** Kept beside the records, so that an item leaves it in the very transaction that saves its note. */
const INBOX = "shareInbox";

const slice = createSlice({
  name: INBOX,
  initialState: [] as SharedItem[],
  reducers: {
    inboxLoaded: (_state, { payload }: PayloadAction<SharedItem[]>) => payload,
    itemHidden: (state, { payload }: PayloadAction<string>) => state.filter(({ id }) => id !== payload),
  },
  selectors: { selectInbox: (state) => state },
});

declare module "../root" {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { itemHidden } = slice.actions;
export const { selectInbox } = slice.injectInto(rootReducer).selectors;

export const readInbox = async (reader: Reader): Promise<SharedItem[]> => (await reader.deviceValue(INBOX)) ?? [];

export async function addToInbox(tx: Transaction, item: SharedItem): Promise<void> {
  const items = await readInbox(tx);
  if (!items.some(({ id }) => id === item.id)) await tx.setDeviceValue(INBOX, [...items, item]);
}

/** Gives the item, unless it was taken already. */
export async function takeFromInbox(tx: Transaction, id: string): Promise<SharedItem | undefined> {
  const items = await readInbox(tx);
  await tx.setDeviceValue(
    INBOX,
    items.filter((item) => item.id !== id)
  );
  return items.find((item) => item.id === id);
}

export const loadInbox =
  (): AppThunk =>
  async (dispatch, _getState, { library }) =>
    void dispatch(slice.actions.inboxLoaded(await library.read(readInbox)));
