import { StyleSheet, View } from 'react-native';

import { ActionButton, NavigationRow, Surface, type IconName } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { FINDING_SEVERITIES } from '@/core/check/check-map';
import { describeFinding } from '@/core/check/describe-finding';
import { findFix, type FindingFix } from '@/core/check/finding-fixes';
import { useServices } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';
import type { MapDocument } from '@/types/document';
import type { Finding } from '@/types/finding';

const SEVERITY_ICONS = {
  error: 'alert-circle-outline',
  warning: 'warning-outline',
  info: 'bulb-outline',
} satisfies Record<string, IconName>;

interface FindingCardProps {
  document: MapDocument;
  finding: Finding;
  onShow: (finding: Finding) => void;
  onFix: (fix: FindingFix) => void;
}

/** The wording and the fix are computed here, so only for the findings that are on screen. */
export function FindingCard({ document, finding, onShow, onFix }: FindingCardProps) {
  const translator = useTranslator();
  const { generateId } = useServices();
  const severity = FINDING_SEVERITIES[finding.kind];
  const fix = findFix(document, finding, generateId, translator);
  return (
    <Surface style={styles.card}>
      <NavigationRow
        icon={SEVERITY_ICONS[severity]}
        tone={severity}
        label={translator.t(`check.findings.${finding.kind}.title`)}
        description={describeFinding(document, finding, translator)}
        onPress={() => onShow(finding)}
      />
      {fix && (
        <View style={styles.fix}>
          <ActionButton kind="outline" label={fix.label} onPress={() => onFix(fix)} />
        </View>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    gap: 0,
    marginBottom: SPACING.sm,
    borderRadius: RADII.lg,
    overflow: 'hidden',
  },
  fix: {
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
