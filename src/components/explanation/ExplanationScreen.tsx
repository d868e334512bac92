export function ExplanationScreen(): null {
  return null;
}
