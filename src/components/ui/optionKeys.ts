import type { TouchableProps } from './Touchable';

/** A phone's own keyboard support presses an option as it does a button. */
export const optionKeys: (props: TouchableProps) => object = () => ({});
