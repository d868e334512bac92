import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconDisc } from "@/components/ui/IconDisc";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { StateMessage } from "@/components/ui/StateMessage";
import { useResetData } from "@/hooks/useResetData";
import { colors } from "@/theme/colors";
import { sizes } from "@/theme/layout";

export function ResetDataButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="dangerText"
        label={t("resetData.action")}
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <ResetDataSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

/** A successful reset returns the app to Setup, which unmounts this sheet. */
function ResetDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate: resetData, isPending, isError } = useMutation({ mutationFn: useResetData() });
  return (
    <Sheet onClose={onClose}>
      <StateMessage
        title={t("resetData.title")}
        message={t("resetData.message")}
        illustration={
          <IconDisc
            icon="delete-outline"
            size={sizes.buttonHeight}
            backgroundColor={colors.dangerSoft}
            color={colors.danger}
          />
        }
      >
        {isError && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            title={t("resetData.failureTitle")}
            message={t("resetData.failureMessage")}
          />
        )}
        {/* This button covers Reset data's position, so that a double tap erases nothing. */}
        <Button
          variant="surface"
          label={t("resetData.cancel")}
          disabled={isPending}
          onPress={onClose}
        />
        <Button
          variant="danger"
          label={t("resetData.confirm")}
          isBusy={isPending}
          onPress={() => resetData()}
        />
      </StateMessage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center" },
});
