import { Dimensions } from 'react-native';

/**
 * A browser always reports a font scale of 1. This reports the page's `text-size-adjust` in its
 * place after each resize, so that large text gets the layout that it has on a phone.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const percentage = document.documentElement.style.getPropertyValue('text-size-adjust');
    window.fontScale = (Number.parseFloat(percentage) || 100) / 100;
  });
}
