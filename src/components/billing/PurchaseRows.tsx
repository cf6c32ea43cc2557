import { router } from "expo-router";
import type { ReactElement } from "react";
import { HeartIcon, ReceiptRefundIcon } from "react-native-heroicons/outline";

import { useAction, useAppSelector, useServices } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { selectAccount, selectAdFree } from "@/store/account/slice";
import { restorePurchase } from "@/store/billing/actions";
import { selectPurchaseWaiting } from "@/store/billing/slice";

import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";

const openUpgrade = (): void => router.push("/settings/upgrade");

export function RemoveAdsRow(): ReactElement {
  const adFree = useAppSelector(selectAdFree);
  const waiting = useAppSelector(selectPurchaseWaiting);
  const value = adFree ? t("billing.removed") : waiting ? t("billing.confirming") : undefined;
  return <Row icon={HeartIcon} label={t("billing.removeAds")} value={value} chevron onPress={openUpgrade} />;
}

/** Restores at once where it can. Otherwise Upgrade says what is missing. */
export function RestorePurchaseRow(): ReactElement {
  const act = useAction();
  const { billing } = useServices();
  const account = useAppSelector(selectAccount);
  const adFree = useAppSelector(selectAdFree);
  const { submit, busy } = useSubmit(() => act(restorePurchase()));
  return (
    <Row
      icon={ReceiptRefundIcon}
      label={t("billing.restore")}
      aria-busy={busy}
      chevron={!busy}
      trailing={busy && <Spinner aria-hidden />}
      onPress={billing && account && !adFree ? submit : openUpgrade}
    />
  );
}
