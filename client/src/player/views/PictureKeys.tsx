import type { PictureName } from '@unaga/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextKey } from '../../i18n';
import { Key } from './Key';

/** The pictures that have a translated name. */
type LabelledPicture = {
  [Name in PictureName]: `pictures.${Name}` extends TextKey ? Name : never;
}[PictureName];

interface Props {
  names: readonly LabelledPicture[];
  size: number;
  height?: number;
  renderPicture(name: LabelledPicture): ReactNode;
}

/** One key per picture. The picture's name is the key's target id and gives its label. */
export function PictureKeys({ names, size, height, renderPicture }: Props) {
  const { t } = useTranslation();

  return names.map(name => (
    <Key
      key={name}
      id={name}
      label={t(`pictures.${name}`)}
      size={size}
      height={height}
    >
      {renderPicture(name)}
    </Key>
  ));
}
