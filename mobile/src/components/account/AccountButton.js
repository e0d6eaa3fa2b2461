import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAskedSignOut } from "../../hooks/account.js";
import { useSignedIn } from "../../hooks/runtime.js";
import { useWording } from "../../hooks/wording.js";
import { kinds, palette, sizes } from "../../theme/index.js";
import { BottomPanel, PanelScroller } from "../BottomPanel.js";
import { MenuLine } from "../MenuLine.js";
import { BacklogTag } from "../offline/BacklogTag.js";
import { Tappable } from "../Tappable.js";
import { Type } from "../Type.js";
import { LanguageChoice } from "./LanguageChoice.js";

function monogram(name, language) {
  const [first, ...rest] = name.split(" ").map(([letter]) => letter);
  return (first + (rest.at(-1) ?? "")).toLocaleUpperCase(language);
}

function AccountPanel({ onClose }) {
  const { user, institution } = useSignedIn();
  const { say } = useWording();
  const router = useRouter();
  const signOut = useAskedSignOut();

  const closing = (action) => () => {
    onClose();
    action();
  };

  return (
    <BottomPanel title={user.displayName} onClose={onClose}>
      <PanelScroller>
        <Type variant="second">{`${say(`common.roles.${user.role}`)} · ${institution.name}`}</Type>
        <LanguageChoice />
        <View>
          <MenuLine
            icon="key-outline"
            label={say("account.changePassword")}
            onPress={closing(() => router.push("/account/password"))}
          />
          <MenuLine
            icon="cloud-upload-outline"
            label={say("offline.unsentChanges")}
            trailing={<BacklogTag />}
            onPress={closing(() => router.push("/unsent"))}
          />
          <MenuLine
            icon="log-out-outline"
            label={say("account.signOut")}
            onPress={closing(signOut)}
          />
        </View>
      </PanelScroller>
    </BottomPanel>
  );
}

export function AccountButton() {
  const { user, institution } = useSignedIn();
  const { say } = useWording();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Tappable aria-label={say("account.title")} onPress={() => setOpen(true)} style={styles.disc}>
        <Type variant="cardTitle" color={palette.brandText} maxFontSizeMultiplier={1}>
          {monogram(user.displayName, institution.language)}
        </Type>
      </Tappable>
      {isOpen && <AccountPanel onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    marginRight: 6,
    borderWidth: 1,
    borderColor: kinds.brand.line,
    borderRadius: sizes.touch / 2,
    backgroundColor: palette.brandTint,
  },
});
