import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { BookmarkIcon, PencilIcon, TrashIcon } from "react-native-heroicons/outline";

import { formatCoordinates } from "@/domain/places/coordinates";
import type { SavedPlace } from "@/domain/records";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { forgetSavedPlace, renameSavedPlace } from "@/store/places/actions";
import { selectSavedPlaces } from "@/store/places/slice";

import { Chip } from "../ui/Chip";
import { ChipRow } from "../ui/ChipRow";
import { MenuSheet } from "../ui/MenuSheet";
import { NameDialog } from "../ui/NameDialog";
import { Text } from "../ui/Text";

/** The named pins, each with its menu. */
export function SavedPlaces(): ReactElement | null {
  const places = useAppSelector(selectSavedPlaces);
  const dispatch = useAppDispatch();
  const act = useAction();
  const [chosen, setChosen] = useState<SavedPlace>();
  const [renaming, setRenaming] = useState<SavedPlace>();
  if (places.length === 0) return null;

  return (
    <View>
      <Text role="heading" aria-level={2} variant="label" tone="muted">
        {t("places.saved.title")}
      </Text>
      <ChipRow>
        {places.map((place) => (
          <Chip key={place.id} icon={BookmarkIcon} label={place.name} onPress={() => setChosen(place)} />
        ))}
      </ChipRow>
      {chosen && (
        <MenuSheet
          title={chosen.name}
          onClose={() => setChosen(undefined)}
          items={[
            { icon: PencilIcon, label: t("common.rename"), onPress: () => setRenaming(chosen) },
            {
              icon: TrashIcon,
              label: t("places.saved.forget"),
              detail: t("places.saved.forgetDetail"),
              danger: true,
              onPress: () => act(forgetSavedPlace(chosen)),
            },
          ]}
        >
          <Text selectable tone="muted">
            {formatCoordinates(chosen)}
          </Text>
        </MenuSheet>
      )}
      {renaming && (
        <NameDialog
          title={t("places.saved.renameTitle")}
          label={t("places.saved.nameLabel")}
          submitLabel={t("common.rename")}
          initial={renaming.name}
          onSubmit={(name) => dispatch(renameSavedPlace(renaming, name))}
          onClose={() => setRenaming(undefined)}
        />
      )}
    </View>
  );
}
