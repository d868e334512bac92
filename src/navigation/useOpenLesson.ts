import { canOpenLesson } from "@/domain/access";
import type { Lesson } from "@/domain/content";
import { getInitialProgress } from "@/domain/lessonFlow";
import { useAppStore } from "@/hooks/useAppStore";
import { useEntitlement } from "@/hooks/useEntitlement";

import { useRootNavigation } from "./routes";

/**
 * The only way into Practice: it resumes or starts the lesson, or opens the Paywall if the lesson
 * is locked. With `action` "replace", Practice takes the calling screen's position in the stack.
 */
export function useOpenLesson(
  action: "navigate" | "replace" = "navigate",
): (lesson: Lesson) => void {
  const navigation = useRootNavigation();
  const { isPremium } = useEntitlement();
  const store = useAppStore();

  return (lesson) => {
    if (!canOpenLesson(lesson, isPremium)) {
      navigation.navigate("Paywall");
      return;
    }
    const params = {
      initialProgress: getInitialProgress(lesson, store.getData().unfinishedLesson),
    };
    if (action === "replace") navigation.replace("Practice", params);
    else navigation.navigate("Practice", params);
  };
}
