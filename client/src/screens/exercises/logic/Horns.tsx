import { Path } from 'react-native-svg';

const OUTLINE =
  'M0-9l6 9-6 9-6-9zM0-9V-46c0-14 10-14 10-5 0 5-5 6-5 2M0-46c0-14-10-14-10-5 0 5 5 6 5 2M0 9V46c0 14 10 14 10 5 0-5-5-6-5-2M0 46c0 14-10 14-10 5 0-5 5-6 5-2';

interface Props {
  color: string;
  transform: string;
}

/** The ram's horn ornament, 20 wide and 120 tall about its centre. Goes inside an Svg. */
export function Horns({ color, transform }: Props) {
  return (
    <Path
      d={OUTLINE}
      transform={transform}
      fill="none"
      stroke={color}
      strokeWidth={2.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
