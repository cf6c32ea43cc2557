import type { ReactElement } from "react";

import { RailScreen } from "@/components/navigation/RailScreen";
import { TagList } from "@/components/tags/TagList";

export default function TagsRoute(): ReactElement {
  return (
    <RailScreen section="tags">
      <TagList />
    </RailScreen>
  );
}
