import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SearchScreen } from "@/components/search/SearchScreen";

export default function SearchRoute(): ReactElement {
  const { tag } = useLocalSearchParams<{ tag?: string }>();
  return <SearchScreen key={tag} tagId={tag} />;
}
