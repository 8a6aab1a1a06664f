import { useWindowDimensions } from 'react-native';

/** Whether the window is as low as a small phone's, or large text makes it seem so. */
export const useIsShort = (): boolean => {
    const { height, fontScale } = useWindowDimensions();
    return height / fontScale < 700;
};

export const useIsLandscape = (): boolean => {
    const { width, height } = useWindowDimensions();
    return width > height;
};

/** Whether the window is too low to stack a screen's parts, and wide enough to set them side by side. */
export const useIsSideBySide = (): boolean => {
    const { width, height } = useWindowDimensions();
    return width > height && height < 540;
};
