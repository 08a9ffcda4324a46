import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface GradientPathProps {
  path: string;
  topColor: string;
  bottomColor: string;
}

export function GradientPath({ path, topColor, bottomColor }: GradientPathProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.2} stopColor={topColor} />
          <Stop offset={0.7} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
