import attention from './attention.json';
import workingMemory from './working-memory.json';
import logic from './logic.json';
import spatial from './spatial.json';
import processingSpeed from './processing-speed.json';
import planning from './planning.json';
import emotionRecognition from './emotion-recognition.json';
import inhibition from './inhibition.json';
import flexibility from './flexibility.json';
import visualMemory from './visual-memory.json';

export const exercises = {
  ...attention,
  ...workingMemory,
  ...logic,
  ...spatial,
  ...processingSpeed,
  ...planning,
  ...emotionRecognition,
  ...inhibition,
  ...flexibility,
  ...visualMemory,
};
