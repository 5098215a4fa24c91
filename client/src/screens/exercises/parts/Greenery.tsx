import { moods } from '../../../components/scenery/moods';
import { Flower, Tuft } from '../../../components/scenery/parts';

/** Tufts and flowers by turns, at points written as in an SVG polygon: "x,y x,y". Goes inside an Svg. */
export const Greenery = ({ at }: { at: string }) =>
  at.split(' ').map((point, place) => {
    const [x, y] = point.split(',').map(Number);
    const Plant = place % 2 === 0 ? Tuft : Flower;
    return <Plant key={point} x={x} y={y} scale={1} palette={moods.day} />;
  });
