import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { DevicePhoneMobileIcon, MoonIcon, SunIcon } from "react-native-heroicons/outline";

import { useAction, useAppSelector } from "@/hooks/store";
import { t } from "@/libs/i18n";
import { changeSetting, selectTheme, THEME_CHOICES, type ThemeChoice } from "@/store/settings/settings";

import { ChoiceRow } from "../ui/ChoiceRow";
import { Row } from "../ui/Row";
import { Sheet } from "../ui/Sheet";

const ICONS = { system: DevicePhoneMobileIcon, day: SunIcon, night: MoonIcon };

export function ThemeRow(): ReactElement {
  const theme = useAppSelector(selectTheme);
  const act = useAction();
  const [open, setOpen] = useState(false);
  const label = t("settings.theme");

  const saveTheme = (choice: ThemeChoice): Promise<void> =>
    act(async (dispatch) => {
      await dispatch(changeSetting("theme", choice));
      setOpen(false);
    });

  return (
    <>
      <Row chevron icon={MoonIcon} label={label} value={t(`settings.themes.${theme}`)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {THEME_CHOICES.map((choice) => (
              <ChoiceRow
                key={choice}
                icon={ICONS[choice]}
                label={t(`settings.themes.${choice}`)}
                chosen={choice === theme}
                onPress={() => saveTheme(choice)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
