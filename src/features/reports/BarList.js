import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, LinkButton, ProgressBar, Row, Text } from '../../shared/ui';

const PAGE_SIZE = 8;

/** Labelled horizontal bars. `rows` are { key, label, valueLabel, fraction }. */
export function BarList({ rows, tone, emptyMessage }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rows.length === 0) return <Text color="textSecondary">{emptyMessage}</Text>;
  return (
    <>
      {rows.slice(0, visibleCount).map(({ key, label, valueLabel, fraction }) => (
        <Column key={key} gap="xs">
          <Row>
            <Column isFlexible>
              <Text numberOfLines={2}>{label}</Text>
            </Column>
            <Text variant="label" isTabular>
              {valueLabel}
            </Text>
          </Row>
          <ProgressBar label={label} fraction={fraction} tone={tone} />
        </Column>
      ))}
      {rows.length > visibleCount && (
        <LinkButton
          label={t('reports.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
