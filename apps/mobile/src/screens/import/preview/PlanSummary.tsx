import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Figure } from '../../../components/layout/Figures';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { layoutStyles } from '../../../components/theme';
import { joinDetails } from '../../../domain/formatter';
import type { ImportPlan } from '../../../domain/import/importPlan';
import { useFormatter } from '../../../hooks/useDependencies';

export function PlanSummary({
  fileName,
  plan,
  rejectedCount,
}: {
  fileName: string;
  plan: ImportPlan;
  rejectedCount: number;
}): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  const { readyEvents, extendedEvents, duplicateRows, combinedRowCount } = plan;
  const remarks = joinDetails(
    combinedRowCount > 0 && `${formatCount(combinedRowCount, 'row')} combined with the same night`,
    extendedEvents.length > 0 && `New artists for ${formatCount(extendedEvents.length, 'logged concert')}`,
  );

  return (
    <Card>
      <View style={layoutStyles.row}>
        <Icon icon={FileSpreadsheet} color="textSecondary" size={16} />
        <AppText variant="detail" color="textSecondary" numberOfLines={2} style={layoutStyles.fill}>
          {joinDetails(fileName, formatCount(plan.rowCount, 'row'))}
        </AppText>
      </View>
      {plan.requiredOptions.length === 0 && (
        <View style={layoutStyles.wrappingRow}>
          <Figure value={formatNumber(readyEvents.length + extendedEvents.length)} label="ready" />
          <Figure value={formatNumber(duplicateRows.length)} label="already logged" />
          <Figure
            value={formatNumber(rejectedCount)}
            label={rejectedCount === 1 ? 'needs a look' : 'need a look'}
            valueColor={rejectedCount > 0 ? 'danger' : 'text'}
          />
        </View>
      )}
      {remarks !== '' && (
        <AppText variant="detail" color="textSecondary">
          {remarks}
        </AppText>
      )}
    </Card>
  );
}
