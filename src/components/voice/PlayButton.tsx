import type { ReactElement } from "react";
import { PauseIcon, PlayIcon } from "react-native-heroicons/outline";

import { t } from "@/libs/i18n";

import { IconButton } from "../ui/IconButton";

interface Props {
  name: string;
  playing: boolean;
  color?: string;
  onPress: () => void;
}

export function PlayButton({ name, playing, ...props }: Props): ReactElement {
  return (
    <IconButton
      {...props}
      icon={playing ? PauseIcon : PlayIcon}
      label={t(playing ? "media.voice.pauseNamed" : "media.voice.play", { name })}
    />
  );
}
