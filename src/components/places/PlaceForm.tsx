import { type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { coordinatesIn } from "@/domain/places/coordinates";
import type { LocationReminder } from "@/domain/records";
import { useAction, useAppDispatch, useAppSelector } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { locator } from "@/libs/location";
import { askToNotify } from "@/store/alarms/actions";
import { removePlace, savePlace, type PlaceDraft } from "@/store/places/actions";
import { selectPlaces } from "@/store/places/slice";

import { NotificationBanner } from "../alarms/NotificationBanner";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { ErrorText } from "../ui/ErrorText";
import { InvalidFormNotice } from "../ui/InvalidFormNotice";
import { Segmented } from "../ui/Segmented";
import { Sheet } from "../ui/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { AccessBanner } from "./AccessBanner";
import { PinPicker } from "./PinPicker";
import { RadiusSlider } from "./RadiusSlider";
import { usePlaceDraft } from "./usePlaceDraft";
import { formatDistance } from "./words";

export interface PlaceFormProps {
  noteId: string;
  /** The reminder to change. Without one, the sheet adds a reminder. */
  place?: LocationReminder;
  onClose: () => void;
}

const TRIGGERS = (["enter", "leave"] as const).map((value) => ({ value, label: t(`places.trigger.${value}`) }));

export default function PlaceForm({ noteId, place, onClose }: PlaceFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const act = useAction();
  const { access } = useAppSelector(selectPlaces);
  const { draft, change, forget } = usePlaceDraft(noteId, place);
  const { submit, busy, error, clearError } = useSubmit(async () => {
    await dispatch(savePlace(noteId, draft, place));
    void act(askToNotify());
    forget();
    onClose();
  });
  const pin = coordinatesIn(draft.coordinates);

  function edit(fields: Partial<PlaceDraft>): void {
    clearError();
    change(fields);
  }

  function remove(id: string): void {
    onClose();
    void act(removePlace(id));
  }

  const footer = (
    <>
      {!pin && error !== undefined && <InvalidFormNotice />}
      <ErrorText message={pin ? error : undefined} />
      <ButtonRow>
        {place && <Button kind="quiet" label={t("common.remove")} onPress={() => remove(place.id)} />}
        <Button label={t("common.save")} busy={busy} onPress={submit} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title={t("places.title")} footer={footer} onClose={onClose}>
      <AccessBanner />
      <NotificationBanner />
      <PinPicker draft={draft} pin={pin} error={pin ? undefined : error} onChange={edit} />
      <View style={styles.radius}>
        <View aria-hidden style={styles.spread}>
          <Text>{t("places.radius")}</Text>
          <Text variant="cardTitle">{formatDistance(draft.radiusM)}</Text>
        </View>
        <RadiusSlider value={draft.radiusM} onChange={(radiusM) => edit({ radiusM })} />
      </View>
      <Segmented label={t("places.when")} options={TRIGGERS} value={draft.trigger} onChange={(trigger) => edit({ trigger })} />
      {place && <SwitchRow label={t("places.switchedOn")} on={draft.active} onChange={(active) => edit({ active })} />}
      {!locator.worksClosed && access === "always" && (
        <Text variant="detail" tone="muted">
          {t("places.access.browserLimit")}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  radius: { marginBottom: -SPACE.sm },
  spread: { flexDirection: "row", justifyContent: "space-between", marginBottom: -SPACE.xs },
});
