import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Polyline, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme';

/** Chains of stars, as x,y in hundredths of the longer side. */
const constellations = [
  '29,6 37,11 46,5 54,12 63,8 71,15',
  '37,11 33,21 27,30',
  '63,8 66,22 74,31 69,44',
  '26,62 31,76 40,85 36,95',
  '40,85 51,91 60,86 70,93',
  '60,86 68,75 74,64',
  '4,24 12,33 7,47 17,56 11,70',
  '83,27 93,36 87,50 96,61 85,72',
];

const stars = [...new Set(constellations.join(' ').split(' '))].map((point) => point.split(','));

export function NightSky() {
  const { signIn, onAccent } = useTheme().colors;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="night" cx="50%" cy="40%" r="62%">
          <Stop offset="0" stopColor={signIn[0]} />
          <Stop offset="1" stopColor={signIn[1]} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill="url(#night)" />
      <G stroke={onAccent} strokeOpacity={0.13} strokeWidth={0.1} fill="none">
        {constellations.map((points) => (
          <Polyline key={points} points={points} />
        ))}
      </G>
      <G fill={onAccent} fillOpacity={0.45}>
        {stars.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={0.22} />
        ))}
      </G>
    </Svg>
  );
}
