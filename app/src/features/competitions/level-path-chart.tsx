import type { GroupResult, Level } from '@wind-band/contract/competitions';
import { formatOutcome, listOutcomeParts } from '@wind-band/contract/outcome-labels';
import type { Award } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { joinDetails, useLocale } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useColors, type ColorName } from '../../ui/theme';
import { ASCENDING_LEVELS, type LevelPath } from './level-paths';

const NODE_RADIUS = 10;
const EMPTY_NODE_RADIUS = 3;
const LEVEL_RISE = 9;
const CHART_HEIGHT = 2 * NODE_RADIUS + 3 * LEVEL_RISE + 4;

const NODE_COLORS: Record<Award, ColorName> = {
  gold: 'gold',
  silver: 'silver',
  bronze: 'bronze',
  none: 'surface',
  pending: 'surface',
};

/** Each level has a quarter of the width and lies higher than the level before it. */
function getPosition(level: Level): { x: string; y: number } {
  const levelIndex = ASCENDING_LEVELS.indexOf(level);
  return { x: `${(levelIndex + 0.5) * 25}%`, y: CHART_HEIGHT - NODE_RADIUS - 2 - levelIndex * LEVEL_RISE };
}

function getLineEnds(fromLevel: Level, toLevel: Level): { x1: string; y1: number; x2: string; y2: number } {
  const from = getPosition(fromLevel);
  const to = getPosition(toLevel);
  return { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
}

function PathDrawing({ path }: { path: LevelPath }): ReactNode {
  const colors = useColors();
  const [first] = path;
  const last = path.at(-1) ?? first;

  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      <Line {...getLineEnds('district', 'national')} stroke={colors.controlBorder} strokeDasharray="2 4" />
      {ASCENDING_LEVELS.map(getPosition).map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={EMPTY_NODE_RADIUS} fill={colors.background} stroke={colors.controlBorder} />
      ))}
      <Line {...getLineEnds(first.competition.level, last.competition.level)} stroke={colors.primary} strokeWidth={2} />
      {path.map(({ id, award, competition }) => {
        const { x, y } = getPosition(competition.level);
        return (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={NODE_RADIUS}
            fill={colors[NODE_COLORS[award]]}
            stroke={colors.primary}
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}

function LevelLabel({ level, result }: { level: Level; result: GroupResult | undefined }): ReactNode {
  const { t } = useTranslation('competitions');
  const locale = useLocale();
  return (
    <Column flex={1}>
      <Text variant="caption" align="center">
        {t(`shortLevels.${level}`)}
      </Text>
      {result !== undefined && (
        <Text variant="label" align="center">
          {listOutcomeParts(result, locale)[0]?.text}
        </Text>
      )}
    </Column>
  );
}

/** One team's path from the district to the national level, with its award at each. */
export function LevelPathChart({ path }: { path: LevelPath }): ReactNode {
  const { t } = useTranslation('competitions');
  const locale = useLocale();
  const [{ competition, instrumentation }] = path;
  const title = joinDetails([t(`categories.${competition.category}`), instrumentation ?? competition.division]);
  const steps = path.map((result) => `${t(`levels.${result.competition.level}`)} ${formatOutcome(result, locale)}`);
  // Of two rounds at one level, the later one is shown.
  const resultsByLevel = new Map(path.map((result) => [result.competition.level, result]));

  return (
    <Column accessible role="img" aria-label={`${title}: ${steps.join(' → ')}`} style={styles.chart}>
      <Text variant="subtitle">{title}</Text>
      <PathDrawing path={path} />
      <Row align="flex-start">
        {ASCENDING_LEVELS.map((level) => (
          <LevelLabel key={level} level={level} result={resultsByLevel.get(level)} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
