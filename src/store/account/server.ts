import type { Calls, ReplyOf, RequestOf } from "@/domain/account/contract";
import { Refusal } from "@/domain/refusal";
import { loadFirebase, type Cloud, type Firebase } from "@/libs/firebase";

import type { AppThunk } from "../root";

export interface Server {
  cloud: Cloud;
  firebase: Firebase;
}

export const openServer =
  (): AppThunk<Promise<Server>> =>
  async (_dispatch, _getState, { cloud, keyValues }) => {
    if (!cloud) throw new Refusal("account.notSetUp.title");
    const firebase = await loadFirebase().catch((cause: unknown) => {
      throw new Refusal("account.refused.unreachable", {}, { cause });
    });
    return { firebase, cloud: firebase.connect(cloud, keyValues) };
  };

export const callServer =
  <Name extends keyof Calls>(name: Name, request: RequestOf<Name>): AppThunk<Promise<ReplyOf<Name>>> =>
  async (dispatch) => {
    const { firebase, cloud } = await dispatch(openServer());
    return firebase.call(cloud, name, request);
  };
