import { ENTITLEMENT_KEY } from "@/storage/keys";
import type { KeyValueStore } from "@/storage/keyValueStore";

import { createFakeBilling } from "./billing.fake";
import type { Scenario } from "./scenario";
import { seedHistory } from "./seedHistory";
import { seedSettings } from "./seedSettings";

/** Writes the data that `scenario` asks for. A reload keeps whatever was done in the app since. */
export async function seedScenario(
  { history, level, language, gradeSystem, premium }: Scenario,
  keyValueStore: KeyValueStore,
): Promise<void> {
  if (history) await seedHistory(keyValueStore, history);
  if (level || language || gradeSystem) {
    await seedSettings(keyValueStore, {
      ...(level && { level }),
      ...(language && { explLang: language }),
      ...(gradeSystem && { gradeSystem }),
    });
  }
  if (premium) {
    const entitlement = await createFakeBilling({ keyValueStore }).grantSubscription("annual");
    // Also cached on the app's side, so that it holds when the scenario is offline.
    await keyValueStore.multiSet([[ENTITLEMENT_KEY, JSON.stringify(entitlement)]]);
  }
}
