import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { getLaneColor } from '@/theme/colors';
import { useColors } from '@/theme/ColorSchemeContext';

const WIDTH = 240;
const HEIGHT = 140;
const LANE_WIDTH = 13;
const MARGIN = 6;
const FINISH_X = 164;
/** From the outside in. */
const LANE_EDGE_OPACITIES = [0.75, 0.55, 0.4, 0.3];
const RUNNERS = [
  { lane: 5, x: 132 },
  { lane: 3, x: 154 },
  { lane: 1, x: 116 },
];

/** A running track from above, with three runners near the finish line. */
export function TrackIllustration() {
  const { accentText, accentFill } = useColors();
  const outerEdgeY = HEIGHT - MARGIN;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {LANE_EDGE_OPACITIES.map((opacity, index) => {
          const inset = MARGIN + index * LANE_WIDTH;
          return (
            <Rect
              key={inset}
              x={inset}
              y={inset}
              width={WIDTH - 2 * inset}
              height={HEIGHT - 2 * inset}
              rx={HEIGHT / 2 - inset}
              fill={accentFill}
              fillOpacity={0.03}
              stroke={accentText}
              strokeOpacity={opacity}
              strokeWidth={1.5}
            />
          );
        })}
        {RUNNERS.map(({ lane, x }, index) => (
          <Runner key={lane} x={x} y={outerEdgeY - (index + 0.5) * LANE_WIDTH} color={getLaneColor(lane)} />
        ))}
        <Line
          x1={FINISH_X}
          x2={FINISH_X}
          y1={outerEdgeY - RUNNERS.length * LANE_WIDTH - 4}
          y2={outerEdgeY + 4}
          stroke={accentText}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function Runner({ x, y, color }: { x: number; y: number; color: string }) {
  return (
    <>
      <Line
        x1={x - 26}
        x2={x}
        y1={y}
        y2={y}
        stroke={color}
        strokeOpacity={0.3}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={4.75} fill={color} />
    </>
  );
}
