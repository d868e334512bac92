import { getLessons } from "@/data/course";
import type { Section } from "@/domain/content";
import { computeSectionProgress, type SectionProgress } from "@/domain/sectionProgress";
import { useLessonResults } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";

/** The totals of `section` at the selected level. */
export function useSectionProgress(section: Section): SectionProgress {
  const { level } = useSettings();
  const lessonResults = useLessonResults();
  return computeSectionProgress(getLessons(level, section), lessonResults);
}
