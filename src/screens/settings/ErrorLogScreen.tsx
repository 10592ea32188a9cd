import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconMessage } from '../../components/common/IconMessage';
import { EmptyState, ScrollScreen } from '../../components/common/Screen';
import { formatCount } from '../../content/format';
import { ERROR_LOG_TEXT } from '../../content/settingsText';
import { useStoreState } from '../../hooks/useServices';
import { useDateTimeFormatter } from '../../hooks/useTime';
import { SPACING } from '../../theme/spacing';

export function ErrorLogScreen(): ReactElement {
  const entries = useStoreState('errorLog').items;
  const formatDateTime = useDateTimeFormatter();
  return (
    <ScrollScreen title={ERROR_LOG_TEXT.title}>
      {entries.length === 0 ? (
        <EmptyState>
          <IconMessage
            icon="task-alt"
            tone="success"
            title={ERROR_LOG_TEXT.empty}
            message={ERROR_LOG_TEXT.emptyMessage}
          />
        </EmptyState>
      ) : (
        <AppText variant="caption" isMuted>
          {ERROR_LOG_TEXT.explanation}
        </AppText>
      )}
      {entries.map(({ source, message, occurrenceCount, lastOccurredAt }) => (
        <Card key={`${source} ${message}`} accessible style={styles.entry}>
          <AppText variant="label">{source}</AppText>
          <AppText selectable>{message}</AppText>
          <AppText variant="caption" isMuted>
            {formatDateTime(lastOccurredAt)}
            {occurrenceCount > 1 && ` · ${formatCount(occurrenceCount, 'time')}`}
          </AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs },
});
