import { Button } from "@rockhead/ui/button";
import { Notice } from "@rockhead/ui/notice";
import { useLocalSearchParams } from "expo-router";
import MailCheck from "lucide-react-native/icons/mail-check";
import { type ReactElement, useState } from "react";

import { NewPasswordForm } from "./components/new-password-form";
import { ResetRequestForm } from "./components/reset-request-form";
import { SignedOutGate } from "./components/signed-out-gate";
import { useCodeRedemption } from "./use-code-redemption";

type ResetStep =
  | { readonly name: "request"; readonly email: string }
  | { readonly name: "confirm"; readonly code?: string; readonly recipient?: string };

export function ResetPasswordScreen(): ReactElement {
  const { code, email = "" } = useLocalSearchParams<{ code?: string; email?: string }>();
  const initialStep: ResetStep = code ? { name: "confirm", code } : { name: "request", email };
  // The key restarts the steps when the mailed link is opened.
  return <ResetSteps key={code} initialStep={initialStep} />;
}

function ResetSteps({ initialStep }: { readonly initialStep: ResetStep }): ReactElement {
  const [step, setStep] = useState(initialStep);
  const redemption = useCodeRedemption();

  function restartSteps(email = ""): void {
    redemption.reset();
    setStep({ name: "request", email });
  }

  return (
    <SignedOutGate title="Reset password" redemption={redemption}>
      {step.name === "request" ? (
        <ResetRequestForm
          initialEmail={step.email}
          onSent={(recipient) => setStep({ name: "confirm", recipient })}
          onSkip={() => setStep({ name: "confirm" })}
        />
      ) : (
        <>
          {step.recipient !== undefined && (
            <Notice
              icon={MailCheck}
              message={`If ${step.recipient} has an account, a code is on its way. It works for an hour.`}
            />
          )}
          <NewPasswordForm initialCode={step.code ?? ""} redemption={redemption} />
          <Button
            label="Get a new code"
            variant="soft"
            onPress={() => restartSteps(step.recipient)}
          />
        </>
      )}
    </SignedOutGate>
  );
}
