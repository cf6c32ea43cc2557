import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector, useServices } from "@/hooks/store";
import { useSubmit } from "@/hooks/useSubmit";
import { t } from "@/libs/i18n";
import { selectAccount } from "@/store/account/slice";
import { buyAdRemoval, checkPurchaseAgain, restorePurchase } from "@/store/billing/actions";
import { selectPurchaseWaiting } from "@/store/billing/slice";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { Text } from "../ui/Text";

/** The next step towards removing ads, or why there is none here. */
export function Checkout(): ReactElement {
  const dispatch = useAppDispatch();
  const { billing, cloud } = useServices();
  const account = useAppSelector(selectAccount);
  const waiting = useAppSelector(selectPurchaseWaiting);
  const buying = useSubmit(() => dispatch(waiting ? checkPurchaseAgain() : buyAdRemoval()));
  const restoring = useSubmit(() => dispatch(restorePurchase()));

  if (!billing || !account) {
    return (
      <>
        <Banner message={t(billing && cloud ? "billing.signInFirst" : "billing.noStore")} />
        {cloud && !account && <Button label={t("account.signIn")} onPress={() => router.push("/sign-in")} />}
      </>
    );
  }
  return (
    <>
      {waiting ? <Banner message={t("billing.waiting")} /> : <Text tone="muted">{t("billing.priceHint")}</Text>}
      <Button
        kind="quiet"
        label={t("billing.restore")}
        busy={restoring.busy}
        disabled={buying.busy}
        onPress={restoring.submit}
      />
      <ErrorText message={restoring.error} />
      <Button
        label={t(waiting ? "billing.checkAgain" : "billing.removeAds")}
        busy={buying.busy}
        disabled={restoring.busy}
        onPress={buying.submit}
      />
      <ErrorText message={buying.error} />
    </>
  );
}
