import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Line, Path, Rect } from 'react-native-svg';

import { getLaneColor } from '@/theme/colors';

export const SCENE_HEIGHT = 112;
const SCENE_WIDTH = 640;
const TRACK_TOP = 34;
const LANE_EDGE_YS = [TRACK_TOP, 45, 58, 73, 90, 109];
const SCENE_COLORS = {
  hedge: '#27512E',
  grass: '#3F7D3C',
  track: '#B24A33',
  paint: '#FFFFFF',
  kit: '#1B1815',
};

/** SVG paths around the hip at (0, 0), with the ground at y = 27. */
const POSES = {
  lunge: {
    farLimbs: 'M0 0L-10 11L-23 13M8 -17L17 -10L24 -17',
    nearLimbs: 'M0 0L14 6L12 21L16 22M8 -17L-3 -15L-7 -6',
    shorts: 'M-4 4.5L0 0L6 2.5',
  },
  stride: {
    farLimbs: 'M0 0L13 3L7 15M8 -17L-2 -13L0 -4',
    nearLimbs: 'M0 0L-4 13L-13 24L-10 26M8 -17L13 -8L22 -12',
    shorts: 'M-2 6L0 0L6 1.5',
  },
};

/** From the far lane to the near one. `x` and `groundY` locate the feet. The leader's chest is on the centre. */
const RUNNERS = [
  { lane: 6, x: 214, groundY: 53, scale: 0.8, skin: '#E9B98F', pose: POSES.stride },
  { lane: 4, x: 276, groundY: 68, scale: 0.92, skin: '#B9794D', pose: POSES.stride },
  { lane: 3, x: 307, groundY: 84, scale: 1.06, skin: '#5F3A24', pose: POSES.lunge },
  { lane: 7, x: 243, groundY: 102, scale: 1.2, skin: '#F1C9A5', pose: POSES.lunge },
];

/** Sprinters at the finish, from the side. A narrower parent crops both sides equally. */
export const SprintScene = memo(function SprintScene() {
  return (
    <Svg
      width="100%"
      height={SCENE_HEIGHT}
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={SCENE_COLORS.track} />
      <Rect width={SCENE_WIDTH} height={TRACK_TOP} fill={SCENE_COLORS.grass} />
      <Rect width={SCENE_WIDTH} height={TRACK_TOP / 3} fill={SCENE_COLORS.hedge} />
      {LANE_EDGE_YS.map((y) => (
        <Line key={y} x2={SCENE_WIDTH} y1={y} y2={y} stroke={SCENE_COLORS.paint} strokeOpacity={0.7} />
      ))}
      {RUNNERS.map((runner) => (
        <Sprinter key={runner.lane} {...runner} />
      ))}
    </Svg>
  );
});

function Sprinter({ lane, x, groundY, scale, skin, pose }: (typeof RUNNERS)[number]) {
  return (
    <G
      transform={`translate(${x} ${groundY}) scale(${scale}) translate(0 -27)`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Ellipse cy={27} rx={17} ry={2} fill={SCENE_COLORS.kit} fillOpacity={0.25} />
      <Path d={pose.farLimbs} stroke={skin} strokeWidth={4} strokeOpacity={0.85} />
      <Path d="M1.5 -3L8 -16" stroke={getLaneColor(lane)} strokeWidth={9} />
      <Path d={pose.nearLimbs} stroke={skin} strokeWidth={4.2} />
      <Path d={pose.shorts} stroke={SCENE_COLORS.kit} strokeWidth={7} />
      <Circle cx={12} cy={-27} r={5} fill={SCENE_COLORS.kit} />
      <Circle cx={13.2} cy={-25.8} r={4.3} fill={skin} />
    </G>
  );
}
