import Copy from "lucide-react-native/icons/copy"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { GeneratorControls } from "@app/components/generator/GeneratorControls"
import { useGenerator } from "@app/components/generator/useGenerator"
import { useClipboard } from "@app/hooks/useClipboard"
import { t } from "@app/i18n/translate"

export function GeneratorScreen(): ReactElement {
  const generator = useGenerator()
  const { copySecret } = useClipboard()

  function copyPassword(): void {
    copySecret(t("item.password"), generator.password)
    generator.saveOptions()
  }

  return (
    <Screen
      header={<Header />}
      title={t("vault.drawer.generator")}
      message={t("editor.generator.message")}
      footer={<Button icon={Copy} label={t("editor.generator.copy")} onPress={copyPassword} />}
    >
      <GeneratorControls generator={generator} />
    </Screen>
  )
}
