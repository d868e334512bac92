import { useAppData } from "./useAppStore";

/** True once writes have failed repeatedly, until all of them have succeeded. */
export function useIsSaveFailing(): boolean {
  return useAppData((data) => data.isSaveFailing);
}
