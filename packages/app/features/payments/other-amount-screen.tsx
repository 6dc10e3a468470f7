import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { addPaymentAtom, billByIdAtom } from "@splitter/app/atoms/bills";
import { newId } from "@splitter/app/atoms/new-id";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { fieldReader } from "@splitter/app/forms/field-reader";
import { ERROR_DELAY_MS, FormTextField } from "@splitter/app/forms/form-text-field";
import { links } from "@splitter/app/navigation/links";
import { useLeaveGuard } from "@splitter/app/navigation/use-leave-guard";
import { formatDateRange } from "@splitter/app/wording/formats";
import { accept, type Bill, parsePayment, refuse } from "@splitter/core";
import { Button, FormScroll, Page, Select } from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import * as z from "zod/mini";

const paymentFormSchema = z.pipe(
  z.object({ from: z.string(), to: z.string(), amount: z.string() }),
  z.transform(({ from, to, amount }, context) => {
    const read = fieldReader(context);
    const receiver = to === from ? refuse("same-person") : accept(to);
    return {
      fromId: read("from", from ? accept(from) : refuse("person-missing")),
      toId: read("to", to ? receiver : refuse("person-missing")),
      amountYen: read("amount", parsePayment(amount)),
    };
  }),
);

export function OtherAmountScreen(): ReactNode {
  const { bill: id = "" } = useLocalSearchParams<{ bill?: string }>();
  const bill = useAtomValue(billByIdAtom).get(id);
  return bill ? <PaymentForm bill={bill} /> : <MissingRecord of="calculations" />;
}

function PaymentForm({ bill }: { bill: Bill }): ReactNode {
  const { lines, dishes } = bill.standing;
  const addPayment = useSetAtom(addPaymentAtom);
  const [receiver, ...more] = lines.filter(({ balanceYen }) => balanceYen > 0);
  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(paymentFormSchema),
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
    defaultValues: {
      from: "",
      to: more.length > 0 ? "" : (receiver?.participantId ?? ""),
      amount: "",
    },
  });
  const from = useController({ control, name: "from" });
  const to = useController({ control, name: "to" });
  const finish = useLeaveGuard(formState.isDirty);
  // Fixed for the form's life, so that saving twice records one payment.
  const [paymentId] = useState(newId);
  const save = handleSubmit((transfer) => {
    if (trySaving(() => addPayment(bill.id, transfer, paymentId))) finish(links.payments(bill.id));
  });

  const choices = [
    { value: "", label: t`Choose…` },
    ...lines.map((line) => ({ value: line.participantId, label: line.nameSnapshot })),
  ];
  return (
    <Page
      title={t`Other amount`}
      subtitle={formatDateRange(dishes)}
      onBack={() => router.dismissTo(links.payments(bill.id))}
    >
      <FormScroll footer={<Button label={t`Save`} onPress={() => save()} />}>
        <Select
          label={t`From`}
          choices={choices}
          value={from.field.value}
          error={from.fieldState.error?.message}
          onChange={(id) => {
            from.field.onChange(id);
            if (to.field.value) trigger("to");
          }}
        />
        <Select
          label={t`To`}
          choices={choices}
          value={to.field.value}
          error={to.fieldState.error?.message}
          onChange={to.field.onChange}
        />
        <FormTextField
          control={control}
          name="amount"
          label={t`Amount`}
          numeric
          prefix="¥"
          enterKeyHint="done"
          onSubmitEditing={() => save()}
        />
      </FormScroll>
    </Page>
  );
}
