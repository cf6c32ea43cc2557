import type { ReactElement } from "react";

import { FavouriteList } from "@/components/favourites/FavouriteList";
import { RailScreen } from "@/components/navigation/RailScreen";

export default function FavouritesRoute(): ReactElement {
  return (
    <RailScreen section="favourites">
      <FavouriteList />
    </RailScreen>
  );
}
