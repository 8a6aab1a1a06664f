import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone has no page title, and its navigator moves a screen reader's focus by itself. */
export const usePageHeading: (title?: string) => Ref<View> = () => null;
