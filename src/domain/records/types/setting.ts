import * as v from "valibot";

import { declareRecord } from "../declare";

/** One record for each setting, with the setting's name as its id, so that each has its own stamp. */
export const settings = declareRecord({ content: { value: v.nullable(v.string()) } });
