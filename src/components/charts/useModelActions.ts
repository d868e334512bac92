import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/Icon";
import type { ClipSpeed, Sentence } from "@/domain/content";
import type { Playback } from "@/hooks/usePlayback";
import { useSettings } from "@/hooks/useSettings";

const ICON_BY_SPEED: Record<ClipSpeed, IconName> = { normal: "play", slow: "tortoise" };

/** The props of a button that starts a sound, or stops it while it plays. */
export interface PlaybackAction {
  label: string;
  icon: IconName;
  "aria-selected": boolean;
  onPress(): void;
}

export function createPlaybackAction(
  label: string,
  icon: IconName,
  isPlaying: boolean,
  controls: { play(): void; stop(): void },
): PlaybackAction {
  return isPlaying
    ? { label, icon: "stop", "aria-selected": true, onPress: controls.stop }
    : { label, icon, "aria-selected": false, onPress: controls.play };
}

export function useModelActions(
  sentence: Sentence,
  playback: Playback,
): Record<ClipSpeed, PlaybackAction> {
  const { t } = useTranslation();
  const { accent } = useSettings();
  const createModelAction = (speed: ClipSpeed): PlaybackAction =>
    createPlaybackAction(
      t(`playback.${speed}`),
      ICON_BY_SPEED[speed],
      playback.activeSource === speed,
      {
        play: () => playback.playModel(sentence, accent, speed),
        stop: playback.stop,
      },
    );
  return { normal: createModelAction("normal"), slow: createModelAction("slow") };
}
