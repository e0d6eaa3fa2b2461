import { institutionCodeSchema } from "@chalkbell/shared/schemas/accounts.js";
import { FormProvider } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { BrandMark } from "../src/components/account/BrandMark.js";
import { LanguageChoice } from "../src/components/account/LanguageChoice.js";
import { BarePage } from "../src/components/BarePage.js";
import { BigButton } from "../src/components/BigButton.js";
import { Callout } from "../src/components/Callout.js";
import { TextEntry } from "../src/components/fields/TextEntry.js";
import { Type } from "../src/components/Type.js";
import { useSchemaForm } from "../src/hooks/forms.js";
import { useRuntime } from "../src/hooks/runtime.js";
import { useWording } from "../src/hooks/wording.js";

export default function SignInScreen() {
  const { account, signIn, preferences } = useRuntime();
  const { say, explain, language } = useWording();
  const { busy, problem } = useStore(signIn.progress);
  const { wasEndedByServer } = useStore(account.store);
  const form = useSchemaForm(institutionCodeSchema, {
    code: useStore(preferences).institutionCode,
  });

  const submit = form.handleSubmit(({ code }) => {
    if (busy > 0) return;
    preferences.setState({ institutionCode: code });
    signIn.begin({ code, language });
  });

  return (
    <BarePage>
      <View style={styles.brand}>
        <BrandMark />
        <Type variant="figure" role="heading">
          Chalkbell
        </Type>
        <Type variant="second" centered>
          {say("account.tagline")}
        </Type>
      </View>
      <FormProvider {...form}>
        <TextEntry
          name="code"
          label={say("account.institutionCode")}
          hint={say("account.institutionCodeHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </FormProvider>
      {wasEndedByServer && !problem && <Callout kind="warning" title={say("account.signedOut")} />}
      {problem && <Callout kind="bad" title={explain(problem)} />}
      <BigButton
        label={say(problem?.code === "unreachable" ? "common.retry" : "account.signIn")}
        isBusy={busy > 0}
        onPress={submit}
      />
      <View style={styles.language}>
        <LanguageChoice />
      </View>
    </BarePage>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: 8, marginBottom: 16 },
  language: { width: 220, alignSelf: "center", marginTop: 24 },
});
