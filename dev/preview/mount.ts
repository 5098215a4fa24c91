import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import bold from '../../client/assets/fonts/Nunito-ExtraBold.ttf';
import regular from '../../client/assets/fonts/Nunito-SemiBold.ttf';
import { fonts } from '../../client/src/theme';
import './screen.css';

const families = {
  [fonts.regular]: regular,
  [fonts.bold]: bold,
  MaterialDesignIcons: icons,
};

/** Fills the page with a React Native tree, once the fonts that a phone would have are in. */
export async function mount(app: ReactNode) {
  await Promise.all(
    Object.entries(families).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
  createRoot(document.body.appendChild(document.createElement('main'))).render(
    app,
  );
}
