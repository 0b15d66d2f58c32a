import * as z from "zod"

import { t } from "@app/i18n/translate"
import { parseWebsite } from "@core/matching/parseWebsite"
import { MAX_FIELD_LENGTH, MAX_NOTE_LENGTH, type TotpSecret } from "@core/vault/model"

function createTextSchema(limit: number): z.ZodString {
  return z
    .string()
    .max(limit, { error: ({ input }) => t("editor.tooLong", { limit, length: input?.length }) })
}

const titleSchema = createTextSchema(MAX_FIELD_LENGTH).trim().min(1, t("editor.titleRequired"))

const addressSchema = z.string().refine((text) => text.trim() === "" || parseWebsite(text), {
  error: ({ input }) => t("editor.websiteInvalid", { text: input }),
})

export const loginFormSchema = z.object({
  title: titleSchema,
  username: createTextSchema(MAX_FIELD_LENGTH).trim(),
  password: createTextSchema(MAX_FIELD_LENGTH),
  websites: z
    .array(z.object({ address: addressSchema }))
    .transform((rows) => [...new Set(rows.flatMap(({ address }) => parseWebsite(address) ?? []))]),
  totp: z.custom<TotpSecret | null>(),
  notes: createTextSchema(MAX_NOTE_LENGTH),
})

export const noteFormSchema = z.object({
  title: titleSchema,
  body: createTextSchema(MAX_NOTE_LENGTH),
})

export type LoginFormValues = z.input<typeof loginFormSchema>
