import type { PictureName } from '@unaga/core';
import { memoize } from 'es-toolkit';
import { memo } from 'react';
import { parse, SvgAst } from 'react-native-svg';
import sources from '../../assets/pictures.json';

const treeOf = memoize((name: PictureName) => parse(sources[name]));

interface Props {
  name: PictureName;
  size: number;
}

function BundledPicture({ name, size }: Props) {
  return (
    <SvgAst
      ast={treeOf(name)}
      override={{ width: size, height: size, 'aria-hidden': true }}
    />
  );
}

export const Picture = memo(BundledPicture);
