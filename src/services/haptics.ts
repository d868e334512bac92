import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const IMPACT_STYLE_BY_CUE = {
  captureStart: ImpactFeedbackStyle.Medium,
  captureEnd: ImpactFeedbackStyle.Medium,
  star: ImpactFeedbackStyle.Light,
};

export function playHaptic(cue: keyof typeof IMPACT_STYLE_BY_CUE): void {
  // A device without a vibrator rejects; every cue also has a visible form.
  impactAsync(IMPACT_STYLE_BY_CUE[cue]).catch(() => undefined);
}
