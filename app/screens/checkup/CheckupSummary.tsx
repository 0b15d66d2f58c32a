import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { ProgressBar } from "@app/components/base/ProgressBar"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useCheckup } from "@app/stores/storeContexts"
import { radii, spacing } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"
import type { AuditReport } from "@core/passwords/auditPasswords"

import { CATEGORY_COLORS, SummaryRing } from "./SummaryRing"

export const CheckupSummary = observer(function CheckupSummary({
  report,
}: {
  report: AuditReport
}): ReactElement {
  const { loginCount, problemCount, weakLogins } = report
  const { progress } = useCheckup()
  // A password that is both weak and reused counts as weak.
  const counts = {
    healthy: loginCount - problemCount,
    reused: problemCount - weakLogins.length,
    weak: weakLogins.length,
  }
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.chart}>
          <SummaryRing counts={counts} />
          <View style={styles.legend}>
            <LegendRow category="healthy" count={counts.healthy} />
            <LegendRow category="reused" count={counts.reused} />
            <LegendRow category="weak" count={counts.weak} />
          </View>
        </View>
        {progress !== null && <ProgressBar label={t("checkup.checking")} progress={progress} />}
      </View>
      {problemCount > 0 && (
        <View style={styles.advice}>
          <Text weight="semibold">{t("checkup.problems", { count: problemCount })}</Text>
          <Text preset="secondary">{t("checkup.advice")}</Text>
        </View>
      )}
    </Card>
  )
})

function LegendRow(props: { category: keyof typeof CATEGORY_COLORS; count: number }): ReactElement {
  const backgroundColor = useTheme().colors[CATEGORY_COLORS[props.category]]
  return (
    <View accessible style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <Text style={styles.legendLabel}>{t(`checkup.category.${props.category}`)}</Text>
      <Text preset="subheading">{props.count}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, padding: spacing.lg },
  chart: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
  },
  legend: { flexGrow: 1, gap: spacing.md },
  legendRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  legendLabel: { flexGrow: 1 },
  advice: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
})
