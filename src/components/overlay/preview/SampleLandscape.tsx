import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const SIZE = 1200;

const SKY_COLORS = ['#27477A', '#8A86B0', '#F2AE8B', '#FFDDA6'];
const SUN_COLOR = '#FFF3D1';
const SNOW_COLOR = '#F7E9EA';

/** Far to near. Each is the ridge line from the left edge to the right one. */
const RIDGES = [
  {
    color: '#9B86AC',
    line: 'M0 610 90 540 150 565 290 380 350 450 395 425 540 590 640 545 770 610 900 470 985 405 1080 510 1130 490 1200 545',
  },
  {
    color: '#6B6896',
    line: 'M0 650 110 690 230 610 330 665 420 640 570 730 720 665 820 695 980 600 1100 660 1200 635',
  },
  {
    color: '#414F78',
    line: 'M0 800Q140 720 270 760T520 820Q680 830 820 765T1200 770',
  },
  { color: '#29405A', line: 'M0 880Q200 850 400 915T800 915Q1000 850 1200 880' },
  { color: '#1A3040', line: 'M0 1050Q260 960 560 1030T1200 990' },
];
const SNOW_PATH =
  'M290 380 350 450 395 425 448 485 400 468 368 505 322 470 290 510 272 462 205 492Z' +
  'M985 405 1052 479 1008 468 984 505 956 468 880 491 900 470Z';

/** Mountains at dawn, with both bright and dark areas to judge an overlay against. It fills its parent. */
export const SampleLandscape = memo(function SampleLandscapeSvg(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sampleSky" x1="0" y1="0" x2="0" y2="0.55">
          {SKY_COLORS.map((color, index) => (
            <Stop key={color} offset={index / (SKY_COLORS.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={SIZE} height={SIZE} fill="url(#sampleSky)" />
      <Circle cx={720} cy={520} r={150} fill={SUN_COLOR} fillOpacity={0.2} />
      <Circle cx={720} cy={520} r={84} fill={SUN_COLOR} />
      {RIDGES.map(({ color, line }) => (
        <Path key={color} d={`${line}V${SIZE}H0Z`} fill={color} />
      ))}
      <Path d={SNOW_PATH} fill={SNOW_COLOR} />
    </Svg>
  );
});
