import { useWindowDimensions } from 'react-native';

/** Whether the window is as low as a small phone's, or large text makes it seem so. */
export const useIsShort = (): boolean => {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < 700;
};
