import { useEffect, useEffectEvent } from "react"
import { Keyboard } from "react-native"
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema"
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form"
import type * as z from "zod"

import type { EditorDraft } from "@app/stores/DraftStore"
import { useSession } from "@app/stores/storeContexts"

import { pickChangedValues } from "./pickChangedValues"

/** The sheet that opens a new item keeps the focus until it has faded out. */
const FOCUS_DELAY_MS = 400

interface EditorFormOptions<Input, Output> extends Omit<EditorDraft, "changedValues"> {
  schema: z.ZodType<Output, Input>
  defaultValues: DefaultValues<Input>
}

/** A validated form whose unsaved input returns after a lock. */
export function useEditorForm<Input extends FieldValues, Output>({
  routeName,
  itemId,
  schema,
  defaultValues,
}: EditorFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const { drafts } = useSession()
  const form = useForm({ defaultValues, resolver: standardSchemaResolver(schema) })
  const { getValues, reset } = form
  const { dirtyFields } = form.formState

  const readDraft = useEffectEvent((): EditorDraft => {
    return { routeName, itemId, changedValues: pickChangedValues(getValues(), dirtyFields) }
  })

  useEffect(() => {
    const draft = drafts.takeDraft(routeName, itemId)
    if (draft) reset({ ...getValues(), ...draft.changedValues }, { keepDefaultValues: true })
    return drafts.registerEditor(() => readDraft())
  }, [drafts, routeName, itemId, getValues, reset])

  const focusTitle = useEffectEvent(() => {
    if (!form.formState.isDirty && !Keyboard.isVisible()) form.setFocus("title" as Path<Input>)
  })

  useEffect(() => {
    if (itemId !== undefined) return
    const timer = setTimeout(() => focusTitle(), FOCUS_DELAY_MS)
    return () => clearTimeout(timer)
  }, [itemId])

  return form
}
