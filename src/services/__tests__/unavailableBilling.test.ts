import { unavailableBilling } from "../unavailableBilling";

it.each(Object.entries(unavailableBilling))("rejects %s as unavailable", async (_name, method) => {
  await expect(method("annual")).rejects.toMatchObject({ code: "unavailable" });
});
