import type { Adapters } from "@/libs/adapters/types";
import type { Library } from "@/libs/database";

/** What every thunk is handed. */
export interface Services extends Adapters {
  library: Library;
}
