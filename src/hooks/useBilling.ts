import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { entitlementSchema, isPremiumActive, type PlanId } from "@/domain/entitlement";
import { BillingError, type BillingErrorCode, type Plan } from "@/services/billing";

import { useSaveEntitlement } from "./useEntitlement";
import { useServices } from "./useServices";

export const BILLING_TIMEOUT_MS = 20_000;

const TRANSACTION_MUTATION_KEY = ["billingTransaction"];

export type BillingFailure = BillingErrorCode | "timeout" | "unknown";
export type Transaction = { type: "purchase"; planId: PlanId } | { type: "restore" };
export type TransactionOutcome = "purchased" | "restored" | "nothingToRestore" | BillingFailure;

class BillingTimeoutError extends Error {
  constructor() {
    super(`Billing request did not settle within ${BILLING_TIMEOUT_MS} ms`);
  }
}

/** Rejects after `BILLING_TIMEOUT_MS`, and then ignores the result of `request`. */
function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new BillingTimeoutError()), BILLING_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}

export function classifyBillingError(error: Error): BillingFailure {
  if (error instanceof BillingError) return error.code;
  return error instanceof BillingTimeoutError ? "timeout" : "unknown";
}

/** The store's plans, at least one. They are not cached, so no outdated price is shown. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["plans"],
    queryFn: async () => {
      const plans = await applyTimeout(billing.getPlans());
      if (plans.length === 0) throw new BillingError("unavailable");
      return plans;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export interface BillingTransaction {
  /** Does nothing while a transaction is pending, so a double tap buys once. */
  startTransaction(transaction: Transaction): void;
  /** The transaction in progress, whichever screen started it. */
  pendingTransaction: Transaction | undefined;
  /** The last transaction that this hook started. */
  lastTransaction: Transaction | undefined;
  /** The outcome of `lastTransaction`, once it has settled. */
  outcome: TransactionOutcome | undefined;
  clearOutcome(): void;
}

/** Purchases or restores, and caches the entitlement even if the calling screen has closed. */
export function useBillingTransaction(): BillingTransaction {
  const { billing } = useServices();
  const saveEntitlement = useSaveEntitlement();
  const queryClient = useQueryClient();

  async function runTransaction(transaction: Transaction): Promise<TransactionOutcome> {
    const isPurchase = transaction.type === "purchase";
    const request = isPurchase ? billing.purchase(transaction.planId) : billing.restore();
    const entitlement = entitlementSchema.parse(await applyTimeout(request));
    saveEntitlement(entitlement);
    if (isPremiumActive(entitlement, new Date())) return isPurchase ? "purchased" : "restored";
    return isPurchase ? "unknown" : "nothingToRestore";
  }

  const mutation = useMutation({
    mutationKey: TRANSACTION_MUTATION_KEY,
    mutationFn: runTransaction,
  });
  const pendingTransactions = useMutationState({
    filters: { mutationKey: TRANSACTION_MUTATION_KEY, status: "pending" },
    select: ({ state }) => state.variables as Transaction,
  });

  return {
    startTransaction(transaction) {
      // The client is read directly, because a second tap can precede the next render.
      if (queryClient.isMutating({ mutationKey: TRANSACTION_MUTATION_KEY }) > 0) return;
      mutation.mutate(transaction);
    },
    pendingTransaction: pendingTransactions.at(0),
    lastTransaction: mutation.variables,
    outcome: mutation.error ? classifyBillingError(mutation.error) : mutation.data,
    clearOutcome: mutation.reset,
  };
}

/** Opens the store's subscription page. It has no timeout, as that page can stay open. */
export function useManageSubscription(): UseMutationResult<void, Error, void> {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.openManage() });
}
