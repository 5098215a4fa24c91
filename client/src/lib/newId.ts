import uuid from 'react-native-uuid';

/** Built on Math.random: good for naming a record, never for a secret. */
export const newId = () => uuid.v4();
