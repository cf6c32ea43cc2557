import type { ReactNode } from "react";

import type { JoinClips } from "@/libs/audio/types";

const join: JoinClips = async (clips, options) => (await import("@/libs/audio/join")).joinClips(clips, options);

export const useClipJoiner = (): { join: JoinClips; host: ReactNode } => ({ join, host: null });
